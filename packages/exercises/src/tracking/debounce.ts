const RAISE_DELAY_MS = 500;

/** A fault, or null for none, that changes only after the change has persisted, so that its text does not flicker. */
export interface DebouncedFault<Fault> {
  fault: Fault | null;
  pending: { isClearing: boolean; sinceMs: number } | null;
}

export function debounceFault<Fault>(
  state: DebouncedFault<Fault>,
  observedFault: Fault | null,
  timestampMs: number,
  clearDelayMs: number,
): DebouncedFault<Fault> {
  if (observedFault === state.fault) return { fault: observedFault, pending: null };

  const isClearing = observedFault === null;
  const pending = state.pending?.isClearing === isClearing ? state.pending : { isClearing, sinceMs: timestampMs };
  const delayMs = isClearing ? clearDelayMs : RAISE_DELAY_MS;
  return timestampMs - pending.sinceMs >= delayMs ? { fault: observedFault, pending: null } : { ...state, pending };
}
