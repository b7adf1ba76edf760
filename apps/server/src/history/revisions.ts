import { MAX_PAGE_SIZE, type PagePosition, type PageQuery } from '@fitness/api-contract';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database, Queryable } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { members } from '../database/schema';

type HistoryTable = PgTable & { memberId: PgColumn; revision: PgColumn };

/** The changes to one member's history with a revision in (afterRevision, lastRevision]. */
export type RevisionRange = {
  memberId: string;
  afterRevision: number;
  lastRevision: number;
};

/**
 * Returns the revision for a change to the member's history. The member's row stays locked until `transaction` ends,
 * so revisions commit in order and a reader that has seen one revision cannot later miss a lower one.
 */
export async function incrementRevision(transaction: Queryable, memberId: string): Promise<number> {
  const rows = await transaction
    .update(members)
    .set({ revision: sql`${members.revision} + 1` })
    .where(eq(members.id, memberId))
    .returning({ revision: members.revision });
  return getOnlyRow(rows).revision;
}

/** For a prepared query that is executed with a `RevisionRange`. */
export function matchRevisionRange(table: HistoryTable): SQL | undefined {
  return and(
    eq(table.memberId, sql.placeholder('memberId')),
    gt(table.revision, sql.placeholder('afterRevision')),
    lte(table.revision, sql.placeholder('lastRevision')),
  );
}

/** Returns one page of the member's rows in `table`, in the order in which they were last written. */
export async function readHistoryPage<Item>(
  database: Database,
  { table, memberId, cursor = 0, limit = MAX_PAGE_SIZE }: PageQuery & { table: HistoryTable; memberId: string },
  listItems: (database: Database, range: RevisionRange) => Promise<Item[]>,
): Promise<PagePosition & { items: Item[] }> {
  const rows = await database
    .select({ revision: sql<number>`${table.revision}` })
    .from(table)
    .where(and(eq(table.memberId, memberId), gt(table.revision, cursor)))
    .orderBy(table.revision)
    .limit(limit + 1);
  const lastRevision = rows.slice(0, limit).at(-1)?.revision ?? cursor;
  const items = await listItems(database, { memberId, afterRevision: cursor, lastRevision });
  return { items, cursor: lastRevision, hasMore: rows.length > limit };
}
