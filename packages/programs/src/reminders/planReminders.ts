import { assumePendingActivations, getMemberDate, getScheduleOn, listProgramDays } from '../adherence';
import { addDays, getEpochMsInProgramDay, type IsoDate, type TimeOfDay } from '../calendar';
import type { TrainingHistory } from '../model';

// One reminder a day stays below the platforms' limits on pending notifications (50 on Android, 64 on iOS).
const PLANNED_DAY_COUNT = 28;

/** A null time means no reminder on that kind of day. Without a shift schedule every day is off shift. */
export interface ReminderTimes {
  onShift: TimeOfDay | null;
  offShift: TimeOfDay | null;
}

export interface Reminder {
  date: IsoDate;
  epochMs: number;
}

/** Returns one reminder for each coming day that is due, unfinished and not excused, earliest first. */
export function planReminders(
  history: TrainingHistory,
  times: ReminderTimes,
  nowEpochMs: number,
  timeZone: string,
): Reminder[] {
  const today = getMemberDate(history, nowEpochMs, timeZone);
  const range = { startDate: today, endDate: addDays(today, PLANNED_DAY_COUNT - 1) };
  const days = listProgramDays(assumePendingActivations(history, addDays(today, 1)), range, today);

  return days.flatMap(({ date, status, isOnShift }) => {
    const time = isOnShift ? times.onShift : times.offShift;
    if (status !== 'open' || !time) return [];
    const dayStartHour = getScheduleOn(history, date)?.dayStartHour ?? 0;
    const epochMs = getEpochMsInProgramDay(date, time, { timeZone, dayStartHour });
    return epochMs > nowEpochMs ? [{ date, epochMs }] : [];
  });
}
