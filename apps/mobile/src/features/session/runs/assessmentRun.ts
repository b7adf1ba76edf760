import { getAssessmentType, isAssessmentTypeId } from '@fitness/exercises';
import { calculateAssessmentMetrics, listAssessmentSets } from '@fitness/programs';
import { createRecordId } from '../../../data/createRecordId';
import type { MemberData, SaveResult } from '../../../data/MemberData';
import type { Clock } from '../../../services/Clock';
import { createSessionStore } from '../store/sessionStore';
import type { SessionRun } from './SessionRun';

interface AssessmentRun extends SessionRun {
  assessmentId: string;
}

/** Returns null unless `taskId` is an open task of a type that this app version has. */
export function createAssessmentRun(member: MemberData, clock: Clock, taskId: string): AssessmentRun | null {
  const typeId = member.listOpenTasks().find(({ id }) => id === taskId)?.typeId;
  if (typeId === undefined || !isAssessmentTypeId(typeId)) return null;

  const store = createSessionStore(listAssessmentSets(getAssessmentType(typeId)), clock);
  const assessmentId = createRecordId('assessment');
  const saveRecord = (): SaveResult => {
    const state = store.getState();
    const metrics = calculateAssessmentMetrics(state);
    // An incomplete run has no record, and its task stays open.
    if (!metrics) return { kind: 'saved' };
    const createdAt = new Date(state.now.epochMs).toISOString();
    return member.saveAssessment({ id: assessmentId, taskId, typeId, createdAt, metrics });
  };
  return { store, programDate: null, sessionId: null, assessmentId, saveRecord };
}
