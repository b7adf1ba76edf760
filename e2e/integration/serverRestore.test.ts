import { beforeEach, describe, expect, it } from 'vitest';
import { waitForSync } from '../../apps/mobile/test/data/launchSeededApp';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleSession,
} from '../../apps/mobile/test/data/sampleRecords';
import { createSignedInMember, createTestHistory, createTestProgram } from '../../apps/server/test/support/factories';
import { sendRequest } from '../../apps/server/test/support/requests';
import { SAMPLE_SCHEDULE } from '../../apps/server/test/support/sampleRecords';
import { useTestServer } from '../../apps/server/test/support/useTestServer';
import { backUpMember } from './support/serverBackup';
import { listServerRecords } from './support/serverRecords';
import { installAndSignIn, signInMember } from './support/signedInPhone';

const TODAY = { startDate: '2027-01-14', endDate: '2027-01-14' };

const server = useTestServer();
let account;
let phone;
let restoreBackup;

beforeEach(async () => {
  account = await createSignedInMember(server);
  await createTestProgram(server, account.member);
  restoreBackup = await backUpMember(server, account);
  phone = await installAndSignIn(server, account);
});

/** Signs in again, as a restore requires, and runs the sync that the reconciliation schedules. */
async function signInAgain() {
  await phone.appData.account.signOut();
  const member = await signInMember(phone.appData, account);
  phone.services.clock.advanceBy(0);
  await waitForSync(phone.appData);
  return member;
}

describe('after the server is restored from a backup, the phone', () => {
  it('uploads the records that the server lost', async () => {
    phone.member.saveSession(createSampleSession({ id: 's1' }));
    phone.member.saveAssessment(createSampleAssessment({ id: 'a1' }));
    phone.member.savePainReport(createSamplePainReport({ id: 'p1' }));
    await waitForSync(phone.appData);
    await restoreBackup();

    await signInAgain();

    expect(await listServerRecords(server, account)).toMatchObject([{ id: 's1' }, { id: 'a1' }, { id: 'p1' }]);
  });

  it('uploads the activations that the server lost', async () => {
    phone.member.updatePreferences({ shiftSchedule: SAMPLE_SCHEDULE });
    await waitForSync(phone.appData);
    phone.services.clock.advanceBy(86_400_000);
    await waitForSync(phone.appData);
    await restoreBackup();

    await signInAgain();

    const response = await sendRequest(server, 'GET /sync', { headers: account.headers });
    expect(response.body).toMatchObject({
      programActivations: [{ effectiveDate: '2027-01-14', version: 1 }],
      scheduleActivations: [{ effectiveDate: '2027-01-14', schedule: SAMPLE_SCHEDULE }],
    });
  });

  it('downloads a record whose revision its cursor had passed', async () => {
    phone.member.saveSession(createSampleSession({ id: 's1' }));
    await waitForSync(phone.appData);
    await restoreBackup();
    for (const id of ['s2', 's3', 's4', 's5']) {
      await sendRequest(server, 'POST /sessions', { headers: account.headers, body: createSampleSession({ id }) });
    }

    const member = await signInAgain();

    expect(member.findSession('s2')).toMatchObject({ syncState: 'synced' });
  });

  it('stops using a program version that the server lost', async () => {
    await createTestProgram(server, account.member);
    await phone.member.syncNow();
    await restoreBackup();

    const member = await signInAgain();

    expect(member.getHistory(TODAY)).toMatchObject({
      programs: [{ version: 1 }],
      programActivations: [{ version: 1 }],
    });
  });

  it('stores a new program version that has the number of a lost one', async () => {
    await createTestProgram(server, account.member, { items: [{ exerciseId: 'splitSquat' }] });
    await phone.member.syncNow();
    await restoreBackup();
    await createTestProgram(server, account.member, { items: [{ exerciseId: 'gluteBridge' }] });

    const member = await signInAgain();

    expect(member.findProgram(2).items).toMatchObject([{ exerciseId: 'gluteBridge' }]);
  });

  it('reconciles without a new sign-in when its cursor is ahead of the server', async () => {
    phone.member.saveSession(createSampleSession({ id: 's1' }));
    await waitForSync(phone.appData);
    await restoreBackup();

    await phone.member.syncNow();
    phone.services.clock.advanceBy(0);
    await waitForSync(phone.appData);

    expect(await listServerRecords(server, account)).toMatchObject([{ id: 's1' }]);
  });
});

it('uploads nothing again after a sign-in when the server has every page of the history', async () => {
  await createTestHistory(server, account.member, { dayCount: 210 });
  await phone.member.syncNow();
  await phone.appData.account.signOut();

  const member = await signInMember(phone.appData, account);

  expect(member.getSyncLog()).toMatchObject({ outboxItems: [], entries: [] });
});
