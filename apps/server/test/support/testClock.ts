import type { Clock } from '../../src/clock';

/** Thursday, 14:20 in America/Los_Angeles. */
const DEFAULT_EPOCH_MS = Date.parse('2027-01-14T22:20:00.000Z');

export interface TestClock extends Clock {
  setEpochMs(epochMs: number): void;
  advanceBy(durationMs: number): void;
  reset(): void;
}

export function createTestClock(initialEpochMs = DEFAULT_EPOCH_MS): TestClock {
  let currentEpochMs = initialEpochMs;
  return {
    now: () => new Date(currentEpochMs),
    setEpochMs(epochMs) {
      currentEpochMs = epochMs;
    },
    advanceBy(durationMs) {
      currentEpochMs += durationMs;
    },
    reset() {
      currentEpochMs = initialEpochMs;
    },
  };
}
