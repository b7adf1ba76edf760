// Stores the database and the journal as this version of the app writes them, for `migrateDatabase.test.ts`.
// Usage: npx tsx apps/mobile/test/data/writeReleaseFixture.ts VERSION
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestServices } from '../fakes/testServices';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleProgram,
  createSampleSession,
} from './sampleRecords';
import { seedSignedInMember } from './seedSignedInMember';

async function writeReleaseFixture(version: string | undefined): Promise<void> {
  if (!version) throw new Error('Expected the app version as the first argument');
  const services = await createTestServices();
  await seedSignedInMember(services, {
    profile: { shiftSchedule: { pattern: [1, 0, 0], anchorDate: '2027-01-14', dayStartHour: 7, flippedDates: [] } },
    programs: [createSampleProgram()],
    sessions: [createSampleSession({ id: 'syncedSession', programDate: '2027-01-13' })],
    painReports: [createSamplePainReport({ id: 'syncedPainReport', programDate: '2027-01-04' })],
    pendingSessions: [createSampleSession({ id: 'pendingSession' })],
    pendingAssessments: [createSampleAssessment({ id: 'pendingAssessment' })],
  });

  const { databaseFile, journalFiles } = services;
  const releaseDirectory = join(__dirname, 'releases', version);
  mkdirSync(join(releaseDirectory, 'journal'), { recursive: true });
  writeFileSync(join(releaseDirectory, 'database.sqlite'), databaseFile.readBytes() ?? '');
  for (const fileName of journalFiles.listFileNames()) {
    writeFileSync(join(releaseDirectory, 'journal', fileName), journalFiles.readFile(fileName));
  }
}

void writeReleaseFixture(process.argv[2]);
