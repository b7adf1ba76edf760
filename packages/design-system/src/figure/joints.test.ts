import { expect, it } from 'vitest';
import { computeJoints } from './joints';
import type { FigurePose } from './pose';
import { RESTING_POSE, STANDING_POSE } from './poses';

it('places the pelvis 94 cm above the floor when both legs are vertical', () => {
  const pose: FigurePose = { ...STANDING_POSE, leftLeg: [0, 0, 90], rightLeg: [0, 0, 90] };

  expect(computeJoints(pose).pelvis.y).toBeCloseTo(94);
});

it.each(['pelvis', 'leftWrist'] as const)('places the anchor joint %s at x = 0', (anchorJoint) => {
  expect(computeJoints({ ...RESTING_POSE, anchorJoint })[anchorJoint].x).toBe(0);
});
