import { formatDate, formatTime, type ReminderTimes } from '@fitness/programs';
import { useCallback, useState } from 'react';
import { useLocalPreferences, useMemberData, useMemberQuery, useProfile } from '../../data/hooks';
import type { MemberData } from '../../data/MemberData';
import type { LocalPreferences } from '../../database/localPreferences';
import type { Clock } from '../../services/Clock';
import { useServices } from '../../services/ServicesContext';
import { usePermission } from '../../services/usePermission';
import { getCalendarDate } from '../history/getCalendarDate';
import { listReminders } from './listReminders';

interface ReminderSettings {
  isEnabled: boolean;
  isPermissionDenied: boolean;
  hasSaveFailed: boolean;
  hasShiftSchedule: boolean;
  times: ReminderTimes;
  /** For example "Fri, Jan 15 at 17:00". */
  nextReminderText: string | null;
  setEnabled: (isEnabled: boolean) => Promise<void>;
  setTimes: (changes: Partial<ReminderTimes>) => void;
}

function describeNextReminder(member: MemberData, clock: Clock): string | null {
  const [reminder] = listReminders(member, clock);
  if (!reminder) return null;
  const timeZone = clock.getTimeZone();
  const instant = new Date(reminder.epochMs).toISOString();
  return `${formatDate(getCalendarDate(instant, timeZone), 'weekdayMonthDay')} at ${formatTime(instant, timeZone)}`;
}

export function useReminderSettings(): ReminderSettings {
  const { clock, notifications } = useServices();
  const member = useMemberData();
  const { shiftSchedule } = useProfile();
  const { areRemindersEnabled, reminderTimes } = useLocalPreferences();
  const nextReminderText = useMemberQuery(
    useCallback((memberData: MemberData) => describeNextReminder(memberData, clock), [clock]),
  );
  const { status, requestPermission } = usePermission(notifications.permission);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function savePreferences(changes: Partial<LocalPreferences>): void {
    setHasSaveFailed(member.updateLocalPreferences(changes).kind === 'failed');
  }

  return {
    // After a restore from a backup the permission is undetermined again, and only the switch prompts for it.
    isEnabled: areRemindersEnabled && status !== 'undetermined',
    isPermissionDenied: status === 'denied',
    hasSaveFailed,
    hasShiftSchedule: shiftSchedule !== null,
    times: reminderTimes,
    nextReminderText,
    async setEnabled(isEnabled) {
      if (isEnabled) await requestPermission();
      savePreferences({ areRemindersEnabled: isEnabled });
    },
    setTimes: (changes) => savePreferences({ reminderTimes: { ...reminderTimes, ...changes } }),
  };
}
