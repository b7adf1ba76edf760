import { createTestAssessmentTask } from '../../apps/server/test/support/factories';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { captureSmallScreen, captureWhenShown } from './captureSteps';
import { createMemberWithProgram } from './sessionMembers';
import { performReps, startSession, stopForPain } from './sessionSteps';
import { completeAssessment, corruptDatabase, corruptJournalFiles, openSyncLog } from './storageSteps';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

async function saveSessionAndPainReport(phone: Phone) {
  await startSession(phone);
  await performReps(phone, 1);
  await stopForPain(phone);
  await phone.tapButton('Done');
}

test('sync log when empty, blocked by Wi-Fi and refused', async ({ server, phone }) => {
  await phone.signIn(await createMemberWithProgram(server, [{}]));
  await openSyncLog(phone);
  await captureWhenShown(phone, 'Nothing to send', 'sync-log/empty');

  await phone.page.route(`${server.baseUrl}/**`, (route) =>
    route.fulfill({ headers: CORS_HEADERS, body: '<html>Guest Wi-Fi</html>' }),
  );
  await phone.relaunch();
  await saveSessionAndPainReport(phone);
  await openSyncLog(phone);
  await phone.tapButton('Sync now');
  await captureWhenShown(phone, 'Sign in to the Wi-Fi', 'sync-log/captive-portal');

  await phone.page.unrouteAll();
  const json = { code: 'invalidRequest', message: 'The request is not valid.' };
  await phone.page.route(`${server.baseUrl}/sessions`, (route) =>
    route.fulfill({ status: 400, headers: CORS_HEADERS, json }),
  );
  await phone.tapButton('Sync now');
  await captureWhenShown(phone, 'Sent to your department', 'sync-log/failed');
});

test('sync log after a repair', async ({ server, phone }) => {
  const account = await createMemberWithProgram(server, [{}]);
  await phone.page.route(`${server.baseUrl}/assessments`, (route) =>
    route.fulfill({ status: 503, headers: CORS_HEADERS }),
  );
  await phone.signIn(account);
  for (const typeId of ['forwardBendRange', 'overheadSquatRange']) {
    await createTestAssessmentTask(server, account.member, { typeId });
    await phone.setForeground(true);
    await completeAssessment(phone);
  }
  await corruptJournalFiles(phone, 'forwardBendRange');
  await corruptDatabase(phone);
  await phone.page.unrouteAll();
  await phone.relaunch();
  await phone.page.getByText('Everything is synced').waitFor();
  await phone.setConnected(false);
  await saveSessionAndPainReport(phone);
  await phone.advanceClock(30_000);

  await openSyncLog(phone);
  await captureWhenShown(phone, 'Storage was repaired', 'sync-log/repaired');
  await captureSmallScreen(phone, 'sync-log/repaired');
  await phone.relaunch({ path: '/sync-log', textScale: 2 });
  await captureWhenShown(phone, 'Storage was repaired', 'sync-log/repaired-large-text');
});
