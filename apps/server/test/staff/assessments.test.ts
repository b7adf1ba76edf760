import { beforeEach, describe, expect, it } from 'vitest';
import { createSampleAssessment } from '../support/sampleRecords';
import { useTestServer } from '../support/useTestServer';
import { createStaffClient, type StaffClient } from './support/staffClient';

const context = useTestServer();
let clinician: StaffClient;

beforeEach(async () => {
  clinician = await createStaffClient(context);
});

describe('assessment requests', () => {
  function requestAssessment(memberId: string, dueDate = '2027-01-21') {
    return clinician.post('/staff/assessment-requests', { memberIds: [memberId], typeId: 'forwardBendRange', dueDate });
  }

  async function createMemberWithRequest() {
    const account = await clinician.createTrainingMember();
    await requestAssessment(account.member.id);
    const { items } = await account.phone.getJson('/assessment-tasks');
    return { ...account, taskId: items[0].id };
  }

  it("shows the phone's result on the request", async () => {
    const { phone, taskId } = await createMemberWithRequest();

    await phone.post('/assessments', createSampleAssessment({ taskId }));

    expect(await clinician.getJson('/staff/assessment-requests?status=completed')).toMatchObject({
      totalCount: 1,
      items: [{ status: 'completed', result: { metrics: [{ degrees: 82.5 }] } }],
    });
  });

  it('does not repeat a request that is open', async () => {
    const { member } = await createMemberWithRequest();

    const response = await requestAssessment(member.id);

    expect(response.json()).toMatchObject({ createdCount: 0, skipped: [{ reason: 'Already has this request open' }] });
  });

  it('refuses a due date in the past', async () => {
    const member = await clinician.createMember();

    expect((await requestAssessment(member.id, '2027-01-13')).json().code).toBe('dueDateInPast');
  });

  it('removes a cancelled request from the phone', async () => {
    const { phone, taskId } = await createMemberWithRequest();

    await clinician.delete(`/staff/assessment-requests/${taskId}`);

    expect(await phone.getJson('/assessment-tasks')).toEqual({ items: [] });
  });
});

describe('assessment results', () => {
  it('compares each range with the first result, whatever the order of upload', async () => {
    const { url, phone } = await clinician.createTrainingMember();
    for (const [day, degrees] of [
      ['14', 90],
      ['01', 70],
      ['07', 80],
    ]) {
      await phone.post(
        '/assessments',
        createSampleAssessment({
          createdAt: `2027-01-${day}T18:00:00.000Z`,
          metrics: [{ rangeId: 'hipFlexion', side: null, degrees }],
        }),
      );
    }

    const { results } = await clinician.getJson(`${url}/assessments`);

    expect(results.flatMap(({ metrics }) => metrics)).toMatchObject([
      { degrees: 90, baselineDegrees: 70 },
      { degrees: 80, baselineDegrees: 70 },
      { degrees: 70, baselineDegrees: null },
    ]);
  });
});
