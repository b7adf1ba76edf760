// The part of expo-sqlite that the app uses, on a build of SQLite that reads and writes real files.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sqlite, { type BindValues, type Database } from 'node-sqlite3-wasm';

const connections: Database[] = [];

export function openDatabaseSync(fileName: string, _options: object, directory: string) {
  mkdirSync(directory, { recursive: true });
  const connection = new sqlite.Database(join(directory, fileName));
  connections.push(connection);
  return {
    closeSync: () => connection.close(),
    prepareSync: (source: string) => ({
      executeSync: (parameters: BindValues) => ({ getAllSync: () => connection.all(source, parameters) }),
      executeForRawResultSync: (parameters: BindValues) => ({
        getAllSync: () => connection.all(source, parameters).map((row) => Object.values(row)),
      }),
      finalizeSync() {},
    }),
  };
}

/** Does what the end of the app's process would. */
export function closeAllConnections(): void {
  for (const connection of connections.splice(0)) if (connection.isOpen) connection.close();
}
