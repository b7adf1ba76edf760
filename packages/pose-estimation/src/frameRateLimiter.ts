export const MAX_ANALYSIS_FRAME_RATE = 15;
const ANALYSIS_INTERVAL_MS = 1000 / MAX_ANALYSIS_FRAME_RATE;
/** Without it, a frame that arrives 1 ms early would be skipped, and a 30 fps camera would yield 10 frames a second. */
const JITTER_TOLERANCE_MS = 10;

/** Returns a predicate that accepts at most `MAX_ANALYSIS_FRAME_RATE` timestamps a second on average. */
export function createFrameRateLimiter(): (timestampMs: number) => boolean {
  'worklet';
  let acceptedMs = -Infinity;
  let dueMs = -Infinity;
  return (timestampMs) => {
    const hasClockRestarted = timestampMs < acceptedMs;
    if (hasClockRestarted) dueMs = -Infinity;
    if (timestampMs < dueMs) return false;
    acceptedMs = timestampMs;
    dueMs = Math.max(dueMs, timestampMs - JITTER_TOLERANCE_MS) + ANALYSIS_INTERVAL_MS;
    return true;
  };
}
