import type { Side } from '../identifiers';
import type { Movement } from '../movement';
import type { PersonalRange } from '../personalRange';
import type { Attempt } from './attempt';
import type { DebouncedFault } from './debounce';
import { EMPTY_HOLD, type Hold } from './hold';
import type { Observation } from './observation';
import type { PositionHint } from './positionCheck';
import type { Rep } from './rep';
import type { Sample } from './sample';

export interface TrackerOptions {
  /** Ignored unless the movement is per side. */
  side?: Side | null;
  holdSeconds?: number | null;
  range?: PersonalRange | null;
}

/** The immutable state of the position check and rep counter. Read it with `getTrackerStatus`. */
export interface Tracker {
  movement: Movement;
  side: Side | null;
  range: PersonalRange | null;
  /** The time in the target range that verifies a rep, or null when reps are not held. */
  requiredHoldMs: number | null;

  lastFrameMs: number | null;
  frameIntervalsMs: readonly number[];
  /** When the current run of implausible frames began. */
  spikeStartMs: number | null;

  position: DebouncedFault<PositionHint>;
  observation: Observation | null;
  sample: Sample | null;
  /** The latest samples in the start range, which define the member's own start pose. */
  startSamples: readonly Sample[];
  /** The duration of the current stay in the start range. */
  startPhaseMs: number;
  attempt: Attempt | null;
  /** By stage index. */
  holds: Readonly<Record<number, Hold>>;
}

export interface TrackerUpdate {
  tracker: Tracker;
  /** The rep that ended on this frame. */
  rep: Rep | null;
}

const WITHOUT_BODY = { observation: null, sample: null, startSamples: [], startPhaseMs: 0, attempt: null };

const BEFORE_POSITION_CHECK = {
  ...WITHOUT_BODY,
  lastFrameMs: null,
  frameIntervalsMs: [],
  spikeStartMs: null,
  position: { fault: 'stepIntoView', pending: null },
} satisfies Partial<Tracker>;

/** An exercise that is always held accumulates time without completing a rep when `holdSeconds` is absent. */
export function createTracker(movement: Movement, options: TrackerOptions = {}): Tracker {
  const { side = null, holdSeconds = null, range = null } = options;
  const defaultHoldMs = movement.kind === 'exercise' && movement.isHold ? Infinity : null;
  return {
    ...BEFORE_POSITION_CHECK,
    movement,
    side: movement.isPerSide ? side : null,
    range,
    requiredHoldMs: holdSeconds ? holdSeconds * 1000 : defaultHoldMs,
    holds: {},
  };
}

/** Drops the attempt in progress and repeats the position check. Time already held is kept. */
export function interruptTracker(tracker: Tracker): Tracker {
  return { ...tracker, ...BEFORE_POSITION_CHECK };
}

/** Forgets the tracked body with its start pose and its attempt. */
export function clearBody(tracker: Tracker): Tracker {
  return { ...tracker, ...WITHOUT_BODY };
}

export function getHold(tracker: Tracker, stageIndex: number): Hold {
  return tracker.holds[stageIndex] ?? EMPTY_HOLD;
}
