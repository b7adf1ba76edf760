import { SIDES, type AssessmentType, type RangeId, type Side } from '@fitness/exercises';
import type { AssessmentRecord } from './loadAssessments';

export const SIDE_LABELS: Record<Side, string> = { left: 'Left', right: 'Right' };

export function listMeasuredSides(type: AssessmentType): readonly (Side | null)[] {
  return type.isPerSide ? SIDES : [null];
}

/** Returns whole degrees, so that differences between the displayed values are exact. */
export function findDegrees({ metrics }: AssessmentRecord, rangeId: RangeId, side: Side | null): number | null {
  const metric = metrics.find((candidate) => candidate.rangeId === rangeId && candidate.side === side);
  return metric ? Math.round(metric.degrees) : null;
}

export function formatDegrees(degrees: number | null): string {
  return degrees === null ? '–' : `${degrees}°`;
}

/** Returns "104°" or "L 34° · R 38°". */
export function summarizeRange(record: AssessmentRecord, rangeId: RangeId): string {
  const sideSummaries = listMeasuredSides(record.type).map((side) => {
    const degreesText = formatDegrees(findDegrees(record, rangeId, side));
    return side ? `${SIDE_LABELS[side].charAt(0)}\u00A0${degreesText}` : degreesText;
  });
  return sideSummaries.join(' · ');
}
