import type { PoseFrame } from '@fitness/pose-estimation';
import type { Movement } from '../movement';
import type { PositionHint } from './positionCheck';
import type { Rep } from './rep';
import { createTracker, type TrackerOptions } from './tracker';
import { updateTracker } from './updateTracker';

export interface RepCount {
  repsVerified: number;
  repsRejected: number;
  /** Verified reps by stage. */
  stageCounts: number[];
  /** The total time held, in completed reps and toward the next one. */
  holdMs: number;
  reps: Rep[];
  /** How long each position hint was shown. */
  hintDurationsMs: Partial<Record<PositionHint, number>>;
}

/** Runs the position check and the rep counter over a whole recording. */
export function countReps(movement: Movement, frames: readonly PoseFrame[], options: TrackerOptions = {}): RepCount {
  let tracker = createTracker(movement, options);
  const reps: Rep[] = [];
  const hintDurationsMs: RepCount['hintDurationsMs'] = {};

  for (const frame of frames) {
    const update = updateTracker(tracker, frame);
    const hint = update.tracker.position.fault;
    if (hint && update.tracker !== tracker) {
      hintDurationsMs[hint] = (hintDurationsMs[hint] ?? 0) + (update.tracker.frameIntervalsMs.at(-1) ?? 0);
    }
    if (update.rep) reps.push(update.rep);
    tracker = update.tracker;
  }

  const verifiedReps = reps.filter(({ isVerified }) => isVerified);
  const completedHoldMs = verifiedReps.length * (options.holdSeconds ?? 0) * 1000;
  return {
    repsVerified: verifiedReps.length,
    repsRejected: reps.length - verifiedReps.length,
    stageCounts: movement.stages.map((_, index) => verifiedReps.filter((rep) => rep.stageIndex === index).length),
    holdMs: Object.values(tracker.holds).reduce((totalMs, { heldMs }) => totalMs + heldMs, completedHoldMs),
    reps,
    hintDurationsMs,
  };
}
