import { DEFAULT_PAGE_SIZE, type PageNumberQuery } from '@fitness/api-contract/staff';
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** Keeps a multi-row statement below PostgreSQL's limit of 65,535 parameters. */
export const ROWS_PER_STATEMENT = 1000;

export function getPageBounds({ page = 1, pageSize = DEFAULT_PAGE_SIZE }: PageNumberQuery): {
  limit: number;
  offset: number;
} {
  return { limit: pageSize, offset: (page - 1) * pageSize };
}

/** Returns the `set` clause with which a multi-row upsert takes `columnKeys` from each proposed row. */
export function createUpsertSet(columnKeys: string[]): Record<string, SQL> {
  return Object.fromEntries(columnKeys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]));
}
