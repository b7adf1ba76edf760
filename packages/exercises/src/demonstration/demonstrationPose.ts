import { computeViewBox, interpolatePose, mirrorPose, projectLandmarks, type FigurePose } from '@fitness/design-system';
import type { Side } from '../identifiers';
import { getStage, type Movement, type Stage } from '../movement';
import { resolveAngleRange, type AngleRange, type PersonalRange } from '../personalRange';
import { observeFrame } from '../tracking/observation';

/** Beyond every start range and short of every target range, as a fraction of the way to the target. */
const SHALLOW_TRAVEL = 0.6;

interface DemonstrationOptions {
  /** 0 is the start pose and 1 the peak of a full rep. */
  progress: number;
  side?: Side | null;
  stageIndex?: number;
  range?: PersonalRange | null;
}

export function getDemonstrationPose(movement: Movement, options: DemonstrationOptions): FigurePose {
  const { progress, side, stageIndex = 0, range } = options;
  const stage = getStage(movement, stageIndex);
  const { startFraction, peakFraction } = findKeyframeSpan(movement, stage, resolveAngleRange(movement, stage, range));
  const pose = interpolateKeyframes(stage, startFraction + (peakFraction - startFraction) * progress);
  return movement.isPerSide && side === 'left' ? mirrorPose(pose) : pose;
}

/** A movement of several stages has no single peak, so it is shown by its start pose. */
export function getThumbnailPose(movement: Movement): FigurePose {
  return getDemonstrationPose(movement, { progress: movement.stageCount === 1 ? 1 : 0 });
}

/** Returns the `progress` at which a demonstration turns back to make a `tooShallow` rep. */
export function getShallowProgress(movement: Movement, options: Omit<DemonstrationOptions, 'progress'> = {}): number {
  const stage = getStage(movement, options.stageIndex ?? 0);
  const range = resolveAngleRange(movement, stage, options.range);
  const { startFraction, peakFraction } = findKeyframeSpan(movement, stage, range);
  const degrees = range.startDegrees + SHALLOW_TRAVEL * (range.targetDegrees - range.startDegrees);
  return (findFraction(movement, stage, degrees) - startFraction) / (peakFraction - startFraction);
}

/** The keyframes show an ideal rep, which goes past the default angles. A personal range is shown as prescribed. */
function findKeyframeSpan(
  movement: Movement,
  stage: Stage,
  range: AngleRange,
): { startFraction: number; peakFraction: number } {
  const { startDegrees, targetDegrees, limitDegrees } = range;
  const hasDefaultPeak = targetDegrees === stage.targetDegrees && limitDegrees === null;
  return {
    startFraction: startDegrees === stage.startDegrees ? 0 : findFraction(movement, stage, startDegrees),
    peakFraction: hasDefaultPeak ? 1 : findFraction(movement, stage, targetDegrees),
  };
}

function interpolateKeyframes({ keyframes }: Stage, fraction: number): FigurePose {
  const position = fraction * (keyframes.length - 1);
  const index = Math.min(Math.max(Math.floor(position), 0), keyframes.length - 2);
  const [start = keyframes[0], end = keyframes[1]] = keyframes.slice(index);
  return interpolatePose(start, end, position - index);
}

/** Returns the fraction of the keyframes at which the tracked angle is `degrees`. */
function findFraction(movement: Movement, stage: Stage, degrees: number): number {
  const firstDegrees = measurePose(movement, stage, interpolateKeyframes(stage, 0));
  const lastDegrees = measurePose(movement, stage, interpolateKeyframes(stage, 1));
  const travelDegrees = stage.angle.isRelativeToStart ? degrees : degrees - firstDegrees;
  return travelDegrees / (lastDegrees - firstDegrees);
}

function measurePose(movement: Movement, stage: Stage, pose: FigurePose): number {
  const viewBox = computeViewBox([pose]);
  const [, , frameWidth, frameHeight] = viewBox;
  const frame = { timestampMs: 0, frameWidth, frameHeight, landmarks: projectLandmarks(pose, viewBox) };
  const observation = observeFrame(movement, 'right', frame);
  if (!observation) throw new Error(`A keyframe of ${movement.id} has no visible torso`);
  return stage.angle.measure(observation.body);
}
