import { getProgramOn, isPainAdviceActive } from '@fitness/programs';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { launchApp, launchSeededApp, waitForSync } from '../../test/data/launchSeededApp';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleProgram,
  createSampleSession,
} from '../../test/data/sampleRecords';
import {
  damageJournalFiles,
  destroyDatabase,
  replaceDatabaseText,
  throwDiskFullError,
} from '../../test/data/storageFaults';
import { openAppData } from '../data/openAppData';
import { assessments } from './schema';

const ASSESSMENT = createSampleAssessment({ id: 'a1' });

async function closeAppWithPendingAssessment() {
  const app = await launchSeededApp({ programs: [createSampleProgram()] });
  app.member.saveAssessment(ASSESSMENT);
  app.appData.close();
  return app;
}

function storeMismatchedChecksum({ databaseFile }) {
  databaseFile
    .openDatabase()
    .update(assessments)
    .set({ record: { ...ASSESSMENT, metrics: [] } })
    .run();
}

it.each([
  ['is not a database', destroyDatabase],
  ['is missing', (services) => services.databaseFile.deleteDatabase()],
  ['has one changed digit', (services) => replaceDatabaseText(services, '"degrees":82', '"degrees":32')],
  ['has a changed column name', (services) => replaceDatabaseText(services, '`started_at`', '`sXarted_at`')],
  ['holds a mismatched assessment checksum', storeMismatchedChecksum],
])('sends the journal copy when the database file %s', async (_, damageDatabase) => {
  const { services, api } = await closeAppWithPendingAssessment();
  damageDatabase(services);

  const { member } = await launchApp(services);

  expect(api.listRequests('POST /assessments')).toMatchObject([{ body: ASSESSMENT }]);
  expect(member.getSyncLog()).toMatchObject({
    repairedAt: '2027-01-14T22:20:00.000Z',
    entries: [{ outcome: 'recovered' }],
  });
});

it('does not resend a recovered assessment that the server already has', async () => {
  const { services, api } = await closeAppWithPendingAssessment();
  api.syncPage.assessments = [ASSESSMENT];
  destroyDatabase(services);

  await launchApp(services);

  expect(api.requests.map(({ route }) => route)).toEqual(['GET /assessments/ids', 'GET /sync']);
});

it('rewrites a damaged journal file from the database', async () => {
  const { services } = await closeAppWithPendingAssessment();
  services.connectivity.setValue(false);
  damageJournalFiles(services, 'account1');
  await launchApp(services);
  destroyDatabase(services);

  const { member } = await launchApp(services);

  expect(member.listAssessments()).toEqual([{ ...ASSESSMENT, syncState: 'pending' }]);
});

it('takes an intact row from a damaged database when the journal file is damaged too', async () => {
  const { services, api } = await closeAppWithPendingAssessment();
  damageJournalFiles(services, 'a1');
  replaceDatabaseText(services, 'Physical therapist', 'Physical theXapist');

  await launchApp(services);

  expect(api.listRequests('POST /assessments')).toMatchObject([{ body: ASSESSMENT }]);
});

it('reports a record as lost when both copies are destroyed', async () => {
  const { services } = await closeAppWithPendingAssessment();
  damageJournalFiles(services, 'a1');
  destroyDatabase(services);

  const { member } = await launchApp(services);

  expect(member.getSyncLog().entries).toMatchObject([{ recordId: 'a1', subject: 'forwardBendRange', outcome: 'lost' }]);
});

it('reports a loss again when the rebuilt database is destroyed before any sync', async () => {
  const { services } = await closeAppWithPendingAssessment();
  services.connectivity.setValue(false);
  damageJournalFiles(services, 'a1');
  destroyDatabase(services);
  await launchApp(services);
  destroyDatabase(services);

  const { member } = await launchApp(services);

  expect(member.getSyncLog().entries).toMatchObject([{ recordId: 'a1', outcome: 'lost' }]);
});

it('withdraws the report of a loss when the server has the record', async () => {
  const { services, api } = await closeAppWithPendingAssessment();
  api.syncPage.assessments = [ASSESSMENT];
  damageJournalFiles(services, 'a1');
  destroyDatabase(services);

  const { member } = await launchApp(services);

  expect(member.getSyncLog().entries).toMatchObject([{ recordId: 'a1', outcome: 'alreadyOnServer' }]);
});

