import type { FigurePose } from '@fitness/design-system';
import type { Body, Orientation, View } from './body/body';
import type { Measure } from './body/measures';
import type { JointName } from './body/skeleton';
import type { AssessmentTypeId, ExerciseId, FocusArea, RangeId } from './identifiers';
import type { RejectionReason } from './rejectionReasons';

/** A prompt that is shown in the banner and spoken. `text` has at most 21 characters. */
export interface Cue {
  text: string;
  direction: 'up' | 'down' | null;
}

/** Holds while `measure` is within `min` and `max`. */
export interface Condition {
  measure: Measure;
  min?: number;
  max?: number;
  /** Whether `min` and `max` bound the change from the member's own start pose. */
  isRelativeToStart?: boolean;
}

/** A condition of good form. A rep that violates it at its peak is rejected with `reason`. */
interface Compensation extends Condition {
  reason: RejectionReason;
  /** Set when `measure` uses a joint that is not required. The check is skipped unless that joint is visible. */
  isMeasurable?: (body: Body) => boolean;
}

export interface TrackedAngle {
  name: string;
  /** `startBodies` show the member's own start pose. */
  measure: (body: Body, startBodies?: readonly Body[]) => number;
  /** The joints that the overlay highlights, with the vertex second. They must be visible. */
  joints: readonly [JointName, JointName, JointName];
  isOnOtherSide?: boolean;
  /** Whether the angle is the change of `measure` from the member's own start pose. */
  isRelativeToStart?: boolean;
}

/** One separately counted motion. */
export interface Stage {
  name: string;
  angle: TrackedAngle;
  startDegrees: number;
  /** An assessment has no target: there this value only scales the start range and the gauge. */
  targetDegrees: number;
  /**
   * The fraction of the way to the target by which the start range may shift toward the member's own start pose. Set
   * where correct reps begin at widely different angles.
   */
  startLeeway?: number;
  moveCue: Cue;
  targetCue: Cue;
  /** Evenly spaced poses from the start to the peak, with the right side working. */
  keyframes: readonly [FigurePose, FigurePose, ...FigurePose[]];
  /** What an assessment measures at the peak of this stage. */
  ranges?: readonly { rangeId: RangeId; measure: Measure }[];
}

export interface PoseRule {
  orientation: Orientation;
  /** Joints that must be visible besides the trunk, the leg and the tracked angle. */
  extraJoints?: readonly JointName[];
  /** Set when the arms extend beyond the head, so that distance is judged by the size that the body will reach. */
  isReaching?: boolean;
  /** What distinguishes this movement from others that bend the same joint. Nothing counts while one is violated. */
  conditions: readonly (Condition | { anyOf: readonly Condition[] })[];
  /** In order of priority. Those with the reason `tooShallow` do not apply to a personal target. */
  compensations: readonly Compensation[];
}

interface MovementFields {
  name: string;
  instructions: string;
  view: View;
  posture: 'standing' | 'seated' | 'floor';
  /** `stepCount` is the distance from the phone that `title` names. */
  placement: { title: string; detail: string; stepCount: number };
  isPerSide: boolean;
  landscapeOk: boolean;
  /** Excludes any hold time. */
  estSecondsPerRep: number;
  stageCount: number;
  stages: readonly [Stage, ...Stage[]];
  rule: PoseRule;
}

export interface Exercise extends MovementFields {
  kind: 'exercise';
  id: ExerciseId;
  poseRuleId: string;
  focusAreas: readonly FocusArea[];
  /** Whether the exercise is always prescribed with `holdSeconds`. */
  isHold: boolean;
  /** The cue after a `tooShallow` rejection. */
  shallowCue: Cue;
  /** False where one pair of angles has no meaning: for several stages, or a plank's straight line. */
  hasPersonalRange: boolean;
  angleName: string;
  startDegrees: number;
  targetDegrees: number;
}

export interface AssessmentType extends MovementFields {
  kind: 'assessment';
  id: AssessmentTypeId;
  rangeIds: readonly RangeId[];
}

export type Movement = Exercise | AssessmentType;

export function getStage(movement: Movement, stageIndex: number): Stage {
  const stage = movement.stages[stageIndex];
  if (!stage) throw new RangeError(`Expected a stageIndex below ${movement.stageCount}, received ${stageIndex}`);
  return stage;
}
