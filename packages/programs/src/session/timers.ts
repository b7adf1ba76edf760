import { REST_SECONDS, SESSION_CAP_SECONDS } from '../plan';
import { setPauseElapsed, trackAbsence } from './pauses';
import { interruptTracking, type SessionState, type SessionTime } from './sessionState';
import { endSession, finishRest, startRest, startSet } from './transitions';

export const TURN_PHONE_TIMEOUT_SECONDS = 15;

const SESSION_CAP_MS = SESSION_CAP_SECONDS * 1000;
const SET_COMPLETE_IDLE_MS = 5000;
/** Ends the wait for a movement that never returns to the start position, such as sitting down. */
const SET_COMPLETE_TIMEOUT_MS = 10_000;
const REJECTION_DISPLAY_MS = 2000;
const FRAME_TIMEOUT_MS = 3000;

export function getSessionSecondsLeft({ activeMs }: SessionState): number {
  return Math.ceil((SESSION_CAP_MS - activeMs) / 1000);
}

/** Returns the countdown of the `rest` or `turnPhone` phase. */
export function getWaitSecondsLeft({ phase, phaseElapsedMs }: SessionState): number {
  const durationSeconds = phase === 'turnPhone' ? TURN_PHONE_TIMEOUT_SECONDS : REST_SECONDS;
  return Math.ceil(durationSeconds - phaseElapsedMs / 1000);
}

function hasStoppedAttempting({ status, phaseElapsedMs }: SessionState): boolean {
  const isAttempting = status.hint === null && status.phase !== 'start';
  return phaseElapsedMs >= (isAttempting ? SET_COMPLETE_TIMEOUT_MS : SET_COMPLETE_IDLE_MS);
}

function expireRejection(state: SessionState): SessionState {
  const isExpired = state.rejection && state.now.monotonicMs - state.rejection.rejectedAtMs >= REJECTION_DISPLAY_MS;
  return isExpired ? { ...state, rejection: null } : state;
}

/** Treats a camera that has stopped delivering frames as an empty frame, not as its last one. */
function expireFrame(state: SessionState): SessionState {
  const isExpired = state.now.monotonicMs - state.lastFrameAtMs >= FRAME_TIMEOUT_MS;
  return isExpired ? interruptTracking(state) : state;
}

function advancePhase(state: SessionState, elapsedMs: number): SessionState {
  switch (state.phase) {
    case 'setup':
      return state;
    case 'tracking':
      return trackAbsence(expireFrame(state), elapsedMs);
    case 'setComplete':
      // `phaseElapsedMs` carries over, because this wait is part of the rest.
      return hasStoppedAttempting(state) ? startRest(state) : state;
    case 'rest':
      return getWaitSecondsLeft(state) <= 0 ? finishRest(state) : state;
    case 'turnPhone':
      return getWaitSecondsLeft(state) <= 0 ? startSet(state) : state;
  }
}

/** Runs every timer up to `now`. */
export function advanceTime(state: SessionState, now: SessionTime): SessionState {
  const elapsedMs = now.monotonicMs - state.now.monotonicMs;
  if (state.pause) return setPauseElapsed({ ...state, now }, state.pause, state.pause.elapsedMs + elapsedMs);

  const isTimerRunning = state.phase !== 'setup' && state.phase !== 'turnPhone';
  const activeMs = isTimerRunning ? state.activeMs + elapsedMs : state.activeMs;
  const phaseElapsedMs = state.phaseElapsedMs + elapsedMs;
  const nextState = advancePhase(expireRejection({ ...state, now, activeMs, phaseElapsedMs }), elapsedMs);
  if (nextState.activeMs < SESSION_CAP_MS) return nextState;
  return endSession({ ...nextState, activeMs: SESSION_CAP_MS }, 'timeLimit');
}
