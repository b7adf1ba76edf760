import {
  addCue,
  interruptTracking,
  isEverySetComplete,
  type PauseCause,
  type SessionPause,
  type SessionState,
} from './sessionState';
import { endSession } from './transitions';

const ABSENCE_PAUSE_MS = 20_000;
const ABSENCE_CAMERA_TIMEOUT_MS = 60_000;
const PAUSE_TIMEOUT_MS = 300_000;

export function isCameraNeeded({ ending, pause, phase }: SessionState): boolean {
  if (ending) return false;
  if (pause) return pause.cause === 'absence' && ABSENCE_PAUSE_MS + pause.elapsedMs < ABSENCE_CAMERA_TIMEOUT_MS;
  return phase === 'tracking' || phase === 'setComplete';
}

/** Pausing a paused session changes the cause and keeps the pause's start. */
export function pauseSession(state: SessionState, cause: PauseCause): SessionState {
  if (state.phase === 'setup') return state;
  // Nothing is left to resume, and a suspended app can be killed before its pause times out.
  if (cause !== 'member' && isEverySetComplete(state)) return endSession(state, 'interruption');
  const pause = { pausedAtEpochMs: state.now.epochMs, elapsedMs: 0, ...state.pause, cause };
  const cues = { ...state.cues, pending: null };
  return interruptTracking({ ...state, pause, cues, rejection: null });
}

export function resumeSession(state: SessionState): SessionState {
  return { ...state, pause: null, absentMs: state.absentMs === null ? null : 0 };
}

export function setPauseElapsed(state: SessionState, pause: SessionPause, elapsedMs: number): SessionState {
  const pausedState = { ...state, pause: { ...pause, elapsedMs } };
  return elapsedMs >= PAUSE_TIMEOUT_MS ? endSession(pausedState, 'interruption') : pausedState;
}

/** The monotonic clock can stop while the phone sleeps, so the wall clock measures a pause in the background. */
export function returnToForeground(state: SessionState): SessionState {
  const { pause, now } = state;
  if (!pause) return state;
  return setPauseElapsed(state, pause, Math.max(pause.elapsedMs, now.epochMs - pause.pausedAtEpochMs));
}

/** Pauses after `ABSENCE_PAUSE_MS` out of frame, and takes that time off the session timer. */
export function trackAbsence(state: SessionState, elapsedMs: number): SessionState {
  if (state.absentMs === null) return state;
  // The hint is debounced, so one false detection in an empty room does not restart the count.
  const isPresent = state.status.isInFrame && state.status.hint !== 'stepIntoView';
  const absentMs = isPresent ? 0 : state.absentMs + elapsedMs;
  if (absentMs < ABSENCE_PAUSE_MS) return { ...state, absentMs };
  const pausedState = pauseSession({ ...state, activeMs: state.activeMs - absentMs }, 'absence');
  return addCue(pausedState, { kind: 'transition', text: 'Paused. Step into view to carry on.' });
}
