import { syncPageSchema } from '@fitness/api-contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { excusedRanges } from '../src/database/schema';
import {
  createSignedInMember,
  createTestAssessmentTask,
  createTestHistory,
  createTestProgram,
  type TestAccount,
} from './support/factories';
import { sendRequest } from './support/requests';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleSession,
  SAMPLE_SCHEDULE,
} from './support/sampleRecords';
import { useTestServer } from './support/useTestServer';

const context = useTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createSignedInMember(context);
});

function callApi(route, body?) {
  return sendRequest(context, route, { headers: account.headers, body });
}

async function getSyncPage(query = {}) {
  const { body } = await callApi(`GET /sync?${new URLSearchParams(query)}`);
  return syncPageSchema.assert(body);
}

describe('programs', () => {
  it('answers 404 until one is assigned', async () => {
    expect(await callApi('GET /program')).toMatchObject({ statusCode: 404, body: { code: 'programNotFound' } });
  });

  it('returns the newest version with its items', async () => {
    await createTestProgram(context, account.member);
    await createTestProgram(context, account.member, { items: [{ exerciseId: 'gluteBridge' }] });

    expect((await callApi('GET /program')).body).toMatchObject({ version: 2, items: [{ exerciseId: 'gluteBridge' }] });
  });

  it('lists every version, oldest first', async () => {
    await createTestProgram(context, account.member);
    await createTestProgram(context, account.member);

    expect((await callApi('GET /program/versions')).body.items).toMatchObject([{ version: 1 }, { version: 2 }]);
  });
});

describe('GET /sync', () => {
  it('gives a new phone everything in one response', async () => {
    const activations = {
      programActivations: [{ effectiveDate: '2027-01-14', version: 1 }],
      scheduleActivations: [{ effectiveDate: '2027-01-14', schedule: SAMPLE_SCHEDULE }],
    };
    await createTestProgram(context, account.member);
    await createTestAssessmentTask(context, account.member, { dueDate: '2027-01-20' });
    await callApi('PATCH /me', activations);
    await callApi('POST /sessions', createSampleSession({ id: 's1' }));
    await callApi('POST /assessments', createSampleAssessment({ id: 'a1' }));
    await callApi('POST /pain-reports', createSamplePainReport({ id: 'p1' }));

    expect(await getSyncPage()).toMatchObject({
      ...activations,
      profile: { displayName: 'Alex Sample' },
      programs: [{ version: 1 }],
      openAssessmentTasks: [{ dueDate: '2027-01-20' }],
      sessions: [{ id: 's1' }],
      assessments: [{ id: 'a1' }],
      painReports: [{ id: 'p1' }],
      hasMore: false,
    });
  });

  it("returns excused ranges without the clinician's note", async () => {
    const range = { startDate: '2027-01-04', endDate: '2027-01-08' };
    await context.database
      .insert(excusedRanges)
      .values({ ...range, memberId: account.member.id, reason: 'Injury leave', createdAt: context.clock.now() });

    expect((await getSyncPage()).excusedRanges).toEqual([range]);
  });

  it('returns only the sessions uploaded after the cursor, whatever their date', async () => {
    await callApi('POST /sessions', createSampleSession({ id: 's1', programDate: '2027-01-14' }));
    const { cursor } = await getSyncPage();

    await callApi('POST /sessions', createSampleSession({ id: 's2', programDate: '2027-01-02' }));

    expect((await getSyncPage({ cursor })).sessions).toMatchObject([{ id: 's2' }]);
  });

  it('returns a pain report again after it changes', async () => {
    await callApi('POST /pain-reports', createSamplePainReport({ id: 'p1' }));
    const { cursor } = await getSyncPage();

    await callApi('POST /pain-reports', createSamplePainReport({ id: 'p1', score: 4 }));

    expect((await getSyncPage({ cursor })).painReports).toMatchObject([{ id: 'p1', score: 4 }]);
  });

  it('returns only the program versions that the phone lacks', async () => {
    await createTestProgram(context, account.member);
    await createTestProgram(context, account.member);

    expect((await getSyncPage({ programVersion: 1 })).programs).toMatchObject([{ version: 2 }]);
  });

  it('splits a long history into pages that hold each session once', async () => {
    const sessions = await createTestHistory(context, account.member, { dayCount: 250 });

    const firstPage = await getSyncPage();
    const secondPage = await getSyncPage({ cursor: firstPage.cursor });

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.sessions, ...secondPage.sessions]).toEqual(sessions);
  });

  it('starts again when the cursor is ahead of a database that was restored from a backup', async () => {
    await callApi('POST /sessions', createSampleSession({ id: 's1' }));

    expect((await getSyncPage({ cursor: 1000 })).sessions).toMatchObject([{ id: 's1' }]);
  });
});
