import type { AuditEntry, Page, PageNumberQuery } from '@fitness/api-contract/staff';
import { count, desc, eq, max, sql } from 'drizzle-orm';
import { auditEntries } from '../../database/schema';
import { getPageBounds } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';

export async function listAuditEntries(
  { database }: StaffContext,
  memberId: string,
  query: PageNumberQuery,
): Promise<Page<AuditEntry>> {
  const { id, staffName, staffEmail, action, occurredAt } = auditEntries;
  const hourlyGroups = database
    .select({
      staffName,
      staffEmail,
      action,
      lastId: max(id).as('last_id'),
      lastOccurredAt: sql`max(${occurredAt})`.mapWith(occurredAt).as('last_occurred_at'),
      requestCount: count().as('request_count'),
    })
    .from(auditEntries)
    .where(eq(auditEntries.memberId, memberId))
    .groupBy(staffName, staffEmail, action, sql`date_trunc('hour', ${occurredAt})`)
    .as('hourly_groups');
  const { limit, offset } = getPageBounds(query);
  const rows = await database
    .select()
    .from(hourlyGroups)
    .orderBy(desc(hourlyGroups.lastId))
    .limit(limit)
    .offset(offset);
  const [total] = await database.select({ groupCount: count() }).from(hourlyGroups);
  return {
    items: rows.map((row) => ({
      staffName: row.staffName,
      staffEmail: row.staffEmail,
      action: row.action,
      occurredAt: row.lastOccurredAt.toISOString(),
      requestCount: row.requestCount,
    })),
    totalCount: total?.groupCount ?? 0,
  };
}
