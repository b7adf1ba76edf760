import Papa from 'papaparse';
import { beforeEach, describe, expect, it } from 'vitest';
import { eq } from 'drizzle-orm';
import { activityReviews, activitySummaries, weeklyActivity } from '../../src/database/schema';
import { createTestAssessmentTask, createTestProgram } from '../support/factories';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleResult,
  createSampleSession,
} from '../support/sampleRecords';
import { useTestServer } from '../support/useTestServer';
import { createStaffClient, type StaffClient } from './support/staffClient';

const context = useTestServer();
let clinician: StaffClient;

beforeEach(async () => {
  clinician = await createStaffClient(context);
});

function listDays(url: string, startDate: string, endDate: string) {
  return clinician.getJson(`${url}/days?startDate=${startDate}&endDate=${endDate}`);
}

describe('calendar', () => {
  it.each([
    ['Pacific/Honolulu', 'open'],
    ['America/Los_Angeles', 'missed'],
  ])('at 09:00 UTC shows the previous date of a member in %s as %s', async (timeZone, expectedStatus) => {
    const { url, phone } = await clinician.createTrainingMember();
    await phone.patch('/me', { timeZone });

    context.clock.setEpochMs(Date.parse('2027-01-15T09:00:00Z'));

    expect(await listDays(url, '2027-01-14', '2027-01-14')).toMatchObject([{ status: expectedStatus }]);
  });

  it('adds up a session that a call ended and its resumption', async () => {
    const { url, phone } = await clinician.createTrainingMember();
    await phone.post(
      '/sessions',
      createSampleSession({
        endReason: 'userStopped',
        stopDetail: 'call',
        results: [createSampleResult({ repsVerified: 6 })],
      }),
    );
    await phone.post(
      '/sessions',
      createSampleSession({ results: [createSampleResult({ repsPrescribed: 4, repsVerified: 4 })] }),
    );

    expect(await listDays(url, '2027-01-14', '2027-01-14')).toMatchObject([
      { status: 'adherent', entries: [{ repsPrescribed: 10, repsVerified: 10 }] },
    ]);
  });

  it("follows the phone's rotation and trades for an on-shift program", async () => {
    const { url, phone, member } = await clinician.createTrainingMember();
    await createTestProgram(context, member, { items: [{ shiftFilter: 'onShift' }] });
    const schedule = {
      pattern: [1, 1, 0, 0, 0, 0],
      anchorDate: '2027-01-14',
      dayStartHour: 7,
      flippedDates: ['2027-01-15', '2027-01-17'],
    };
    await phone.patch('/me', {
      programActivations: [{ effectiveDate: '2027-01-14', version: 2 }],
      scheduleActivations: [{ effectiveDate: '2027-01-14', schedule }],
    });

    const days = await listDays(url, '2027-01-14', '2027-01-17');

    expect(days.map(({ status }) => status)).toEqual(['open', 'nothingDue', 'nothingDue', 'open']);
  });

  it('has nothing due for a member without an account', async () => {
    const { id } = await clinician.createMember();

    expect(await listDays(`/staff/members/${id}`, '2027-01-14', '2027-01-14')).toMatchObject([
      { status: 'nothingDue' },
    ]);
  });

  it('refuses a range of more than 366 days', async () => {
    const { url } = await clinician.createTrainingMember();

    expect((await clinician.get(`${url}/days?startDate=2026-01-01&endDate=2027-01-02`)).statusCode).toBe(400);
  });
});

describe('excused dates', () => {
  const range = { startDate: '2027-01-12', endDate: '2027-01-12', reason: 'Injury leave' };

  it('count against neither the streak nor adherence', async () => {
    const { url } = await clinician.createTrainingMember({ dayCount: 4, missedDates: ['2027-01-12'] });
    await clinician.get(url);

    await clinician.post(`${url}/excused-ranges`, range);

    expect(await clinician.getJson(url)).toMatchObject({ streak: 3, adherence: 1, excusedRanges: [range] });
  });

  it('count as missed again once removed', async () => {
    const { url } = await clinician.createTrainingMember({ dayCount: 4, missedDates: ['2027-01-12'] });
    const { id } = (await clinician.post(`${url}/excused-ranges`, range)).json();
    await clinician.get(url);

    await clinician.delete(`${url}/excused-ranges/${id}`);

    expect(await clinician.getJson(url)).toMatchObject({ streak: 1, adherence: 0.75 });
  });
});

describe('results', () => {
  async function getExerciseStatistics(...results: object[]) {
    const { url, phone } = await clinician.createTrainingMember();
    await phone.post('/sessions', createSampleSession({ results: results.map(createSampleResult) }));
    const [statistics] = await clinician.getJson(`${url}/exercises?startDate=2027-01-01&endDate=2027-01-14`);
    return statistics;
  }

  it('weights quality by verified reps', async () => {
    const statistics = await getExerciseStatistics(
      { repsVerified: 6, meanQuality: 1 },
      { repsVerified: 2, meanQuality: 0.5 },
      { repsVerified: 0, meanQuality: 0 },
    );

    expect(statistics.meanQuality).toBe(0.875);
  });

  it('lists the most frequent rejection reason first', async () => {
    const statistics = await getExerciseStatistics(
      { rejectionCounts: { tooFast: 2, tooShallow: 1 } },
      { rejectionCounts: { tooShallow: 2 } },
    );

    expect(statistics.rejections).toEqual([
      { reason: 'tooShallow', repCount: 3 },
      { reason: 'tooFast', repCount: 2 },
    ]);
  });

  it('pages sessions from the newest', async () => {
    const { url } = await clinician.createTrainingMember({ dayCount: 3 });

    expect(await clinician.getJson(`${url}/sessions?pageSize=2`)).toMatchObject({
      totalCount: 3,
      items: [{ programDate: '2027-01-13' }, { programDate: '2027-01-12' }],
    });
  });
});

