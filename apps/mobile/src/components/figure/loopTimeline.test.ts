import { expect, it } from 'vitest';
import { getLoopPosition } from './loopTimeline';

it.each([
  [0, 1],
  [200, 1],
  [800, 0.5],
  [1400, 0],
  [1800, 0],
  [2400, 0.5],
  [3000, 1],
])('after %i ms has progress %f', (elapsedMs, expectedProgress) => {
  expect(getLoopPosition(elapsedMs).progress).toBeCloseTo(expectedProgress);
});

it('starts the next cycle in the start pose', () => {
  expect([getLoopPosition(1599), getLoopPosition(1600)]).toEqual([
    { cycleIndex: 0, progress: 0 },
    { cycleIndex: 1, progress: 0 },
  ]);
});

it('uses 31 distinct frames regardless of timer jitter', () => {
  const progressValues = Array.from({ length: 10_000 }, (_, elapsedMs) => getLoopPosition(elapsedMs).progress);

  expect(new Set(progressValues).size).toBe(31);
});
