import { expect, it } from 'vitest';
import { calculateMeanQuality } from './meanQuality';

it('weights each result by its verified reps', () => {
  const results = [
    { repsVerified: 3, meanQuality: 1 },
    { repsVerified: 1, meanQuality: 0.5 },
  ];

  expect(calculateMeanQuality(results)).toBe(0.875);
});

it('leaves out verified reps that were uploaded without a quality', () => {
  const results = [
    { repsVerified: 8, meanQuality: 0 },
    { repsVerified: 2, meanQuality: 0.75 },
  ];

  expect(calculateMeanQuality(results)).toBe(0.75);
});
