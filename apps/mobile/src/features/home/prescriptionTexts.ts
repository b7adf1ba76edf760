import { DAYS_PER_WEEK, type ItemSide, type ProgramItem, type ShiftFilter } from '@fitness/programs';

const SIDE_LABELS: Record<ItemSide, string> = { left: 'left side', right: 'right side', each: 'each side' };
const SHIFT_LABELS: Record<ShiftFilter, string> = { onShift: 'on shift', offShift: 'off shift' };
const WEEKDAY_LABELS_FROM_MONDAY = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Returns "2 × 8" for reps, or "2 × 30 s" for holds. */
export function formatVolume({ sets, reps, holdSeconds }: ProgramItem): string {
  return holdSeconds === null ? `${sets} × ${reps}` : `${sets * reps} × ${holdSeconds} s`;
}

/** Returns the volume and the side, such as "1 × 6 each side". */
export function formatPrescription(item: ProgramItem): string {
  return item.side === null ? formatVolume(item) : `${formatVolume(item)} ${SIDE_LABELS[item.side]}`;
}

/** Returns the days on which `item` is due, such as "Every day on shift" or "Mon, Wed, Fri". */
export function formatDueDays({ daysOfWeek, shiftFilter }: ProgramItem): string {
  const labels = WEEKDAY_LABELS_FROM_MONDAY.filter((_, index) => daysOfWeek.includes((index + 1) % DAYS_PER_WEEK));
  const days = labels.length === DAYS_PER_WEEK ? 'Every day' : labels.join(', ');
  return shiftFilter === null ? days : `${days} ${SHIFT_LABELS[shiftFilter]}`;
}
