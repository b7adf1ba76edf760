import {
  getScheduleOn,
  planProgramActivation,
  type IsoDate,
  type ScheduleActivation,
  type ShiftSchedule,
  type TrainingHistory,
} from '@fitness/programs';
import { dequal } from 'dequal';
import type { MemberStorage } from '../database/LocalStore';
import { getHistory } from '../database/repositories/history';
import { enqueueActivations } from '../database/repositories/profileChanges';
import { getUser } from '../database/repositories/users';

function planScheduleActivations(
  history: TrainingHistory,
  schedule: ShiftSchedule | null,
  today: IsoDate,
): ScheduleActivation[] {
  // An activation that was written while the clock was ahead would bring its schedule back, unless it is replaced.
  const lastDate = history.scheduleActivations.at(-1)?.effectiveDate ?? today;
  const effectiveDates = lastDate > today ? [today, lastDate] : [today];
  return effectiveDates
    .filter((effectiveDate) => !dequal(schedule, getScheduleOn(history, effectiveDate)))
    .map((effectiveDate) => ({ effectiveDate, schedule }));
}

/** Starts using the newest eligible program version and the profile's shift schedule, if either is not in use. */
export function activateChanges({ userId, store }: MemberStorage, today: IsoDate): void {
  const { signUpDate, shiftSchedule } = store.read((database) => getUser(database, userId)).profile;
  // Such a date comes from a clock that was reset. An activation on it would rescore past days.
  if (today < signUpDate) return;

  const history = store.read((database) => getHistory(database, userId, { startDate: today, endDate: today }));
  const programActivation = planProgramActivation(history, today);
  const scheduleActivations = planScheduleActivations(history, shiftSchedule, today);
  if (!programActivation && scheduleActivations.length === 0) return;

  store.writeMember(userId, (transaction) =>
    enqueueActivations(transaction, userId, {
      programActivations: programActivation ? [programActivation] : [],
      scheduleActivations,
    }),
  );
}