it('restores the program without a connection', async () => {
  const { services } = await closeAppWithPendingAssessment();
  services.connectivity.setValue(false);
  destroyDatabase(services);

  const { member } = await launchApp(services);

  const history = member.getHistory({ startDate: '2027-01-14', endDate: '2027-01-14' });
  expect(getProgramOn(history, '2027-01-14')).toEqual(createSampleProgram());
});

it('restores the pain advice of a synced report without a connection', async () => {
  const app = await launchSeededApp();
  app.member.savePainReport(createSamplePainReport());
  await waitForSync(app.appData);
  app.services.connectivity.setValue(false);
  destroyDatabase(app.services);

  const { member } = await launchApp(app.services);

  const { painReports } = member.getHistory({ startDate: '2027-01-14', endDate: '2027-01-14' });
  expect(isPainAdviceActive(painReports, '2027-01-14')).toBe(true);
});

it('keeps an unsynced preference through a rebuild', async () => {
  const { member, services, api } = await closeAppWithPendingAssessment();
  member.updatePreferences({ spokenFeedbackDefault: false });
  destroyDatabase(services);

  await launchApp(services);

  expect(api.listRequests('PATCH /me')).toMatchObject([{ body: { spokenFeedbackDefault: false } }]);
});

it('asks for a new sign-in when both copies of the profile are destroyed', async () => {
  const { services } = await closeAppWithPendingAssessment();
  damageJournalFiles(services, '.member');
  destroyDatabase(services);

  const appData = await openAppData(services);

  expect(appData.account.getState()).toEqual({ kind: 'signedOut', reason: 'signInExpired' });
});

it('names no journal file after a damaged user id', async () => {
  const { services } = await closeAppWithPendingAssessment();
  const database = services.databaseFile.openDatabase();
  database.run(sql`update users set user_id = 'acc/unt1'`);
  database.run(sql`drop table sessions`);

  await launchApp(services);

  expect(services.journalFiles.listFileNames()).toEqual(['account1.member']);
});

it('rebuilds a database that breaks while the app runs, and completes the save', async () => {
  const { member, appData, services } = await launchSeededApp();
  services.databaseFile.openDatabase().run(sql`drop table sessions`);

  member.saveSession(createSampleSession({ id: 's1' }));
  await waitForSync(appData);

  expect(member.findSession('s1').syncState).toBe('synced');
});

it('completes a repeated save after a rebuild has failed midway', async () => {
  const { member, services } = await launchSeededApp();
  const { openDatabase } = services.databaseFile;
  openDatabase().run(sql`drop table sessions`);
  services.databaseFile.openDatabase = throwDiskFullError;
  const firstResult = member.saveSession(createSampleSession({ id: 's1' }));

  services.databaseFile.openDatabase = openDatabase;
  const secondResult = member.saveSession(createSampleSession({ id: 's1' }));

  expect([firstResult, secondResult]).toEqual([{ kind: 'failed' }, { kind: 'saved' }]);
});

it('sends the journal copy of a pending session that has one changed digit', async () => {
  const { appData, member, services, api } = await launchSeededApp();
  member.saveSession(createSampleSession({ durationSeconds: 360 }));
  appData.close();
  replaceDatabaseText(services, '"durationSeconds":360', '"durationSeconds":860');

  await launchApp(services);

  expect(api.listRequests('POST /sessions')).toMatchObject([{ body: { durationSeconds: 360 } }]);
});

it('downloads a synced session again once a read finds it damaged', async () => {
  const sessions = [createSampleSession({ id: 's1', programDate: '2027-01-05', durationSeconds: 360 })];
  const { services, api } = await launchSeededApp({ sessions });
  replaceDatabaseText(services, '"durationSeconds":360', '"durationSeconds":860');
  const { appData, member } = await launchApp(services);
  api.syncPage.sessions = sessions;

  const sessionBeforeSync = member.findSession('s1');
  await waitForSync(appData);

  expect([sessionBeforeSync, member.findSession('s1')]).toMatchObject([null, { durationSeconds: 360 }]);
});

it('does not rebuild an intact database', async () => {
  const { services } = await closeAppWithPendingAssessment();

  const { member } = await launchApp(services);

  expect(member.getSyncLog()).toMatchObject({ repairedAt: null, entries: [{ outcome: 'sent' }] });
});
