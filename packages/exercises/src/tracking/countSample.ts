import { advanceAttempt } from './attempt';
import { advanceHold, createHeldRep, EMPTY_HOLD } from './hold';
import { judgeAttempt } from './judgeAttempt';
import { hasRelocated } from './locomotion';
import { sumDurationMs, type Sample } from './sample';
import { getHold, type Tracker, type TrackerUpdate } from './tracker';

interface Timing {
  /** How much of the latest time in the start range defines the start pose. */
  startPoseMs: number;
  /** A member who stays outside the start range for longer is resting, not repeating. */
  maxAttemptMs: number;
}

const DEFAULT_TIMING: Timing = { startPoseMs: 1000, maxAttemptMs: 20_000 };
/**
 * For an angle that is relative to the start pose. A short window would follow a slow lift and hide it, and a member
 * who has shifted never returns to the old start pose.
 */
const RELATIVE_ANGLE_TIMING: Timing = { startPoseMs: 4000, maxAttemptMs: 8000 };

function getTiming({ movement }: Tracker): Timing {
  return movement.stages[0].angle.isRelativeToStart ? RELATIVE_ANGLE_TIMING : DEFAULT_TIMING;
}

/** Advances the rep state machine by one sample. Nothing counts while a position hint is shown. */
export function countSample(tracker: Tracker, sample: Sample): TrackerUpdate {
  const { tracker: countedTracker, rep } = countRep(tracker, sample);
  return { tracker: recordStartPose(countedTracker, sample), rep };
}

function countRep(tracker: Tracker, sample: Sample): TrackerUpdate {
  const hint = tracker.position.fault;
  // An attempt with a hidden joint continues, so that it ends as `lowVisibility` and the member learns why.
  const isOccludedAttempt = tracker.attempt !== null && (hint === 'stepIntoView' || hint === 'turnAround');
  if (hint !== null && !isOccludedAttempt) return { tracker: { ...tracker, attempt: null }, rep: null };
  if (tracker.requiredHoldMs !== null) return countHeldRep(tracker, sample, tracker.requiredHoldMs);
  return countMovingRep(tracker, sample);
}

function countHeldRep(tracker: Tracker, sample: Sample, requiredHoldMs: number): TrackerUpdate {
  const hold = advanceHold(tracker.movement, getHold(tracker, sample.stageIndex), sample, tracker.startSamples);
  const isComplete = hold.heldMs >= requiredHoldMs;
  return {
    tracker: { ...tracker, holds: { ...tracker.holds, [sample.stageIndex]: isComplete ? EMPTY_HOLD : hold } },
    rep: isComplete ? createHeldRep(tracker.movement, hold, sample) : null,
  };
}

function countMovingRep(tracker: Tracker, sample: Sample): TrackerUpdate {
  const { movement, startSamples, startPhaseMs } = tracker;
  if (!tracker.attempt) {
    const hasLeftStart = startPhaseMs > 0 && sample.zone !== 'start';
    return { tracker: { ...tracker, attempt: hasLeftStart ? { samples: [sample], startPhaseMs } : null }, rep: null };
  }

  const startBody = startSamples.at(-1)?.body ?? sample.body;
  const { maxAttemptMs } = getTiming(tracker);
  if (hasRelocated(startBody, sample.body) || sumDurationMs(tracker.attempt.samples) > maxAttemptMs) {
    return { tracker: { ...tracker, attempt: null, startSamples: [] }, rep: null };
  }

  const { attempt, finishedAttempt } = advanceAttempt(tracker.attempt, sample);
  return {
    tracker: { ...tracker, attempt },
    rep: finishedAttempt && judgeAttempt(movement, finishedAttempt, startSamples),
  };
}

function recordStartPose(tracker: Tracker, sample: Sample): Tracker {
  const { position, startSamples, startPhaseMs } = tracker;
  const isOutOfPosition = position.fault !== null && !position.pending?.isClearing;
  if (isOutOfPosition) return { ...tracker, startSamples: [], startPhaseMs: 0 };
  if (sample.zone !== 'start') return { ...tracker, startPhaseMs: 0 };

  const keptSamples =
    sumDurationMs(startSamples) >= getTiming(tracker).startPoseMs ? startSamples.slice(1) : startSamples;
  return { ...tracker, startSamples: [...keptSamples, sample], startPhaseMs: startPhaseMs + sample.intervalMs };
}
