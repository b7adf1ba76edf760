import {
  createTracker,
  getTrackerStatus,
  interruptTracker,
  type Rep,
  type Tracker,
  type TrackerStatus,
} from '@fitness/exercises';
import type { PoseFrame } from '@fitness/pose-estimation';
import type { EndReason, StopDetail } from '../model';
import { EMPTY_CUE_QUEUE, enqueueCue, type CueQueue, type SpokenCue } from './cueQueue';
import { getPromptedStageIndex, isSetComplete, type SessionSet } from './sessionSets';

/**
 * - `setup`: the first exercise card, until "I'm ready".
 * - `tracking`: the position check and the counting of `currentSet`.
 * - `setComplete`: the counter stays on screen while the member still makes attempts.
 * - `rest`, `turnPhone`: the wait before `currentSet`.
 */
export type SessionPhase = 'setup' | 'tracking' | 'setComplete' | 'rest' | 'turnPhone';

export type PauseCause = 'member' | 'background' | 'absence' | 'cameraError';

export interface SessionTime {
  monotonicMs: number;
  epochMs: number;
}

export interface SessionPause {
  cause: PauseCause;
  pausedAtEpochMs: number;
  elapsedMs: number;
}

export interface SessionEnding {
  endReason: EndReason;
  stopDetail: StopDetail | null;
}

export interface SessionState {
  phase: SessionPhase;
  phaseElapsedMs: number;
  pause: SessionPause | null;
  /** Once set, no event changes the state. */
  ending: SessionEnding | null;
  previousSets: readonly SessionSet[];
  currentSet: SessionSet;
  nextSets: readonly SessionSet[];
  /** Null during `setup`. It differs from the previous set's movement when that set was skipped before it began. */
  lastStartedMovement: SessionSet['movement'] | null;
  /** The latest frame since tracking was last interrupted. */
  frame: PoseFrame | null;
  tracker: Tracker;
  /** Derived from `tracker` and `currentSet`, once per event. */
  status: TrackerStatus;
  /** The latest rejected rep, for as long as the screen shows it. */
  rejection: { rep: Extract<Rep, { isVerified: false }>; rejectedAtMs: number } | null;
  cues: CueQueue;
  /** The time of the latest event. Every `...AtMs` field is on its monotonic scale. */
  now: SessionTime;
  startedAtEpochMs: number;
  lastFrameAtMs: number;
  /** The session timer. */
  activeMs: number;
  /** Time out of frame. Null until the member first passes the position check. */
  absentMs: number | null;
  isMuted: boolean;
  isLandscape: boolean;
}

export function createSetTracker({ movement, side, item }: SessionSet): Tracker {
  return createTracker(movement, { side, holdSeconds: item?.holdSeconds, range: item });
}

export function createSessionState(sets: readonly SessionSet[], now: SessionTime): SessionState {
  const [currentSet, ...nextSets] = sets;
  if (!currentSet) throw new RangeError('Expected at least 1 set, received 0');
  const tracker = createSetTracker(currentSet);
  return {
    phase: 'setup',
    phaseElapsedMs: 0,
    pause: null,
    ending: null,
    previousSets: [],
    currentSet,
    nextSets,
    lastStartedMovement: null,
    frame: null,
    tracker,
    status: getTrackerStatus(tracker, getPromptedStageIndex(currentSet)),
    rejection: null,
    cues: EMPTY_CUE_QUEUE,
    now,
    startedAtEpochMs: now.epochMs,
    lastFrameAtMs: now.monotonicMs,
    activeMs: 0,
    absentMs: null,
    isMuted: false,
    isLandscape: false,
  };
}

export function listSets({ previousSets, currentSet, nextSets }: SessionState): SessionSet[] {
  return [...previousSets, currentSet, ...nextSets];
}

export function isEverySetComplete(state: SessionState): boolean {
  return listSets(state).every(isSetComplete);
}

export function setTracker(state: SessionState, tracker: Tracker, frame: PoseFrame | null = null): SessionState {
  const status = getTrackerStatus(tracker, getPromptedStageIndex(state.currentSet));
  return { ...state, frame, tracker, status, lastFrameAtMs: state.now.monotonicMs };
}

/** Drops the attempt in progress and repeats the position check. */
export function interruptTracking(state: SessionState): SessionState {
  return setTracker(state, interruptTracker(state.tracker));
}

export function addCue(state: SessionState, cue: SpokenCue | null): SessionState {
  return cue ? { ...state, cues: enqueueCue(state.cues, cue, state.now.monotonicMs) } : state;
}
