import type { FigurePose } from './pose';

// prettier-ignore
export const STANDING_POSE: FigurePose = {
  view: { azimuth: 75, elevation: 4 },
  spine: 180,
  neck: 177,
  leftArm: [[-4, -14], [10, -7], 12],
  rightArm: [[-4, 14], [10, 7], 12],
  leftLeg: [[2, -5], [-2, -3], [90, -16]],
  rightLeg: [[2, 5], [-2, 3], [90, 24]],
};

/** Seated on the floor, leaning back on both hands. */
export const RESTING_POSE: FigurePose = {
  view: { azimuth: 12, elevation: 4 },
  spine: -152,
  neck: -176,
  leftArm: [[-29, -8], [-23, -4], -88],
  rightArm: [[-29, 8], [-23, 4], -88],
  leftLeg: [[116, -4], 59, 112],
  rightLeg: [[134, 4], 39, 90],
};
