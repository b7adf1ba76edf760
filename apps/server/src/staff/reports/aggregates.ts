import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

export function countWhere(condition: SQLWrapper): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** Adherent days among adherent and missed days, or null when there are none. */
export function aggregateAdherence(table: { adherentDayCount: Column; missedDayCount: Column }): SQL<number | null> {
  const { adherentDayCount, missedDayCount } = table;
  return sql`sum(${adherentDayCount})::float8 / nullif(sum(${adherentDayCount} + ${missedDayCount}), 0)`;
}
