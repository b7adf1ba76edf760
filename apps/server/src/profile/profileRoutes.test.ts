import { eq, getTableName } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createSignedInMember,
  createTestAssessmentTask,
  createTestInvite,
  createTestProgram,
  type TestAccount,
} from '../../test/support/factories';
import { sendRequest } from '../../test/support/requests';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleSession,
  SAMPLE_SCHEDULE,
} from '../../test/support/sampleRecords';
import { useTestServer } from '../../test/support/useTestServer';
import * as schema from '../database/schema';

const context = useTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createSignedInMember(context);
});

function callApi(route, body?) {
  return sendRequest(context, route, { headers: account.headers, body });
}

describe('PATCH /me', () => {
  it.each([
    { safetyAcceptedVersion: 2 },
    { spokenFeedbackDefault: false },
    { defaultCamera: 'back' },
    { timeZone: 'Pacific/Honolulu' },
    { shiftSchedule: SAMPLE_SCHEDULE },
  ])('changes %j and nothing else', async (update) => {
    const { body: profile } = await callApi('GET /me');

    await callApi('PATCH /me', update);

    expect((await callApi('GET /me')).body).toEqual({ ...profile, ...update });
  });

  it('removes the shift schedule', async () => {
    await callApi('PATCH /me', { shiftSchedule: SAMPLE_SCHEDULE });

    const { body } = await callApi('PATCH /me', { shiftSchedule: null });

    expect(body.shiftSchedule).toBeNull();
  });

  it('ignores the fields that a member may not change', async () => {
    const { body } = await callApi('PATCH /me', { email: 'new@example.org', signUpDate: '2020-01-01' });

    expect(body).toMatchObject({ email: account.email, signUpDate: '2027-01-14' });
  });

  it('replaces the activation of the same date', async () => {
    await callApi('PATCH /me', { programActivations: [{ effectiveDate: '2027-01-14', version: 1 }] });

    await callApi('PATCH /me', { programActivations: [{ effectiveDate: '2027-01-14', version: 2 }] });

    expect((await callApi('GET /sync')).body.programActivations).toEqual([{ effectiveDate: '2027-01-14', version: 2 }]);
  });
});

describe('DELETE /me', () => {
  async function listTablesWithRowsOf(memberId) {
    const tableNames = [];
    for (const table of Object.values(schema).filter((value) => value.memberId)) {
      if (await context.database.$count(table, eq(table.memberId, memberId))) tableNames.push(getTableName(table));
    }
    return tableNames.sort();
  }

  beforeEach(async () => {
    const task = await createTestAssessmentTask(context, account.member);
    await createTestProgram(context, account.member);
    await callApi('POST /sessions', createSampleSession());
    await callApi('POST /assessments', createSampleAssessment({ taskId: task.id }));
    await callApi('POST /pain-reports', createSamplePainReport());
    await callApi('PATCH /me', {
      shiftSchedule: SAMPLE_SCHEDULE,
      programActivations: [{ effectiveDate: '2027-01-14', version: 1 }],
      scheduleActivations: [{ effectiveDate: '2027-01-14', schedule: SAMPLE_SCHEDULE }],
    });
  });

  it('leaves only what the clinician wrote', async () => {
    await callApi('DELETE /me');

    expect(await listTablesWithRowsOf(account.member.id)).toEqual(['invites', 'programs']);
  });

  it('ends the sign-in', async () => {
    await callApi('DELETE /me');

    expect(await callApi('GET /me')).toMatchObject({ statusCode: 401 });
  });

  it('lets the member start again with a new code and the same email', async () => {
    await callApi('DELETE /me');
    const { code } = await createTestInvite(context, account.member);

    const { body } = await callApi('POST /auth/signup', { code, email: account.email, password: 'another-password' });

    expect(body.profile).toMatchObject({ id: account.member.id, shiftSchedule: null, safetyAcceptedVersion: 0 });
  });
});
