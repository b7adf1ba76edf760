import type { Screening } from '@fitness/api-contract/staff';
import { FOCUS_AREA_LABELS } from '@fitness/exercises';

export type Finding = Screening['findings'][number];

export function formatFinding({ focusArea, side }: Finding): string {
  return `${FOCUS_AREA_LABELS[focusArea]}, ${side === 'both' ? 'both sides' : side}`;
}
