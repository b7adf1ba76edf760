import type { ReminderTimes } from '@fitness/programs';

/** A member's settings that stay on this phone. */
export interface LocalPreferences {
  areRemindersEnabled: boolean;
  reminderTimes: ReminderTimes;
  lastSeenProgramVersion: number | null;
}

export const DEFAULT_LOCAL_PREFERENCES: LocalPreferences = {
  areRemindersEnabled: false,
  reminderTimes: { onShift: { hour: 10, minute: 0 }, offShift: { hour: 17, minute: 0 } },
  lastSeenProgramVersion: null,
};
