import type { PoseFrame } from '@fitness/pose-estimation';
import { CUE_INTERVAL_MS, releaseCue } from './cueQueue';
import { applyFrame } from './frames';
import { getSuggestedOrientation } from './orientation';
import { pauseSession, resumeSession, returnToForeground } from './pauses';
import { interruptTracking, type PauseCause, type SessionState, type SessionTime } from './sessionState';
import { advanceTime, getSessionSecondsLeft } from './timers';
import { endSession, finishRest, skipEntry, startSet } from './transitions';

export type SessionEvent =
  | { type: 'tick' }
  | { type: 'frame'; frame: PoseFrame }
  /** "I'm ready", "Skip rest", or dismissing the prompt to turn the phone. */
  | { type: 'continue' }
  | { type: 'skipExercise' }
  | { type: 'pause'; cause: Exclude<PauseCause, 'absence'> }
  | { type: 'resume' }
  | { type: 'foreground' }
  | { type: 'toggleMute' }
  | { type: 'switchCamera' }
  | { type: 'rotate'; isLandscape: boolean }
  | { type: 'stop'; cause: 'member' | 'call' | 'pain' };

function continueSession(state: SessionState): SessionState {
  switch (state.phase) {
    case 'setup':
      return startSet({ ...state, startedAtEpochMs: state.now.epochMs });
    case 'rest':
      return finishRest(state);
    case 'turnPhone':
      return startSet(state);
    case 'tracking':
    case 'setComplete':
      return state;
  }
}

function applyRotation(state: SessionState, isLandscape: boolean): SessionState {
  if (isLandscape === state.isLandscape) return state;
  const rotatedState = interruptTracking({ ...state, isLandscape });
  const hasFollowedPrompt = state.phase === 'turnPhone' && getSuggestedOrientation(rotatedState) === null;
  return hasFollowedPrompt ? startSet(rotatedState) : rotatedState;
}

function applyEvent(state: SessionState, event: SessionEvent): SessionState {
  switch (event.type) {
    case 'tick':
      return state;
    case 'frame':
      return applyFrame(state, event.frame);
    case 'continue':
      return continueSession(state);
    case 'skipExercise':
      return skipEntry(resumeSession(state));
    case 'pause':
      return pauseSession(state, event.cause);
    case 'resume':
      return resumeSession(state);
    case 'foreground':
      return returnToForeground(state);
    case 'toggleMute':
      return { ...state, isMuted: !state.isMuted };
    case 'switchCamera':
      return interruptTracking(state);
    case 'rotate':
      return applyRotation(state, event.isLandscape);
    case 'stop':
      return endSession(state, event.cause);
  }
}

/** The last cue interval before the cap stays free, so that the throttle cannot drop the cue of the time limit. */
function releaseDueCue(state: SessionState): SessionState {
  if (!state.ending && getSessionSecondsLeft(state) * 1000 <= CUE_INTERVAL_MS) return state;
  return { ...state, cues: releaseCue(state.cues, state.now.monotonicMs) };
}

/** Returns the state after `event`, which happened at `now`. */
export function reduceSession(state: SessionState, event: SessionEvent, now: SessionTime): SessionState {
  if (state.ending) return state;
  const currentState = advanceTime(state, now);
  // A pain stop is recorded even when a timer ends the session at the same moment.
  const isEventIgnored = currentState.ending !== null && event.type !== 'stop';
  return releaseDueCue(isEventIgnored ? currentState : applyEvent(currentState, event));
}
