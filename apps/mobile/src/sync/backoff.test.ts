import { expect, it } from 'vitest';
import { getRemainingDelayMs, getRetryDelayMs } from './backoff';

it.each([
  [1, 30_000],
  [2, 120_000],
  [3, 600_000],
  [4, 3_600_000],
  [50, 3_600_000],
])('after %i failures waits %i ms', (failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});

it.each([
  ['before nextTryAt', '2027-01-14T11:59:50Z', 10_000],
  ['after nextTryAt', '2027-01-14T12:00:01Z', 0],
  ['after the clock was set back by a day', '2027-01-13T12:00:00Z', 0],
])('calculates the remaining delay %s', (_, now, expectedDelayMs) => {
  const item = { attempts: 1, nextTryAt: '2027-01-14T12:00:00Z' };

  expect(getRemainingDelayMs(item, Date.parse(now))).toBe(expectedDelayMs);
});
