import type { AssessmentResult } from '@fitness/api-contract/staff';
import { inArray } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import type { Queryable } from '../../database/database';
import { assessments } from '../../database/schema';

type AssessmentRow = typeof assessments.$inferSelect;

function convertAssessmentRow(row: AssessmentRow, earlierRows: AssessmentRow[]): AssessmentResult {
  const earlierMetrics = earlierRows.filter(({ typeId }) => typeId === row.typeId).flatMap(({ metrics }) => metrics);
  return {
    id: row.id,
    taskId: row.taskId,
    typeId: row.typeId,
    createdAt: row.createdAt.toISOString(),
    isReviewed: row.reviewedAt !== null,
    metrics: row.metrics.map((metric) => {
      const baseline = earlierMetrics.find(({ rangeId, side }) => rangeId === metric.rangeId && side === metric.side);
      return { ...metric, baselineDegrees: baseline?.degrees ?? null };
    }),
  };
}

/** Returns each member's results, newest first, by member id. */
export async function listAssessmentResults(
  database: Queryable,
  memberIds: string[],
): Promise<Record<string, AssessmentResult[]>> {
  const allRows = await database
    .select()
    .from(assessments)
    .where(inArray(assessments.memberId, memberIds))
    .orderBy(assessments.createdAt, assessments.revision);
  const rowsByMember = groupBy(allRows, (row) => row.memberId);
  return mapValues(rowsByMember, (rows) =>
    rows.map((row, index) => convertAssessmentRow(row, rows.slice(0, index))).reverse(),
  );
}
