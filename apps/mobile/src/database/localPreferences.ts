import type { TimeOfDay } from '@fitness/programs';

/** A member's settings that stay on this phone. */
export interface LocalPreferences {
  areRemindersEnabled: boolean;
  /** Null means no reminder on that kind of day. */
  reminderTimes: { onShift: TimeOfDay | null; offShift: TimeOfDay | null };
  hasSeenCameraPrimer: boolean;
  lastSeenProgramVersion: number | null;
}

export const DEFAULT_LOCAL_PREFERENCES: LocalPreferences = {
  areRemindersEnabled: false,
  reminderTimes: { onShift: { hour: 10, minute: 0 }, offShift: { hour: 17, minute: 0 } },
  hasSeenCameraPrimer: false,
  lastSeenProgramVersion: null,
};
