import { formatCount, formatDaysOfWeek, type ProgramItem, type ShiftFilter } from '@fitness/programs';

const SHIFT_LABELS: Record<ShiftFilter, string> = { onShift: 'on shift', offShift: 'off shift' };

/** Returns the form that fits a tile: "2 × 8", "1 × 4 right" or, for holds, "2 × 30 s each". */
export function formatShortPrescription({ sets, reps, holdSeconds, side }: ProgramItem): string {
  const volume = holdSeconds === null ? `${sets} × ${reps}` : `${sets * reps} × ${holdSeconds} s`;
  return side === null ? volume : `${volume} ${side}`;
}

/** Returns "2 × 8" or "1 × 6 each side". */
export function formatPrescription(item: ProgramItem): string {
  return item.side === null ? formatShortPrescription(item) : `${formatShortPrescription(item)} side`;
}

/** Returns "2 sets of 8 reps" or "1 hold of 30 seconds, each side". */
export function formatLongPrescription({ sets, reps, holdSeconds, side }: ProgramItem, stageCount: number): string {
  const repsText = stageCount > 1 ? `${reps} per stage` : formatCount(reps, 'rep');
  const volume =
    holdSeconds === null
      ? `${formatCount(sets, 'set')} of ${repsText}`
      : `${formatCount(sets * reps, 'hold')} of ${formatCount(holdSeconds, 'second')}`;
  return side === null ? volume : `${volume}, ${side} side`;
}

/** Returns the days on which `item` is due, such as "Every day on shift" or "Mon, Wed, Fri". */
export function formatDueDays({ daysOfWeek, shiftFilter }: ProgramItem): string {
  const days = formatDaysOfWeek(daysOfWeek);
  return shiftFilter === null ? days : `${days} ${SHIFT_LABELS[shiftFilter]}`;
}
