import type { Request } from '@playwright/test';
import { createSignedInMember, createTestAssessmentTask } from '../../apps/server/test/support/factories';
import type { TestServer } from '../../apps/server/test/support/testServer';
import { listServerRecords } from '../integration/support/serverRecords';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createMemberWithProgram, waitForSessionRows } from './sessionMembers';
import { finishSession, startSession } from './sessionSteps';
import { completeAssessment, corruptDatabase, openSyncLog } from './storageSteps';

/** Signatures of JPEG, PNG, MP4 and WebM data, raw or in Base64, and of a data URL. */
const MEDIA_PATTERN = /JFIF|\/9j\/|IHDR|iVBORw0|ftyp|webm|data:(image|video)/;
/** Smaller than any camera frame. */
const MAX_RECORD_LENGTH = 4096;

async function completeAssessmentOffline(server: TestServer, phone: Phone) {
  const account = await createSignedInMember(server);
  await createTestAssessmentTask(server, account.member);
  await phone.signIn(account);
  await phone.setConnected(false);
  await completeAssessment(phone);
  return account;
}

function readStorage(phone: Phone) {
  return phone.page.evaluate(() => {
    const { databaseFile, journalFiles } = window.preview.services;
    return {
      databaseText: new TextDecoder('latin1').decode(databaseFile.readBytes()),
      fileTexts: journalFiles.listFileNames().map((fileName) => journalFiles.readFile(fileName)),
    };
  });
}

test('acceptance 11: an assessment completed offline changes from pending to synced on reconnect', async ({
  server,
  phone,
}) => {
  const account = await completeAssessmentOffline(server, phone);
  await expect(phone.page.getByRole('button', { name: /Pending/ })).toBeVisible();

  await phone.setConnected(true);

  await expect(phone.page.getByRole('button', { name: /Synced/ })).toBeVisible();
  expect(await listServerRecords(server, account)).toMatchObject([{ typeId: 'forwardBendRange' }]);
});

test('acceptance 12: a pending assessment is recovered and resent after the database is corrupted', async ({
  server,
  phone,
}) => {
  const account = await completeAssessmentOffline(server, phone);
  await corruptDatabase(phone);

  await phone.relaunch({ isConnected: true });

  await openSyncLog(phone);
  await expect(phone.page.getByText('One record was recovered and sent. Nothing was lost.')).toBeVisible();
  expect(await listServerRecords(server, account)).toMatchObject([{ typeId: 'forwardBendRange' }]);
});

test('acceptance 12: a session stores and uploads no video or image', async ({ server, phone }) => {
  const account = await createMemberWithProgram(server, [{ reps: 2 }]);
  await phone.signIn(account);
  const initialStorage = await readStorage(phone);
  const uploads: Request[] = [];
  phone.page.on('request', (request) => request.postData() !== null && uploads.push(request));

  await startSession(phone);
  await finishSession(phone);
  await waitForSessionRows(server, account.member);

  const { databaseText, fileTexts } = await readStorage(phone);
  expect(databaseText).not.toMatch(MEDIA_PATTERN);
  expect(databaseText.length - initialStorage.databaseText.length).toBeLessThanOrEqual(MAX_RECORD_LENGTH);
  expect(uploads.map((request) => request.url())).toContain(`${server.baseUrl}/sessions`);
  for (const text of [...fileTexts, ...uploads.map((request) => request.postData() ?? '')]) {
    expect(text).not.toMatch(MEDIA_PATTERN);
    expect(text.length).toBeLessThan(MAX_RECORD_LENGTH);
  }
});
