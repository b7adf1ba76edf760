import type { LandmarkName } from '@fitness/pose-estimation';
import { findNearSide } from '../body/body';
import { JOINT_LANDMARKS } from '../body/skeleton';
import { getRejectionCue, HOLD_CUE } from '../cues';
import { getOppositeSide, type Side } from '../identifiers';
import { getStage, type Cue, type TrackedAngle } from '../movement';
import type { RejectionReason } from '../rejectionReasons';
import { getPositionChecks, type PositionChecks } from './checklist';
import { calculateGaugeFraction } from './gauge';
import { MIN_PHASE_MS, sumTargetPhaseMs } from './judgeAttempt';
import { calculateBodySize, type PositionHint } from './positionCheck';
import { findPeak } from './sample';
import { getHold, type Tracker } from './tracker';

type RepPhase = 'start' | 'moving' | 'target' | 'returning';

/** What the session screen shows for the latest frame. */
export interface TrackerStatus {
  /** Null while reps are counted. */
  hint: PositionHint | null;
  checks: PositionChecks;
  /** A fraction of the frame, to compare with `BODY_SIZE_RANGE`. */
  bodySize: number;
  isInFrame: boolean;
  /** `target` once the target has been held long enough, or while a hold's timer runs. */
  phase: RepPhase;
  cue: Cue;
  /** The fault that has stopped a hold's timer. */
  formFault: RejectionReason | null;
  gaugeFraction: number;
  /** The stage being performed, otherwise the prompted stage. */
  stageIndex: number;
  trackedLandmarks: readonly [LandmarkName, LandmarkName, LandmarkName];
  /** Null in a front view. */
  nearSide: Side | null;
  holdMs: number;
}

export function getTrackerStatus(tracker: Tracker, promptedStageIndex = 0): TrackerStatus {
  const { movement, observation } = tracker;
  const hint = tracker.position.fault;
  const sample = hint === null ? tracker.sample : null;
  const stageIndex = sample && sample.zone !== 'start' ? sample.stageIndex : promptedStageIndex;
  const hold = getHold(tracker, stageIndex);
  const formFault = sample ? hold.form.fault : null;
  const phase = formFault ? 'moving' : getPhase(tracker);
  const workingSide = observation?.body.side ?? tracker.side ?? 'right';
  return {
    hint,
    checks: getPositionChecks(movement, observation, hint),
    bodySize: observation ? calculateBodySize(movement, observation) : 0,
    isInFrame: observation !== null,
    phase,
    cue: formFault ? getRejectionCue(movement, formFault) : getPhaseCue(tracker, stageIndex, phase),
    formFault,
    gaugeFraction: sample ? calculateGaugeFraction(movement, sample) : 0,
    stageIndex,
    trackedLandmarks: listTrackedLandmarks(getStage(movement, stageIndex).angle, workingSide),
    nearSide: observation && movement.view === 'side' ? findNearSide(observation.skeleton) : null,
    holdMs: hold.heldMs,
  };
}

function getPhase({ movement, position, requiredHoldMs, sample, attempt }: Tracker): RepPhase {
  if (position.fault !== null || !sample || sample.zone === 'start') return 'start';
  if (requiredHoldMs !== null) return sample.zone === 'target' ? 'target' : 'moving';
  if (!attempt) return 'moving';

  if (movement.kind === 'assessment') {
    return sample.timestampMs - findPeak(attempt.samples).timestampMs >= MIN_PHASE_MS ? 'returning' : 'moving';
  }
  if (sumTargetPhaseMs(attempt.samples) < MIN_PHASE_MS) return 'moving';
  return sample.zone === 'target' ? 'target' : 'returning';
}

function getPhaseCue({ movement, requiredHoldMs }: Tracker, stageIndex: number, phase: RepPhase): Cue {
  const { moveCue, targetCue } = getStage(movement, stageIndex);
  if (phase === 'start' || phase === 'moving') return moveCue;
  return requiredHoldMs === null ? targetCue : HOLD_CUE;
}

function listTrackedLandmarks(angle: TrackedAngle, workingSide: Side): TrackerStatus['trackedLandmarks'] {
  const side = angle.isOnOtherSide ? getOppositeSide(workingSide) : workingSide;
  const [first, vertex, last] = angle.joints;
  return [JOINT_LANDMARKS[first][side], JOINT_LANDMARKS[vertex][side], JOINT_LANDMARKS[last][side]];
}
