import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as Connection, SqlJsStatic } from 'sql.js';
import type { DatabaseFile } from '../../src/services/storage';

export interface MemoryDatabaseFile extends DatabaseFile {
  /** Returns null when the file does not exist. sql.js reopens the connection, which resets its pragmas. */
  readBytes(): Uint8Array | null;
  /** Replaces the file that the next `openDatabase` reads. */
  writeBytes(bytes: Uint8Array): void;
}

/** Real SQLite, compiled to WebAssembly, on a file in memory. */
export function createMemoryDatabaseFile(sqlJs: SqlJsStatic): MemoryDatabaseFile {
  let connection: Connection | null = null;
  let storedBytes: Uint8Array | null = null;

  return {
    openDatabase() {
      connection ??= new sqlJs.Database(storedBytes);
      return drizzle(connection);
    },
    deleteDatabase() {
      connection?.close();
      connection = null;
      storedBytes = null;
    },
    readBytes: () => connection?.export() ?? storedBytes,
    writeBytes(bytes) {
      connection = null;
      storedBytes = bytes;
    },
  };
}
