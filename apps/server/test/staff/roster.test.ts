import { beforeEach, describe, expect, it } from 'vitest';
import { createTestInvite, createTestProgram } from '../support/factories';
import { createSamplePainReport, SAMPLE_SCHEDULE } from '../support/sampleRecords';
import { useTestServer } from '../support/useTestServer';
import { createClient, createStaffClient, type StaffClient } from './support/staffClient';

const context = useTestServer();
let clinician: StaffClient;

beforeEach(async () => {
  clinician = await createStaffClient(context);
});

async function listRosterValues(key: string, query = '') {
  const { items } = await clinician.getJson(`/staff/members?${query}`);
  return items.map((row) => row[key]);
}

describe('members', () => {
  const input = { name: 'Alex Sample', employeeId: '00123', station: null, shift: null, email: null };

  it('trims typed text and stores a blank field as null', async () => {
    const response = await clinician.post('/staff/members', {
      ...input,
      name: ' Alex  Sample ',
      station: ' ',
      email: ' Alex@Example.org',
    });

    expect(response.json()).toMatchObject({ name: 'Alex Sample', station: null, email: 'alex@example.org' });
  });

  it('refuses an employee id that is in use', async () => {
    await clinician.createMember({ employeeId: '00123' });

    expect((await clinician.post('/staff/members', input)).json().code).toBe('employeeIdTaken');
  });

  it("disables a deactivated member's account", async () => {
    const { url, phone } = await clinician.createTrainingMember();

    await clinician.patch(url, { isActive: false });

    expect((await phone.get('/me')).json().code).toBe('accountDisabled');
  });

  it("delivers a clinician's shift schedule to the phone", async () => {
    const { url, phone } = await clinician.createTrainingMember();

    await clinician.patch(url, { shiftSchedule: SAMPLE_SCHEDULE });

    expect((await phone.getJson('/me')).shiftSchedule).toEqual(SAMPLE_SCHEDULE);
  });

  it('does not move a member to a department named in the body', async () => {
    const member = await clinician.createMember();
    const { departmentId } = await createStaffClient(context);

    await clinician.patch(`/staff/members/${member.id}`, { departmentId });

    expect(await listRosterValues('id')).toEqual([member.id]);
  });
});

describe('roster queries', () => {
  beforeEach(async () => {
    await clinician.createTrainingMember({ name: 'Zoë', station: 'Station 2', shift: 'A', dayCount: 2 });
    await clinician.createTrainingMember({
      name: 'Émile',
      station: 'Station 10',
      shift: 'B',
      dayCount: 2,
      missedDates: ['2027-01-13'],
    });
    await clinician.createMember({ name: 'Alex', station: 'Station 2', shift: 'B', employeeId: '00123' });
    await clinician.createMember({ name: 'Drew', isActive: false });
  });

  it.each([
    ['sort=name', ['Alex', 'Émile', 'Zoë']],
    ['sort=name&direction=desc', ['Zoë', 'Émile', 'Alex']],
    ['sort=name&pageSize=2&page=2', ['Zoë']],
    ['sort=station', ['Zoë', 'Alex', 'Émile']],
    ['sort=adherence', ['Émile', 'Zoë', 'Alex']],
    ['sort=lastSession&direction=desc', ['Zoë', 'Émile', 'Alex']],
    ['search=ZOE', ['Zoë']],
    ['search=0123+alex', ['Alex']],
    ['search=%25', []],
    ['station=Station+2&shift=B', ['Alex']],
    ['group=noProgram', ['Alex']],
    ['group=notInvited', ['Alex']],
    ['group=signedUp&sort=name', ['Émile', 'Zoë']],
    ['group=deactivated', ['Drew']],
  ])('answers %s', async (query, expectedNames) => {
    expect(await listRosterValues('name', query)).toEqual(expectedNames);
  });

  it('lists stations in numeric order', async () => {
    expect(await clinician.getJson('/staff/member-filters')).toEqual({
      stations: ['Station 2', 'Station 10'],
      shifts: ['A', 'B'],
    });
  });
});

