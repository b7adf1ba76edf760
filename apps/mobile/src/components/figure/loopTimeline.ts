export const FRAME_INTERVAL_MS = 40;

const MOVE_MS = 1200;
const END_PAUSE_MS = 400;
const CYCLE_MS = 2 * (MOVE_MS + END_PAUSE_MS);

export interface LoopPosition {
  /** The number of completed reps. */
  cycleIndex: number;
  /** 0 at the start pose and 1 at the target pose. Both directions use the same discrete values. */
  progress: number;
}

/** The loop begins at the target pose, which identifies the movement best. */
export function getLoopPosition(elapsedMs: number): LoopPosition {
  const timelineMs = elapsedMs + CYCLE_MS / 2;
  const msFromTarget = Math.abs((timelineMs % CYCLE_MS) - CYCLE_MS / 2) - END_PAUSE_MS / 2;
  const frameMs = Math.round(msFromTarget / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS;
  const distanceFraction = Math.min(1, Math.max(0, frameMs / MOVE_MS));
  return { cycleIndex: Math.floor(timelineMs / CYCLE_MS), progress: (1 + Math.cos(Math.PI * distanceFraction)) / 2 };
}
