/** The interval at 6 frames a second, rounded up to allow for timestamp jitter. */
const MAX_FRAME_INTERVAL_MS = 170;
const INTERVAL_COUNT = 5;

/** `intervalMs` is 0 for the first frame, which has no interval. */
export function appendInterval(intervalsMs: readonly number[], intervalMs: number): number[] {
  return intervalMs === 0 ? [] : [...intervalsMs, intervalMs].slice(-INTERVAL_COUNT);
}

/** A majority of the recent intervals must be long, so that one dropped frame does not pause counting. */
export function isFrameRateLow(intervalsMs: readonly number[]): boolean {
  return intervalsMs.filter((intervalMs) => intervalMs > MAX_FRAME_INTERVAL_MS).length > intervalsMs.length / 2;
}

export function isAfterFrameGap(intervalsMs: readonly number[]): boolean {
  return (intervalsMs.at(-1) ?? 0) > MAX_FRAME_INTERVAL_MS;
}
