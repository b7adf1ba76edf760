import { sql } from 'drizzle-orm';
import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import initSqlJs from 'sql.js';
import { expect, it } from 'vitest';
import { createFinalizingDatabase } from './finalizingDatabase';

const sqlJs = await initSqlJs();
const records = sqliteTable('records', { id: integer().primaryKey() });

/** Presents real SQLite through expo-sqlite's statement API. */
function openTestDatabase() {
  const connection = new sqlJs.Database().run('create table records (id integer primary key)');
  const openStatements = new Set();

  function prepareSync(source) {
    const statement = connection.prepare(source);
    openStatements.add(statement);
    const createExecutor = (rowMethod) => (parameters) => {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement[rowMethod]());
      return { changes: connection.getRowsModified(), getAllSync: () => rows };
    };
    return {
      executeSync: createExecutor('getAsObject'),
      executeForRawResultSync: createExecutor('get'),
      finalizeSync: () => openStatements.delete(statement),
    };
  }

  return { database: createFinalizingDatabase({ prepareSync }), openStatements };
}

it.each([
  { name: 'select().all', runQuery: (database) => database.select().from(records).all(), expected: [{ id: 7 }] },
  { name: 'select().get', runQuery: (database) => database.select().from(records).get(), expected: { id: 7 } },
  { name: 'all', runQuery: (database) => database.all(sql`select id from records`), expected: [{ id: 7 }] },
  { name: 'get', runQuery: (database) => database.get(sql`select id from records`), expected: { id: 7 } },
  { name: 'values', runQuery: (database) => database.values(sql`select id from records`), expected: [[7]] },
])("serves Drizzle's $name", ({ runQuery, expected }) => {
  const { database } = openTestDatabase();
  database.insert(records).values({ id: 7 }).run();

  expect(runQuery(database)).toEqual(expected);
});

it('finalizes every statement of a transaction', () => {
  const { database, openStatements } = openTestDatabase();

  database.transaction((transaction) => transaction.insert(records).values({ id: 7 }).run());

  expect(openStatements.size).toBe(0);
});

it('finalizes a statement that fails', () => {
  const { database, openStatements } = openTestDatabase();

  expect(() => database.run(sql`insert into records values (7), (7)`)).toThrow();

  expect(openStatements.size).toBe(0);
});
