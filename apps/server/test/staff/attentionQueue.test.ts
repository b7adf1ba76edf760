import { addDays, listDates } from '@fitness/programs';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestAccount, createTestAssessmentTask, createTestInvite, createTestProgram } from '../support/factories';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleResult,
  createSampleSession,
  SAMPLE_SCHEDULE,
} from '../support/sampleRecords';
import { useTestServer } from '../support/useTestServer';
import { createStaffClient, type StaffClient } from './support/staffClient';

const context = useTestServer();
let clinician: StaffClient;

beforeEach(async () => {
  clinician = await createStaffClient(context);
});

async function listItems() {
  return (await clinician.getJson('/staff/attention-items')).items;
}

function markReviewed({ member, kind, subjectId }) {
  return clinician.post(`/staff/members/${member.id}/reviews`, { kind, subjectId });
}

function createIdleMember(missedDayCount: number) {
  const missedDates = listDates({ startDate: addDays('2027-01-14', -missedDayCount), endDate: '2027-01-13' });
  return clinician.createTrainingMember({ dayCount: missedDayCount + 1, missedDates });
}

async function createMemberWithUpload(path: string, record: object) {
  const account = await clinician.createTrainingMember();
  await account.phone.post(path, record);
  return account;
}

function createMemberWithReps(repsVerified: number, repsRejected: number) {
  const result = createSampleResult({ repsVerified, repsRejected, rejectionCounts: { trunkLean: repsRejected } });
  return createMemberWithUpload('/sessions', createSampleSession({ results: [result] }));
}

describe('the count of attention items', () => {
  it('includes a pain stop', async () => {
    await createMemberWithUpload('/pain-reports', createSamplePainReport());

    expect(await clinician.getJson('/staff/attention-count')).toEqual({ totalCount: 1 });
  });

  it('is not logged as a list that showed the member', async () => {
    const { url } = await createMemberWithUpload('/pain-reports', createSamplePainReport());

    await clinician.get('/staff/attention-count');

    expect((await clinician.getJson(`${url}/audit-log`)).items).toMatchObject([{ action: 'view' }]);
  });
});

describe.each([
  {
    expectedItem: { kind: 'painStop', painReport: { bodyArea: 'knee', score: 4 } },
    createCause: () => createMemberWithUpload('/pain-reports', createSamplePainReport({ bodyArea: 'knee', score: 4 })),
  },
  { expectedItem: { kind: 'inactive', sinceDate: '2027-01-08' }, createCause: () => createIdleMember(5) },
  {
    expectedItem: { kind: 'rejectedReps', exerciseId: 'squat', repsRejected: 4, mainReason: 'trunkLean' },
    createCause: () => createMemberWithReps(3, 4),
  },
  {
    expectedItem: { kind: 'newAssessment', assessment: { typeId: 'forwardBendRange' } },
    createCause: () => createMemberWithUpload('/assessments', createSampleAssessment()),
  },
  {
    expectedItem: { kind: 'overdueAssessment', dueDate: '2027-01-13' },
    createCause: async () =>
      createTestAssessmentTask(context, await clinician.createMember(), { dueDate: '2027-01-13' }),
  },
  {
    expectedItem: { kind: 'expiringInvite', expiresAt: '2027-01-18T00:00:00.000Z' },
    createCause: async () =>
      createTestInvite(context, await clinician.createMember(), { expiresAt: new Date('2027-01-18') }),
  },
])('$expectedItem.kind', ({ expectedItem, createCause }) => {
  it('is listed', async () => {
    await createCause();

    expect(await listItems()).toMatchObject([expectedItem]);
  });

  it('is no longer listed once reviewed', async () => {
    await createCause();
    const [item] = await listItems();

    await markReviewed(item);

    expect(await listItems()).toEqual([]);
  });
});

describe('the queue', () => {
  it.each([
    ['4 missed due days', () => createIdleMember(4)],
    ['as many verified as rejected reps', () => createMemberWithReps(5, 5)],
    ['a few attempts that were all rejected', () => createMemberWithReps(0, 5)],
    [
      'an assessment due today',
      async () => createTestAssessmentTask(context, await clinician.createMember(), { dueDate: '2027-01-14' }),
    ],
    ['a new invite', async () => createTestInvite(context, await clinician.createMember())],
  ])('does not list %s', async (_, createMember) => {
    await createMember();

    expect(await listItems()).toEqual([]);
  });

  it('lists pain first, then the oldest', async () => {
    await createMemberWithUpload('/assessments', createSampleAssessment({ createdAt: '2027-01-12T18:00:00.000Z' }));
    await createMemberWithUpload('/pain-reports', createSamplePainReport());
    await createIdleMember(5);

    expect((await listItems()).map(({ kind }) => kind)).toEqual(['painStop', 'inactive', 'newAssessment']);
  });

  it('counts the items of all pages', async () => {
    await createMemberWithUpload('/pain-reports', createSamplePainReport());
    await createIdleMember(5);

    expect(await clinician.getJson('/staff/attention-items?pageSize=1&page=2')).toMatchObject({
      items: [{ kind: 'inactive' }],
      totalCount: 2,
    });
  });

  it.each([null, 'onShift'] as const)(
    'lists a member whose phone never activated a program with the shift filter %s',
    async (shiftFilter) => {
      const member = await clinician.createMember({ shiftSchedule: SAMPLE_SCHEDULE });
      await createTestAccount(context, member, { signUpDate: '2026-12-01' });
      await createTestProgram(context, member, { activeFrom: '2026-12-10', items: [{ shiftFilter }] });

      expect(await listItems()).toMatchObject([{ kind: 'inactive', sinceDate: '2026-12-01' }]);
    },
  );

  it('does not count the days before a first program as inactivity', async () => {
    const member = await clinician.createMember();
    await createTestAccount(context, member, { signUpDate: '2026-12-01' });
    await createTestProgram(context, member, { activeFrom: '2027-01-10' });

    expect(await listItems()).toEqual([]);
  });

  it('leaves a reviewed member inactive on the roster', async () => {
    const { url } = await createIdleMember(5);
    const [item] = await listItems();

    await markReviewed(item);

    expect((await clinician.getJson(url)).status).toBe('inactive');
  });

  it('drops an inactive member who trains again', async () => {
    const { phone } = await createIdleMember(5);
    await listItems();

    await phone.post('/sessions', createSampleSession());

    expect(await listItems()).toEqual([]);
  });

  it('drops an inactive member whose code is revoked', async () => {
    const { invite } = await createIdleMember(5);
    await listItems();

    await clinician.post(`/staff/invites/${invite.id}/revoke`);

    expect(await listItems()).toEqual([]);
  });

  it("reviews only that member's report when two phones use the same id", async () => {
    await createMemberWithUpload('/pain-reports', createSamplePainReport({ id: 'pain1' }));
    await createMemberWithUpload('/pain-reports', createSamplePainReport({ id: 'pain1' }));
    const [firstItem, secondItem] = await listItems();

    await markReviewed(firstItem);

    expect(await listItems()).toEqual([secondItem]);
  });

  it("delivers a pain review at the phone's next sync", async () => {
    const { phone } = await createMemberWithUpload('/pain-reports', createSamplePainReport());
    const { cursor } = await phone.getJson('/sync');
    const [item] = await listItems();

    await markReviewed(item);

    expect((await phone.getJson(`/sync?cursor=${cursor}`)).painReports).toMatchObject([{ reviewedDate: '2027-01-14' }]);
  });
});
