import type { IsoDateTime } from '@fitness/programs';
import type { Clock } from '../services/Clock';

/** Returns the wall-clock time `offsetMs` from now. */
export function getIsoDateTime(clock: Clock, offsetMs = 0): IsoDateTime {
  return new Date(clock.getEpochMs() + offsetMs).toISOString();
}
