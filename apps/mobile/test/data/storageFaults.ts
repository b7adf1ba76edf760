import { sql } from 'drizzle-orm';
import type { Services } from '../../src/services/Services';
import type { FakeServices } from '../fakes/fakeServices';

export function destroyDatabase({ databaseFile }: FakeServices): void {
  databaseFile.writeBytes(new Uint8Array(8192).fill(0x5a));
}

/** Overwrites text inside the database file and leaves the file's structure intact. */
export function replaceDatabaseText({ databaseFile }: FakeServices, text: string, replacement: string): void {
  const content = Buffer.from(databaseFile.readBytes() ?? []).toString('latin1');
  if (!content.includes(text)) throw new Error(`The database file does not contain ${text}`);
  databaseFile.writeBytes(Buffer.from(content.replaceAll(text, replacement), 'latin1'));
}

/** Truncates each journal file whose name contains `namePart`. */
export function damageJournalFiles({ journalFiles }: Services, namePart: string): void {
  for (const fileName of journalFiles.listFileNames().filter((name) => name.includes(namePart))) {
    journalFiles.writeFile(fileName, journalFiles.readFile(fileName).slice(0, -1));
  }
}

/** Makes every insert into `tableName` fail, until the returned function is called. */
export function failInserts({ databaseFile }: Services, tableName: string): () => void {
  const database = databaseFile.openDatabase();
  const failure = "select raise(abort, 'database or disk is full')";
  database.run(sql.raw(`create temporary trigger disk_full before insert on ${tableName} begin ${failure}; end`));
  return () => database.run(sql`drop trigger disk_full`);
}

export function throwDiskFullError(): never {
  throw new Error('database or disk is full');
}
