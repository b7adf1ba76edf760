import { expect, it } from 'vitest';
import { STANDING_POSE } from './poses';
import { projectLandmarks } from './projectLandmarks';

const FRONT_POSE = { ...STANDING_POSE, view: { azimuth: 90, elevation: 0 } };
const FULL_VIEW_BOX = [-100, -190, 200, 200] as const;
const LEFT_ANKLE_INDEX = 27;

it('returns 33 landmarks', () => {
  expect(projectLandmarks(FRONT_POSE, FULL_VIEW_BOX)).toHaveLength(33);
});

it.each([
  { name: 'nose', index: 0, expectedX: 0.5 },
  { name: 'leftShoulder', index: 11, expectedX: 0.59 },
  { name: 'rightShoulder', index: 12, expectedX: 0.41 },
  { name: 'leftHip', index: 23, expectedX: 0.5425 },
])('places $name at x = $expectedX in an unmirrored front view', ({ index, expectedX }) => {
  expect(projectLandmarks(FRONT_POSE, FULL_VIEW_BOX)[index]?.x).toBeCloseTo(expectedX, 4);
});

it('gives a landmark outside the view box a low visibility', () => {
  const upperBodyViewBox = [-50, -190, 100, 100] as const;

  expect(projectLandmarks(FRONT_POSE, upperBodyViewBox)[LEFT_ANKLE_INDEX]?.visibility).toBe(0.05);
});
