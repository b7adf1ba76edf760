import { calculateMedianRanges, type Rep } from '@fitness/exercises';
import type { ExerciseResult, RangeMetric, Session } from '../model';
import { sumCounts } from '../plan';
import { countStageReps, type SessionSet } from './sessionSets';
import { isEverySetComplete, listSets, type SessionState } from './sessionState';
import { getEnding } from './transitions';

export type SessionIdentity = Pick<Session, 'id' | 'programVersion' | 'programDate'>;

function countRejections(reps: readonly Rep[]): Record<string, number> {
  const rejectionCounts: Record<string, number> = {};
  for (const rep of reps) {
    if (!rep.isVerified) rejectionCounts[rep.reason] = (rejectionCounts[rep.reason] ?? 0) + 1;
  }
  return rejectionCounts;
}

function createResult({ movement, item, side, entryIndex }: SessionSet, sets: readonly SessionSet[]): ExerciseResult {
  const entrySets = sets.filter((set) => set.entryIndex === entryIndex);
  const reps = entrySets.flatMap((set) => set.reps);
  const qualities = reps.flatMap((rep) => (rep.isVerified ? [rep.quality] : []));
  return {
    exerciseId: movement.id,
    programItemId: item?.id ?? null,
    side,
    repsPrescribed: sumCounts(entrySets.flatMap((set) => set.prescribedCounts)),
    repsVerified: qualities.length,
    repsRejected: reps.length - qualities.length,
    meanQuality: qualities.length > 0 ? qualities.reduce((sum, quality) => sum + quality) / qualities.length : 0,
    stageCounts: movement.stages.map((_, stageIndex) => countStageReps(reps, stageIndex)),
    rejectionCounts: countRejections(reps),
  };
}

/** Returns the record of `state`. A running session is recorded as if interrupted now, which is its checkpoint. */
export function createSessionRecord(state: SessionState, identity: SessionIdentity): Session {
  const { startedAtEpochMs, activeMs, pause, now } = state;
  const sets = listSets(state);
  // The lower bound keeps `endedAt` after `startedAt` when the wall clock is set back.
  const endedAtEpochMs = Math.max(pause?.pausedAtEpochMs ?? now.epochMs, startedAtEpochMs + activeMs);
  return {
    ...identity,
    ...(state.ending ?? getEnding(state, 'interruption')),
    startedAt: new Date(startedAtEpochMs).toISOString(),
    endedAt: new Date(endedAtEpochMs).toISOString(),
    durationSeconds: Math.round(activeMs / 1000),
    muted: state.isMuted,
    results: sets.filter((set) => set.setIndex === 0).map((firstSet) => createResult(firstSet, sets)),
  };
}

/** Returns the median ranges of an assessment run, or null when the run is incomplete. */
export function calculateAssessmentMetrics(state: SessionState): RangeMetric[] | null {
  if (!isEverySetComplete(state)) return null;
  return listSets(state).flatMap(({ side, reps }) => {
    const measurements = reps.flatMap((rep) => (rep.isVerified ? rep.ranges : []));
    return calculateMedianRanges(measurements).map(({ rangeId, degrees }) => ({ rangeId, side, degrees }));
  });
}

/** Returns the movement that a pain report concerns. Between sets, `currentSet` is one that has not begun. */
export function getPainMovementId({ lastStartedMovement, currentSet }: SessionState): string {
  return (lastStartedMovement ?? currentSet.movement).id;
}
