import { updateTracker, type Rep } from '@fitness/exercises';
import type { PoseFrame } from '@fitness/pose-estimation';
import { isCameraNeeded, resumeSession } from './pauses';
import { isSetComplete, isStageComplete } from './sessionSets';
import { addCue, setTracker, type SessionState } from './sessionState';
import { getRepCue, getStatusCue } from './trackingCues';

function recordRep(state: SessionState, rep: Rep): SessionState {
  const isOverPrescription = rep.isVerified && isStageComplete(state.currentSet, rep.stageIndex);
  const currentSet = isOverPrescription
    ? state.currentSet
    : { ...state.currentSet, reps: [...state.currentSet.reps, rep] };
  const nextState: SessionState = {
    ...state,
    currentSet,
    phase: isSetComplete(currentSet) ? 'setComplete' : 'tracking',
    phaseElapsedMs: 0,
    rejection: rep.isVerified ? null : { rep, rejectedAtMs: state.now.monotonicMs },
  };
  return state.phase === 'tracking' ? addCue(nextState, getRepCue(currentSet, rep)) : nextState;
}

export function applyFrame(state: SessionState, frame: PoseFrame): SessionState {
  if (!isCameraNeeded(state)) return state;
  const { tracker, rep } = updateTracker(state.tracker, frame);
  const trackedState = setTracker(rep ? recordRep(state, rep) : state, tracker, frame);

  const hasPassedCheck = state.status.hint !== null && trackedState.status.hint === null;
  const nextState = hasPassedCheck ? resumeSession({ ...trackedState, absentMs: 0 }) : trackedState;
  if (rep || nextState.pause || nextState.phase !== 'tracking') return nextState;
  return addCue(nextState, getStatusCue(nextState, state.status));
}
