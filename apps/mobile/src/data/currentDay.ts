import { addDays, getMemberDate, getScheduleOn, type DayBoundary, type IsoDate } from '@fitness/programs';
import { getIsoDateTime } from '../database/getIsoDateTime';
import type { MemberStorage } from '../database/LocalStore';
import { listScheduleActivations } from '../database/repositories/activations';

// The program date trails the UTC date by at most one day for the time zone and one for the shift-change hour.
const MAX_DAYS_BEHIND_UTC = 2;

/** Returns the member's program date, and the boundary at which that day ends. */
export function readCurrentDay({ userId, store, clock }: MemberStorage): { today: IsoDate; dayBoundary: DayBoundary } {
  const earliestDate = addDays(getIsoDateTime(clock).slice(0, 10), -MAX_DAYS_BEHIND_UTC);
  const scheduleActivations = store.read((database) => listScheduleActivations(database, userId, earliestDate));
  const timeZone = clock.getTimeZone();
  const today = getMemberDate({ scheduleActivations }, clock.getEpochMs(), timeZone);
  const dayStartHour = getScheduleOn({ scheduleActivations }, today)?.dayStartHour ?? 0;
  return { today, dayBoundary: { timeZone, dayStartHour } };
}
