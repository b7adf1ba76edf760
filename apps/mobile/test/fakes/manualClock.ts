import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/services/subscription';

export interface ManualClock extends Clock {
  /** Runs every timer that is due within `durationMs`, in order. */
  advanceBy(durationMs: number): void;
  /** Advances time without running timers, as in a suspended app. Each overdue timer runs once at the next `advanceBy`. */
  suspendFor(durationMs: number): void;
  /** Changes the wall clock only. Monotonic time and timers are unaffected. */
  setEpochMs(epochMs: number): void;
  setTimeZone(timeZone: string): void;
}

interface Timer {
  callback: () => void;
  dueMs: number;
  intervalMs: number | null;
}

export function createManualClock(initialEpochMs: number, initialTimeZone: string): ManualClock {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let epochOffsetMs = initialEpochMs;
  let currentTimeZone = initialTimeZone;

  function addTimer(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  function findNextTimer(endMs: number): Timer | undefined {
    return [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  function advanceBy(durationMs: number): void {
    const endMs = monotonicMs + durationMs;
    for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
      monotonicMs = Math.max(monotonicMs, timer.dueMs);
      if (timer.intervalMs === null) timers.delete(timer);
      else timer.dueMs = monotonicMs + timer.intervalMs;
      timer.callback();
    }
    monotonicMs = endMs;
  }

  return {
    getEpochMs: () => Math.round(epochOffsetMs + monotonicMs),
    getMonotonicMs: () => monotonicMs,
    getTimeZone: () => currentTimeZone,
    setTimeout: (callback, delayMs) => addTimer({ callback, dueMs: monotonicMs + delayMs, intervalMs: null }),
    setInterval: (callback, intervalMs) => addTimer({ callback, dueMs: monotonicMs + intervalMs, intervalMs }),
    advanceBy,
    suspendFor(durationMs) {
      monotonicMs += durationMs;
    },
    setEpochMs(epochMs) {
      epochOffsetMs = epochMs - monotonicMs;
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
