import { getProgramDay, type IsoDate, type ProgramDay } from '@fitness/programs';
import type { MemberData } from '../../../data/MemberData';

export function loadProgramDay(member: MemberData, date: IsoDate): ProgramDay {
  return getProgramDay(member.getHistory({ startDate: date, endDate: date }), date, member.getToday());
}
