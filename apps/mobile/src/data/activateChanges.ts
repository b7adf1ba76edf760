import { getScheduleOn, planProgramActivation, type IsoDate } from '@fitness/programs';
import { dequal } from 'dequal';
import type { MemberStorage } from '../database/LocalStore';
import { getHistory } from '../database/repositories/history';
import { enqueueActivations } from '../database/repositories/profileChanges';
import { getUser } from '../database/repositories/users';

/** Starts using the newest eligible program version and the profile's shift schedule, if either is not in use. */
export function activateChanges({ userId, store }: MemberStorage, today: IsoDate): void {
  const history = store.read((database) => getHistory(database, userId, { startDate: today, endDate: today }));
  const schedule = store.read((database) => getUser(database, userId)).profile.shiftSchedule;
  const programActivation = planProgramActivation(history, today);
  const isScheduleCurrent = dequal(schedule, getScheduleOn(history, today));
  if (!programActivation && isScheduleCurrent) return;

  store.writeMember(userId, (transaction) =>
    enqueueActivations(transaction, userId, {
      programActivations: programActivation ? [programActivation] : [],
      scheduleActivations: isScheduleCurrent ? [] : [{ effectiveDate: today, schedule }],
    }),
  );
}
