import { expect, it } from 'vitest';
import { interpolatePose } from './interpolatePose';
import { STANDING_POSE } from './poses';

it('interpolates along the shortest arc', () => {
  const pose = interpolatePose({ ...STANDING_POSE, spine: 170 }, { ...STANDING_POSE, spine: -170 }, 0.5);

  expect(pose.spine).toEqual([180, 0]);
});
