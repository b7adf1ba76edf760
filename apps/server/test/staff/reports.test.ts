import { listDates } from '@fitness/programs';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { activitySummaries } from '../../src/database/schema';
import { refreshAllSummaries } from '../../src/staff/summaries/summaryService';
import { createTestInvite } from '../support/factories';
import { createSampleSession, SAMPLE_SCHEDULE } from '../support/sampleRecords';
import { useTestServer } from '../support/useTestServer';
import { createStaffClient, type StaffClient } from './support/staffClient';

const context = useTestServer();
let clinician: StaffClient;

beforeEach(async () => {
  clinician = await createStaffClient(context);
});

describe('overview', () => {
  async function getAdherence() {
    return (await clinician.getJson('/staff/overview')).adherence;
  }

  it('has no adherence for an empty department', async () => {
    expect(await clinician.getJson('/staff/overview')).toEqual({
      rosterMemberCount: 0,
      activeMemberCount: 0,
      adherence: null,
      openInviteCount: 0,
    });
  });

  it('totals the members who are not deactivated', async () => {
    await clinician.createTrainingMember({ dayCount: 4, missedDates: ['2027-01-12'] });
    await clinician.createTrainingMember({ dayCount: 4, isActive: false });
    await createTestInvite(context, await clinician.createMember());
    await createTestInvite(context, await clinician.createMember(), { expiresAt: context.clock.now() });

    expect(await clinician.getJson('/staff/overview')).toEqual({
      rosterMemberCount: 3,
      activeMemberCount: 1,
      adherence: 0.75,
      openInviteCount: 1,
    });
  });

  it('leaves out days before the last 4 weeks', async () => {
    await clinician.createTrainingMember({ dayCount: 28, missedDates: ['2026-12-17'] });

    expect(await getAdherence()).toBe(1);
  });

  it('reflects a late upload at once', async () => {
    const { phone } = await clinician.createTrainingMember({ dayCount: 4, missedDates: ['2027-01-12'] });
    await getAdherence();

    await phone.post('/sessions', createSampleSession({ programDate: '2027-01-12' }));

    expect(await getAdherence()).toBe(1);
  });

  it('misses no upload that arrives during a recalculation', async () => {
    const missedDates = listDates({ startDate: '2027-01-04', endDate: '2027-01-13' });
    const { phone } = await clinician.createTrainingMember({ dayCount: 10, missedDates });

    await Promise.all(
      missedDates.flatMap((programDate) => [
        getAdherence(),
        phone.post('/sessions', createSampleSession({ programDate })),
      ]),
    );

    expect(await getAdherence()).toBe(1);
  });

  it.each([
    ['2027-01-15T06:59:00-08:00', 1],
    ['2027-01-15T07:00:00-08:00', 0.5],
  ])('counts an unfinished day as missed from the shift-change hour: %s', async (instant, expectedAdherence) => {
    const { phone } = await clinician.createTrainingMember({ dayCount: 1 });
    await phone.patch('/me', {
      scheduleActivations: [{ effectiveDate: '2027-01-13', schedule: { ...SAMPLE_SCHEDULE, dayStartHour: 7 } }],
    });
    await getAdherence();

    context.clock.setEpochMs(Date.parse(instant));
    clinician = await createStaffClient(context, { departmentId: clinician.departmentId });

    expect(await getAdherence()).toBe(expectedAdherence);
  });

  it('is calculated ahead of the request by the job', async () => {
    const { member } = await clinician.createTrainingMember({ dayCount: 2 });

    await refreshAllSummaries(context.database, context.clock.now());

    const summaries = await context.database
      .select()
      .from(activitySummaries)
      .where(eq(activitySummaries.memberId, member.id));
    expect(summaries).toMatchObject([{ adherentDayCount: 2 }]);
  });
});

describe("the chief's report", () => {
  const LAST_WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

  function createMembers(memberCount: number, missedDates: string[] = []) {
    return Promise.all(
      Array.from({ length: memberCount }, () => clinician.createTrainingMember({ dayCount: 10, missedDates })),
    );
  }

  async function getReport() {
    const chief = await createStaffClient(context, { departmentId: clinician.departmentId, role: 'chief' });
    return chief.getJson('/staff/report');
  }

  it('ends with the last finished week, rounded to 5%, and holds nothing else', async () => {
    await createMembers(9, ['2027-01-05']);
    await createMembers(2, listDates(LAST_WEEK));

    const { weeks, ...otherFields } = await getReport();

    // 9 of 11 members is 82%, and 54 of 77 days is 70%.
    expect(weeks.at(-1)).toEqual({ ...LAST_WEEK, participation: 0.8, adherence: 0.7 });
    expect(otherFields).toEqual({ departmentName: 'Example Valley Fire' });
  });

  it('shows nothing for a week with 9 active members, although more have joined since', async () => {
    await createMembers(9);
    await clinician.createTrainingMember({ dayCount: 1 });

    const { weeks } = await getReport();

    expect(weeks.at(-1)).toEqual({ ...LAST_WEEK, participation: null, adherence: null });
  });

  it('keeps a finished week unchanged when a member is deactivated', async () => {
    const [{ url }] = await createMembers(10);
    await getReport();

    await clinician.patch(url, { isActive: false });

    expect((await getReport()).weeks.at(-1)).toMatchObject({ participation: 1, adherence: 1 });
  });

  it.each([
    ['2027-01-18T06:59:00-08:00', '2027-01-10'],
    ['2027-01-18T07:00:00-08:00', '2027-01-17'],
  ])("waits for the end of a member's Sunday shift: at %s it ends on %s", async (instant, expectedEndDate) => {
    const [{ phone }] = await createMembers(1);
    await phone.patch('/me', {
      scheduleActivations: [{ effectiveDate: '2027-01-13', schedule: { ...SAMPLE_SCHEDULE, dayStartHour: 7 } }],
    });

    context.clock.setEpochMs(Date.parse(instant));

    expect((await getReport()).weeks.at(-1).endDate).toBe(expectedEndDate);
  });

  it('adds a week once it has finished, without any new upload', async () => {
    await createMembers(10);
    await getReport();

    context.clock.setEpochMs(Date.parse('2027-01-18T12:00:00-08:00'));

    // 3 of 7 days is 43%.
    expect((await getReport()).weeks.at(-1)).toEqual({
      startDate: '2027-01-11',
      endDate: '2027-01-17',
      participation: 1,
      adherence: 0.45,
    });
  });
});
