export const DURATIONS_MS = {
  press: 90,
  fade: 120,
  slide: 240,
  completion: 600,
  loadingDelay: 200,
  shimmer: 1200,
} as const;
