import type { AssessmentRequestStatus, AssessmentResult } from '@fitness/api-contract/staff';
import { RANGE_LABELS } from '@fitness/exercises';
import { CalendarClock, Check } from 'lucide-react';
import type { StatusChipProps } from '../../components/StatusChip';

export type AssessmentMetric = AssessmentResult['metrics'][number];

export const REQUEST_STATUS_CHIPS: Record<AssessmentRequestStatus, StatusChipProps> = {
  open: { label: 'Open' },
  overdue: { label: 'Overdue', tone: 'warning', icon: CalendarClock },
  completed: { label: 'Completed', tone: 'accent', icon: Check },
};

export function formatDegrees(degrees: number): string {
  return `${Math.round(degrees)}°`;
}

/** Subtracts the rounded values, so that the change agrees with the two figures that are shown. */
export function formatDegreesChange(degrees: number, baselineDegrees: number): string {
  const change = Math.round(degrees) - Math.round(baselineDegrees);
  if (change === 0) return '±0°';
  return `${change > 0 ? '+' : '−'}${Math.abs(change)}°`;
}

function formatMetric({ side, degrees, baselineDegrees }: AssessmentMetric): string {
  const change = baselineDegrees !== null && `(${formatDegreesChange(degrees, baselineDegrees)})`;
  return [side, formatDegrees(degrees), change].filter(Boolean).join(' ');
}

/** Returns one line per range, such as "Hip flexion: left 74° (+8°), right 78° (+3°)". */
export function formatAssessmentMetrics(metrics: readonly AssessmentMetric[]): string[] {
  const rangeIds = [...new Set(metrics.map(({ rangeId }) => rangeId))];
  return rangeIds.map((rangeId) => {
    const values = metrics.filter((metric) => metric.rangeId === rangeId).map(formatMetric);
    return `${RANGE_LABELS[rangeId]}: ${values.join(', ')}`;
  });
}
