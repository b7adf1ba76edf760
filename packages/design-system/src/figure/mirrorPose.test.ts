import { expect, it } from 'vitest';
import { mirrorPose } from './mirrorPose';
import type { FigurePose } from './pose';
import { RESTING_POSE } from './poses';
import { createRig } from './rig';

const TILTED_POSE: FigurePose = { ...RESTING_POSE, lateral: [-17, 60] };

it.each([
  ['leftWrist', 'rightWrist'],
  ['rightKnee', 'leftKnee'],
  ['head', 'head'],
] as const)('projects %s of the mirrored pose opposite %s of the original', (mirroredName, originalName) => {
  const original = createRig(TILTED_POSE);
  const { x, y } = original.project(original.joints[originalName]);

  const mirrored = createRig(mirrorPose(TILTED_POSE));

  expect(mirrored.project(mirrored.joints[mirroredName])).toMatchObject({
    x: expect.closeTo(-x),
    y: expect.closeTo(y),
  });
});