describe('CSV export', () => {
  async function exportFirstRow(url: string, dataset: string) {
    const response = await clinician.get(`${url}/export?dataset=${dataset}`);
    return Papa.parse(response.body, { header: true }).data[0];
  }

  it.each([
    ['sessions', { Date: '2027-01-13', Exercise: 'Squat', 'Reps verified': '10', Rejections: 'Too shallow: 1' }],
    ['days', { Date: '2027-01-13', Status: 'adherent' }],
    ['assessments', { Range: 'Hip flexion', Degrees: '82.5' }],
    ['painReports', { Exercise: 'Squat', 'Body area': 'Knee', 'Score (0-10)': '0' }],
  ])('exports %s', async (dataset, expectedRow) => {
    const { url, phone } = await clinician.createTrainingMember({ dayCount: 1 });
    await phone.post('/assessments', createSampleAssessment());
    await phone.post('/pain-reports', createSamplePainReport({ bodyArea: 'knee', score: 0 }));

    expect(await exportFirstRow(url, dataset)).toMatchObject(expectedRow);
  });

  it.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    ["<b>O'Neil</b>", "<b>O'Neil</b>"],
    ['Sample, "Zoë"', 'Sample, "Zoë"'],
  ])('exports the name %s as text', async (name, expectedCell) => {
    const { url } = await clinician.createTrainingMember({ name, dayCount: 1 });

    expect(await exportFirstRow(url, 'sessions')).toMatchObject({ Member: expectedCell });
  });

  it('reduces the name to ASCII in the file name', async () => {
    const { url } = await clinician.createTrainingMember({ name: 'Zoë "李" Sample' });

    const response = await clinician.get(`${url}/export?dataset=painReports`);

    expect(response.headers['content-disposition']).toBe(
      'attachment; filename="zoe-sample-pain-reports-2027-01-14.csv"',
    );
  });
});

describe('audit log', () => {
  it.each(['/staff/members', '/staff/attention-items', '/staff/assessment-requests'])(
    'records that %s listed the member',
    async (listUrl) => {
      const { url, member } = await clinician.createTrainingMember();
      await createTestAssessmentTask(context, member, { dueDate: '2027-01-13' });

      await clinician.get(listUrl);

      const { items } = await clinician.getJson(`${url}/audit-log`);
      expect(items).toMatchObject([{ action: 'view' }, { action: 'list', requestCount: 1 }]);
    },
  );

  it('records nothing for a member whom a list left out', async () => {
    const { url } = await clinician.createTrainingMember();

    await clinician.get('/staff/members?search=Riley');

    expect((await clinician.getJson(`${url}/audit-log`)).items).toMatchObject([{ action: 'view' }]);
  });

  it('still shows the views and exports of a removed clinician', async () => {
    const { url } = await clinician.createTrainingMember();
    const colleague = await createStaffClient(context, { departmentId: clinician.departmentId, name: 'Sam Sample' });
    for (const path of ['', '/sessions', '/export?dataset=days']) await colleague.get(url + path);
    await clinician.delete(`/staff/users/${colleague.staff.id}`);

    const { items } = await clinician.getJson(`${url}/audit-log`);

    expect(items).toMatchObject([
      { staffName: 'Pat Sample', action: 'view', requestCount: 1 },
      { staffName: 'Sam Sample', action: 'export', requestCount: 1 },
      { staffName: 'Sam Sample', action: 'view', requestCount: 2 },
    ]);
  });
});

describe('account deletion', () => {
  it('erases everything that was derived from the uploads', async () => {
    const { url, phone, member } = await clinician.createTrainingMember({ dayCount: 3 });
    await clinician.post(`${url}/reviews`, { kind: 'rejectedReps', subjectId: member.id });
    await clinician.get(url);

    await phone.delete('/me');

    const tables = [activitySummaries, weeklyActivity, activityReviews];
    const rowCounts = await Promise.all(
      tables.map((table) => context.database.$count(table, eq(table.memberId, member.id))),
    );
    expect(rowCounts).toEqual([0, 0, 0]);
  });

  it('leaves the roster entry and its program, without figures', async () => {
    const { url, phone } = await clinician.createTrainingMember({ dayCount: 3 });
    await clinician.get(url);

    await phone.delete('/me');

    expect(await clinician.getJson(url)).toMatchObject({
      status: 'notInvited',
      program: { version: 1 },
      account: null,
      adherence: null,
      lastSessionDate: null,
    });
  });
});
