import { addDays, getEpochMsInProgramDay } from '@fitness/programs';
import type { MemberStorage } from '../database/LocalStore';
import type { Unsubscribe } from '../services/subscription';
import { activateChanges } from './activateChanges';
import { attemptSave } from './attemptSave';
import { readCurrentDay } from './currentDay';
import { updateStreakSnapshot } from './streak';

/** Keeps everything that depends on today's date current. */
interface DayTracker {
  /** Activates pending changes, advances the streak snapshot and sets the timer for the next day boundary. */
  refreshDay: () => void;
  holdActivation: () => Unsubscribe;
  stop: () => void;
}

export function createDayTracker(storage: MemberStorage, onChange: () => void): DayTracker {
  const { clock } = storage;
  const holds = new Set<symbol>();
  let cancelTimer: Unsubscribe | null = null;
  let isStopped = false;

  function scheduleNextRefresh(): void {
    const { today, dayBoundary } = readCurrentDay(storage);
    const startTime = { hour: dayBoundary.dayStartHour, minute: 0 };
    const boundaryEpochMs = getEpochMsInProgramDay(addDays(today, 1), startTime, dayBoundary);
    cancelTimer?.();
    cancelTimer = clock.setTimeout(refreshDay, boundaryEpochMs - clock.getEpochMs());
  }

  function refreshDay(): void {
    if (isStopped) return;
    const { today } = readCurrentDay(storage);
    // After a failed write the previous program and snapshot stay valid, and the next refresh repeats the write.
    attemptSave(() => {
      if (holds.size === 0) activateChanges(storage, today);
      updateStreakSnapshot(storage, today);
    });
    scheduleNextRefresh();
    onChange();
  }

  return {
    refreshDay,
    holdActivation() {
      const hold = Symbol('activation hold');
      holds.add(hold);
      return () => {
        holds.delete(hold);
        refreshDay();
      };
    },
    stop() {
      isStopped = true;
      cancelTimer?.();
    },
  };
}
