import type { DayStatus } from './programDays';

/**
 * Returns the number of adherent days since the last missed day of `days` (oldest first).
 * `initialStreak` is the streak on the day before `days` begins, so a caller can continue from a stored value.
 */
export function calculateStreak(days: readonly { status: DayStatus }[], initialStreak = 0): number {
  let streak = initialStreak;
  for (const { status } of days) {
    if (status === 'adherent') streak += 1;
    if (status === 'missed') streak = 0;
  }
  return streak;
}
