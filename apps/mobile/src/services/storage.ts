import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseFile {
  /** Creates the file if it is absent. With a corrupt file, this call or any later query throws. */
  openDatabase(): Database;
  /** Closes the open connection, then deletes the file with its `-wal` and `-shm` files. */
  deleteDatabase(): void;
}

/** Text files in one private directory outside SQLite. */
export interface FileStore {
  listFileNames(): string[];
  readFile(fileName: string): string;
  /** Replaces the file atomically: after a crash it has either its old or its new content. */
  writeFile(fileName: string, content: string): void;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): void;
}

export interface Credentials {
  userId: string;
  token: string;
  refreshToken: string;
}

export interface TokenStore {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}
