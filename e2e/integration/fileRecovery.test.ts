import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createDatabaseFile } from '../../apps/mobile/src/native/storage/databaseFile';
import { createJournalFiles } from '../../apps/mobile/src/native/storage/journalFiles';
import { Paths } from '../../apps/mobile/test/data/expoOnNode/fileSystem';
import { closeAllConnections } from '../../apps/mobile/test/data/expoOnNode/sqlite';
import { launchApp } from '../../apps/mobile/test/data/launchSeededApp';
import { createSampleAssessment } from '../../apps/mobile/test/data/sampleRecords';
import { createTestServices } from '../../apps/mobile/test/fakes/testServices';
import { createSignedInMember, createTestHistory } from '../../apps/server/test/support/factories';
import { useTestServer } from '../../apps/server/test/support/useTestServer';
import { applyFileDamage, FILE_DAMAGE_ARBITRARIES } from './support/fileDamage';
import { createInjectedFetch } from './support/injectedFetch';
import { listServerRecords } from './support/serverRecords';
import { copySignIn } from './support/signedInPhone';

vi.mock('expo-file-system', () => import('../../apps/mobile/test/data/expoOnNode/fileSystem'));
vi.mock('expo-sqlite', () => import('../../apps/mobile/test/data/expoOnNode/sqlite'));

const ASSESSMENT = createSampleAssessment({ id: 'a1' });

const server = useTestServer();

async function createDiskServices() {
  const services = await createTestServices({ fetch: createInjectedFetch(server) });
  return { ...services, databaseFile: createDatabaseFile(), journalFiles: createJournalFiles() };
}

async function closeAppWithPendingAssessment() {
  const documentDirectory = mkdtempSync(join(tmpdir(), 'fitness-recovery-'));
  Paths.document.uri = documentDirectory;
  onTestFinished(() => rmSync(documentDirectory, { recursive: true }));

  const account = await createSignedInMember(server);
  await createTestHistory(server, account.member, { dayCount: 3 });
  const services = await createDiskServices();
  await copySignIn(server, account, services);
  const { appData, member } = await launchApp(services);
  member.saveAssessment(ASSESSMENT);
  appData.close();
  closeAllConnections();

  return {
    account,
    databasePath: join(documentDirectory, 'database', 'fitness.db'),
    relaunchApp: () => launchApp({ ...services, databaseFile: createDatabaseFile() }),
  };
}

it.each([
  ['zeroed', 1],
  ['truncated', 5],
  ['overwritten', 10],
] as const)('resends the assessment and restores the history when the file is %s', async (damageKind, runCount) => {
  const property = fc.asyncProperty(FILE_DAMAGE_ARBITRARIES[damageKind], async (damage) => {
    const { account, databasePath, relaunchApp } = await closeAppWithPendingAssessment();
    writeFileSync(databasePath, applyFileDamage(readFileSync(databasePath), damage));

    const { member } = await relaunchApp();

    expect(member.getSyncLog().entries).toMatchObject([{ recordId: 'a1', outcome: 'recovered' }]);
    expect(await listServerRecords(server, account)).toContainEqual(
      expect.objectContaining({ checksum: ASSESSMENT.checksum }),
    );
    expect(member.getStreak()).toBe(3);
  });

  await fc.assert(property, { seed: 1, numRuns: runCount });
});

it('rebuilds a database of garbage that has a stale -wal file, and sends the pending record', async () => {
  const { databasePath, relaunchApp } = await closeAppWithPendingAssessment();
  for (const suffix of ['', '-wal', '-shm']) writeFileSync(databasePath + suffix, 'garbage'.repeat(1000));

  const { member } = await relaunchApp();

  expect(member.listAssessments()).toEqual([{ ...ASSESSMENT, syncState: 'synced' }]);
  expect([existsSync(`${databasePath}-wal`), existsSync(`${databasePath}-shm`)]).toEqual([false, false]);
});
