import { expect, it } from 'vitest';
import { createFrameRateLimiter } from './frameRateLimiter';

it.each([
  { cameraFrameRate: 10, expectedCount: 100 },
  { cameraFrameRate: 15, expectedCount: 150 },
  { cameraFrameRate: 30, expectedCount: 150 },
  { cameraFrameRate: 60, expectedCount: 150 },
])('accepts $expectedCount frames in 10 s at $cameraFrameRate fps', ({ cameraFrameRate, expectedCount }) => {
  const timestampsMs = Array.from({ length: cameraFrameRate * 10 }, (_, index) => (index * 1000) / cameraFrameRate);

  expect(timestampsMs.filter(createFrameRateLimiter())).toHaveLength(expectedCount);
});

it('accepts every second frame of a 30 fps camera with jitter', () => {
  const timestampsMs = [0, 35, 63, 102, 136, 164, 197, 236, 264];

  expect(timestampsMs.filter(createFrameRateLimiter())).toEqual([0, 63, 136, 197, 264]);
});

it('accepts no burst after a pause', () => {
  expect([0, 5000, 5033, 5067].filter(createFrameRateLimiter())).toEqual([0, 5000, 5067]);
});

it('skips a repeated timestamp', () => {
  expect([100, 100].filter(createFrameRateLimiter())).toEqual([100]);
});

it('continues when the camera clock restarts', () => {
  expect([90_000, 0, 33, 67].filter(createFrameRateLimiter())).toEqual([90_000, 0, 67]);
});
