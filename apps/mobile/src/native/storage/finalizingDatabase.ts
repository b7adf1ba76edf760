import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';
import type { Database } from '../../services/storage';

type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/**
 * Drizzle's driver prepares a statement for every query and finalizes none, and expo-sqlite frees a statement only
 * when asked to. Each would stay in memory, and one with unread rows would keep its lock. So the driver receives a
 * client that reads every row and finalizes the statement at once.
 */
export function createFinalizingDatabase(connection: SQLiteDatabase): Database {
  function executeQuery(source: string, execute: (statement: SQLiteStatement) => QueryResult): QueryResult {
    const statement = connection.prepareSync(source);
    try {
      const result = execute(statement);
      const { changes, lastInsertRowId } = result;
      const rows = result.getAllSync();
      return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] };
    } finally {
      statement.finalizeSync();
    }
  }

  const client = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        executeQuery(source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        executeQuery(source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
  return drizzle(client as SQLiteDatabase);
}
