import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Wall-clock time. It jumps when the member or the network changes the phone's clock. */
  getEpochMs(): number;
  /** Time since an arbitrary origin. It never jumps, so use it for durations. */
  getMonotonicMs(): number;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
