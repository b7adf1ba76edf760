import { expect, it } from 'vitest';
import { RESTING_POSE, STANDING_POSE } from './poses';
import { computeViewBox, fitViewBox } from './viewBox';

it('encloses both the widest and the tallest of several poses', () => {
  const [restingX] = computeViewBox([RESTING_POSE]);
  const [, standingY] = computeViewBox([STANDING_POSE]);

  expect(computeViewBox([STANDING_POSE, RESTING_POSE]).slice(0, 2)).toEqual([restingX, standingY]);
});

it('fits a view box to an aspect ratio around its center', () => {
  expect(fitViewBox([-20, -160, 40, 160], 3 / 4, 0.8)).toEqual([-75, -180, 150, 200]);
});
