import { DEFAULT_LATERAL, toAnglePair, type FigurePose, type LimbDirections, type SegmentDirection } from './pose';

function interpolateAngle(startDegrees: number, endDegrees: number, fraction: number): number {
  const difference = endDegrees - startDegrees;
  const shortestArc = difference - 360 * Math.round(difference / 360);
  return startDegrees + shortestArc * fraction;
}

function interpolateDirection(start: SegmentDirection, end: SegmentDirection, fraction: number): SegmentDirection {
  const [startPitch, startSpread] = toAnglePair(start);
  const [endPitch, endSpread] = toAnglePair(end);
  return [interpolateAngle(startPitch, endPitch, fraction), interpolateAngle(startSpread, endSpread, fraction)];
}

function interpolateLimb(start: LimbDirections, end: LimbDirections, fraction: number): LimbDirections {
  return [
    interpolateDirection(start[0], end[0], fraction),
    interpolateDirection(start[1], end[1], fraction),
    interpolateDirection(start[2], end[2], fraction),
  ];
}

/** Blends each angle along its shortest arc, from `start` at `fraction` 0 to `end` at 1. */
export function interpolatePose(start: FigurePose, end: FigurePose, fraction: number): FigurePose {
  return {
    view: {
      azimuth: interpolateAngle(start.view.azimuth, end.view.azimuth, fraction),
      elevation: interpolateAngle(start.view.elevation, end.view.elevation, fraction),
    },
    anchorJoint: start.anchorJoint,
    prop: start.prop,
    spine: interpolateDirection(start.spine, end.spine, fraction),
    neck: interpolateDirection(start.neck, end.neck, fraction),
    lateral: interpolateDirection(start.lateral ?? DEFAULT_LATERAL, end.lateral ?? DEFAULT_LATERAL, fraction),
    leftArm: interpolateLimb(start.leftArm, end.leftArm, fraction),
    rightArm: interpolateLimb(start.rightArm, end.rightArm, fraction),
    leftLeg: interpolateLimb(start.leftLeg, end.leftLeg, fraction),
    rightLeg: interpolateLimb(start.rightLeg, end.rightLeg, fraction),
  };
}
