import { createSessionPlan, createSessionRecord, listPlanSets, type IsoDate, type Session } from '@fitness/programs';
import { createRecordId } from '../../../data/createRecordId';
import type { MemberData } from '../../../data/MemberData';
import type { Clock } from '../../../services/Clock';
import { createSessionStore } from '../store/sessionStore';
import { loadProgramDay } from './loadProgramDay';
import type { SessionRun } from './SessionRun';

export interface ProgramRun extends SessionRun {
  programDate: IsoDate;
  sessionId: string;
}

/** Returns a session of what is left of today, or null when nothing is. */
export function createProgramRun(member: MemberData, clock: Clock): ProgramRun | null {
  const { date: programDate, program, entries } = loadProgramDay(member, member.getToday());
  const sets = listPlanSets(createSessionPlan(entries));
  if (!program || sets.length === 0) return null;

  const store = createSessionStore(sets, clock);
  const sessionId = createRecordId('session');
  const createRecord = (): Session =>
    createSessionRecord(store.getState(), { id: sessionId, programVersion: program.version, programDate });
  return {
    store,
    programDate,
    sessionId,
    saveCheckpoint: () => member.saveCheckpoint(createRecord()),
    saveRecord: () => member.saveSession(createRecord()),
  };
}