describe('roster status', () => {
  it('names the next step for each member', async () => {
    await clinician.createMember({ name: 'A' });
    await createTestProgram(context, await clinician.createMember({ name: 'B' }));
    const invitedMember = await clinician.createMember({ name: 'C' });
    await createTestProgram(context, invitedMember);
    await createTestInvite(context, invitedMember);
    await clinician.createTrainingMember({ name: 'D' });
    const { invite } = await clinician.createTrainingMember({ name: 'E' });
    await clinician.post(`/staff/invites/${invite.id}/revoke`);

    expect(await listRosterValues('status')).toEqual(['noProgram', 'notInvited', 'invited', 'onTrack', 'revoked']);
  });

  it.each([
    ['', ['painStop', 'noProgram']],
    ['group=needsAttention', ['painStop']],
  ])('puts a member who needs attention first for "%s"', async (query, expectedStatuses) => {
    await clinician.createMember({ name: 'Alex' });
    const { phone } = await clinician.createTrainingMember({ name: 'Zoë' });
    await phone.post('/pain-reports', createSamplePainReport());

    expect(await listRosterValues('status', query)).toEqual(expectedStatuses);
  });
});

describe('invite codes', () => {
  async function issueInvites(...members: { id: string }[]) {
    return (await clinician.post('/staff/invites', { memberIds: members.map(({ id }) => id) })).json();
  }

  function redeemCode(code: string) {
    return createClient(context).post('/invites/redeem', { code });
  }

  it('issues a code that the phone can redeem', async () => {
    const { invites } = await issueInvites(await clinician.createMember());

    expect((await redeemCode(invites[0].code)).statusCode).toBe(200);
  });

  it('issues each member a code that lasts 30 days', async () => {
    const { invites } = await issueInvites(await clinician.createMember(), await clinician.createMember());

    expect(invites.map(({ expiresAt }) => expiresAt)).toEqual(['2027-02-13T22:20:00.000Z', '2027-02-13T22:20:00.000Z']);
  });

  it('issues one code for two simultaneous requests', async () => {
    const member = await clinician.createMember();

    await Promise.all([issueInvites(member), issueInvites(member)]);

    expect((await clinician.getJson('/staff/invites')).totalCount).toBe(1);
  });

  it('replaces an expired code', async () => {
    const member = await clinician.createMember();
    await createTestInvite(context, member, { expiresAt: context.clock.now() });

    expect(await issueInvites(member)).toMatchObject({ createdCount: 1, invites: [{ status: 'issued' }] });
  });

  it('skips a member who has signed up', async () => {
    const { member } = await clinician.createTrainingMember();

    expect(await issueInvites(member)).toMatchObject({ invites: [], skipped: [{ reason: 'Already signed up' }] });
  });

  describe.each([
    ['an unused', async () => createTestInvite(context, await clinician.createMember())],
    ['a redeemed', async () => (await clinician.createTrainingMember()).invite],
  ])('after %s code is revoked', (_, createInvite) => {
    beforeEach(async () => {
      await clinician.post(`/staff/invites/${(await createInvite()).id}/revoke`);
    });

    it('gives the member the revoked status', async () => {
      expect(await listRosterValues('status')).toEqual(['revoked']);
    });

    it('excludes the member from the notInvited group', async () => {
      expect(await clinician.getJson('/staff/member-options?group=notInvited')).toEqual([]);
    });

    it('skips the member when codes are issued', async () => {
      const result = await issueInvites(...(await clinician.getJson('/staff/member-options')));

      expect(result).toMatchObject({ invites: [], skipped: [{ reason: expect.stringContaining('revoked') }] });
    });
  });

  it('signs the phone out when its code is revoked', async () => {
    const { invite, phone } = await clinician.createTrainingMember();

    await clinician.post(`/staff/invites/${invite.id}/revoke`);

    expect((await phone.get('/sync')).json().code).toBe('inviteRevoked');
  });

  it('invalidates a lost card when the code is reissued', async () => {
    const { invites } = await issueInvites(await clinician.createMember());

    await clinician.post(`/staff/invites/${invites[0].id}/reissue`);

    expect((await redeemCode(invites[0].code)).json().code).toBe('inviteRevoked');
  });

  it('keeps a newer code when a replaced one is reissued again', async () => {
    const { invites } = await issueInvites(await clinician.createMember());
    const { code } = (await clinician.post(`/staff/invites/${invites[0].id}/reissue`)).json();

    const response = await clinician.post(`/staff/invites/${invites[0].id}/reissue`);

    expect(response.json().code).toBe('inviteReplaced');
    expect((await redeemCode(code)).statusCode).toBe(200);
  });

  it('restores access and history with a reissued code', async () => {
    const { invite, email, password, url } = await clinician.createTrainingMember({ dayCount: 2 });
    const { code } = (await clinician.post(`/staff/invites/${invite.id}/reissue`)).json();
    await clinician.get(url);

    await createClient(context).post('/auth/signup', { email, password, code });

    expect(await clinician.getJson(url)).toMatchObject({
      status: 'onTrack',
      streak: 2,
      invite: { code, status: 'redeemed' },
    });
  });
});
