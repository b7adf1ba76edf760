import type { Credentials } from '../../apps/mobile/src/services/storage';
import type { FakeServices } from '../../apps/mobile/test/fakes/fakeServices';

const STORAGE_KEY = 'phoneStorage';

interface StorageSnapshot {
  /** One character per byte. */
  database: string | null;
  journal: [fileName: string, content: string][];
  credentials: Credentials | null;
}

/** Copies the fake phone's storage to `localStorage`, so that a page reload acts as a relaunch. */
export async function saveStorage({ databaseFile, journalFiles, tokenStore }: FakeServices): Promise<void> {
  const bytes = databaseFile.readBytes();
  const snapshot: StorageSnapshot = {
    database: bytes && Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''),
    journal: journalFiles.listFileNames().map((fileName) => [fileName, journalFiles.readFile(fileName)]),
    credentials: await tokenStore.loadCredentials(),
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
}

export async function restoreStorage({ databaseFile, journalFiles, tokenStore }: FakeServices): Promise<void> {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json === null) return;

  const { database, journal, credentials } = JSON.parse(json) as StorageSnapshot;
  if (database) databaseFile.writeBytes(Uint8Array.from(database, (character) => character.charCodeAt(0)));
  for (const [fileName, content] of journal) journalFiles.writeFile(fileName, content);
  if (credentials) await tokenStore.saveCredentials(credentials);
}
