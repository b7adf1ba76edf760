export const CUE_INTERVAL_MS = 2000;

/** A cue that waits longer than `maxAgeMs` no longer describes what the member is doing. */
const CUE_KINDS = {
  guidance: { priority: 0, maxAgeMs: 500 },
  count: { priority: 1, maxAgeMs: 1500 },
  rejection: { priority: 2, maxAgeMs: 2000 },
  position: { priority: 3, maxAgeMs: 3000 },
  transition: { priority: 4, maxAgeMs: 3000 },
  safety: { priority: 5, maxAgeMs: 3000 },
};

export interface SpokenCue {
  kind: keyof typeof CUE_KINDS;
  text: string;
}

export interface CueQueue {
  pending: (SpokenCue & { enqueuedAtMs: number }) | null;
  /** The cue to speak. Its identity changes once per utterance. */
  released: (SpokenCue & { releasedAtMs: number }) | null;
}

export const EMPTY_CUE_QUEUE: CueQueue = { pending: null, released: null };

export function getSilenceMs({ released }: CueQueue, nowMs: number): number {
  return released ? nowMs - released.releasedAtMs : Infinity;
}

/** Keeps the more important of `cue` and the pending cue, or the newer one when they are equally important. */
export function enqueueCue(queue: CueQueue, cue: SpokenCue, nowMs: number): CueQueue {
  if (queue.pending && CUE_KINDS[queue.pending.kind].priority > CUE_KINDS[cue.kind].priority) return queue;
  return { ...queue, pending: { ...cue, enqueuedAtMs: nowMs } };
}

/** Releases the pending cue once `CUE_INTERVAL_MS` has passed since the previous one, unless it is stale. */
export function releaseCue(queue: CueQueue, nowMs: number): CueQueue {
  if (!queue.pending) return queue;
  const { kind, text, enqueuedAtMs } = queue.pending;
  if (nowMs - enqueuedAtMs > CUE_KINDS[kind].maxAgeMs) return { ...queue, pending: null };
  if (getSilenceMs(queue, nowMs) < CUE_INTERVAL_MS) return queue;
  return { pending: null, released: { kind, text, releasedAtMs: nowMs } };
}
