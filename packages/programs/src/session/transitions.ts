import type { EndReason } from '../model';
import { getSuggestedOrientation } from './orientation';
import {
  addCue,
  createSetTracker,
  interruptTracking,
  isEverySetComplete,
  setTracker,
  type SessionEnding,
  type SessionState,
} from './sessionState';
import { describeSet, TURN_PHONE_TEXTS } from './sessionTexts';

const ENDINGS = {
  member: { endReason: 'userStopped', stopDetail: null },
  call: { endReason: 'userStopped', stopDetail: 'call' },
  interruption: { endReason: 'userStopped', stopDetail: 'interrupted' },
  pain: { endReason: 'pain', stopDetail: null },
  timeLimit: { endReason: 'timeLimit', stopDetail: null },
} satisfies Record<string, SessionEnding>;

const ENDING_CUE_TEXTS: Partial<Record<EndReason, string>> = {
  completed: 'All done.',
  timeLimit: 'Time limit reached.',
};

type EndCause = keyof typeof ENDINGS;

/** A session with every set complete ends as completed, unless the member reports pain or a call. */
export function getEnding(state: SessionState, cause: EndCause): SessionEnding {
  const isCompleted = cause !== 'pain' && cause !== 'call' && isEverySetComplete(state);
  return isCompleted ? { endReason: 'completed', stopDetail: null } : ENDINGS[cause];
}

export function endSession(state: SessionState, cause: EndCause): SessionState {
  const ending = getEnding(state, cause);
  const text = ENDING_CUE_TEXTS[ending.endReason];
  const endedState = { ...state, ending, cues: { ...state.cues, pending: null } };
  return text ? addCue(endedState, { kind: 'transition', text }) : endedState;
}

export function startSet(state: SessionState): SessionState {
  const { phase, currentSet, isLandscape } = state;
  const lastStartedMovement = currentSet.movement;
  const trackingState = interruptTracking({ ...state, phase: 'tracking', phaseElapsedMs: 0, lastStartedMovement });
  // With the system's rotation lock on, a phone on its side stays in portrait and its frames are sideways.
  const isStillPortrait = phase === 'turnPhone' && currentSet.movement.landscapeOk && !isLandscape;
  const text = isStillPortrait ? `Keep your phone upright. ${describeSet(currentSet)}` : describeSet(currentSet);
  return addCue(trackingState, { kind: 'transition', text });
}

export function finishRest(state: SessionState): SessionState {
  const orientation = getSuggestedOrientation(state);
  if (!orientation) return startSet(state);
  const text = TURN_PHONE_TEXTS[orientation];
  return addCue({ ...state, phase: 'turnPhone', phaseElapsedMs: 0 }, { kind: 'transition', text });
}

/** Starts the rest before the next set, passing over `skippedSetCount` sets. Without a next set, the session ends. */
export function startRest(state: SessionState, skippedSetCount = 0): SessionState {
  const [currentSet, ...nextSets] = state.nextSets.slice(skippedSetCount);
  if (!currentSet) return endSession(state, 'member');
  const previousSets = [...state.previousSets, state.currentSet, ...state.nextSets.slice(0, skippedSetCount)];
  const restState = setTracker(
    { ...state, phase: 'rest', previousSets, currentSet, nextSets, rejection: null },
    createSetTracker(currentSet),
  );
  const instructions = currentSet.movement === state.lastStartedMovement ? '' : ` ${currentSet.movement.instructions}`;
  return addCue(restState, { kind: 'transition', text: `Rest. Up next: ${describeSet(currentSet)}${instructions}` });
}

/** Skips the remaining sets of the current side of the current exercise. */
export function skipEntry(state: SessionState): SessionState {
  const skippedSets = state.nextSets.filter((set) => set.entryIndex === state.currentSet.entryIndex);
  return startRest({ ...state, phaseElapsedMs: 0 }, skippedSets.length);
}
