/** The values of `ProgramItem.daysOfWeek`, in display order. */
export const WEEKDAYS = [
  { value: 1, label: 'Mon' },
  { value: 2, label: 'Tue' },
  { value: 3, label: 'Wed' },
  { value: 4, label: 'Thu' },
  { value: 5, label: 'Fri' },
  { value: 6, label: 'Sat' },
  { value: 0, label: 'Sun' },
];

/** Returns "Every day" or "Mon, Wed, Fri". */
export function formatDaysOfWeek(daysOfWeek: readonly number[]): string {
  const labels = WEEKDAYS.filter(({ value }) => daysOfWeek.includes(value)).map(({ label }) => label);
  if (labels.length === 0) return 'No days';
  return labels.length === WEEKDAYS.length ? 'Every day' : labels.join(', ');
}
