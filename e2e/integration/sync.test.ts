import { expect, it } from 'vitest';
import { waitForSync } from '../../apps/mobile/test/data/launchSeededApp';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleSession,
} from '../../apps/mobile/test/data/sampleRecords';
import { readSavedRecords } from '../../apps/mobile/test/data/seedSignedInMember';
import { createSignedInMember, createTestHistory } from '../../apps/server/test/support/factories';
import { useTestServer } from '../../apps/server/test/support/useTestServer';
import { failRequest } from './support/injectedFetch';
import { listServerRecords } from './support/serverRecords';
import { installAndSignIn, installApp, signInMember } from './support/signedInPhone';

const server = useTestServer();

it('ends with one synced record when the server stores a session and the response is lost', async () => {
  const account = await createSignedInMember(server);
  const { appData, member, services } = await installAndSignIn(server, account);
  const { fetch } = services;
  services.fetch = (request) => fetch(request).then(failRequest);
  member.saveSession(createSampleSession({ id: 's1' }));
  await waitForSync(appData);

  services.fetch = fetch;
  services.clock.advanceBy(30_000);
  await waitForSync(appData);

  expect(await listServerRecords(server, account)).toMatchObject([{ id: 's1' }]);
  expect(member.findSession('s1').syncState).toBe('synced');
});

it('gives a second phone the same records that the first one saved', async () => {
  const account = await createSignedInMember(server);
  const firstPhone = await installAndSignIn(server, account);
  const secondPhone = await installAndSignIn(server, account);
  firstPhone.member.saveSession(createSampleSession());
  firstPhone.member.saveAssessment(createSampleAssessment());
  firstPhone.member.savePainReport(createSamplePainReport({ bodyArea: 'knee', score: 4 }));
  await waitForSync(firstPhone.appData);

  await secondPhone.member.syncNow();

  expect(readSavedRecords(secondPhone.services)).toEqual(readSavedRecords(firstPhone.services));
});

it('restores the streak on a new phone, also when the download is interrupted between pages', async () => {
  const account = await createSignedInMember(server);
  await createTestHistory(server, account.member, { dayCount: 230 });
  const { appData, services } = await installApp(server);
  const { fetch } = services;
  services.fetch = (request) => (/cursor=[1-9]/.test(request.url) ? failRequest() : fetch(request));
  const member = await signInMember(appData, account);
  expect(member.getSyncStatus()).toMatchObject({ lastSyncedAt: null, lastError: 'offline' });

  services.fetch = fetch;
  await member.syncNow();

  expect(member.getStreak()).toBe(230);
});

it('merges offline changes from two phones field by field, and the last to sync wins', async () => {
  const account = await createSignedInMember(server);
  const firstPhone = await installAndSignIn(server, account);
  const secondPhone = await installAndSignIn(server, account);
  const createSchedule = (pattern) => ({ pattern, anchorDate: '2027-01-14', dayStartHour: 7, flippedDates: [] });
  firstPhone.services.connectivity.setValue(false);
  firstPhone.member.updatePreferences({ defaultCamera: 'back', shiftSchedule: createSchedule([1, 0, 0]) });
  secondPhone.member.updatePreferences({ spokenFeedbackDefault: false, shiftSchedule: createSchedule([1, 0]) });
  await waitForSync(secondPhone.appData);

  firstPhone.services.connectivity.setValue(true);
  await waitForSync(firstPhone.appData);
  await secondPhone.member.syncNow();

  const expectedProfile = {
    defaultCamera: 'back',
    spokenFeedbackDefault: false,
    shiftSchedule: { pattern: [1, 0, 0] },
  };
  expect([firstPhone.member.getProfile(), secondPhone.member.getProfile()]).toMatchObject([
    expectedProfile,
    expectedProfile,
  ]);
});

it("tells the server the phone's time zone", async () => {
  const account = await createSignedInMember(server);
  const { member, services } = await installAndSignIn(server, account);
  services.clock.setTimeZone('Pacific/Honolulu');

  await member.syncNow();

  const response = await server.server.inject({ url: '/me', headers: account.headers });
  expect(response.json().timeZone).toBe('Pacific/Honolulu');
});
