import { planReminders, type Reminder } from '@fitness/programs';
import type { MemberData } from '../../data/MemberData';
import type { Clock } from '../../services/Clock';

export function listReminders(member: MemberData, clock: Clock): Reminder[] {
  const { areRemindersEnabled, reminderTimes } = member.getLocalPreferences();
  if (!areRemindersEnabled) return [];
  const today = member.getToday();
  const history = member.getHistory({ startDate: today, endDate: today });
  return planReminders(history, reminderTimes, clock.getEpochMs(), clock.getTimeZone());
}
