import type { SessionState } from './sessionState';

export type PhoneOrientation = 'portrait' | 'landscape';

/**
 * Returns the orientation to turn the phone to before `currentSet`, or null when it can stay as it is.
 * A suggestion that the member declined for the previous set is not repeated.
 */
export function getSuggestedOrientation(state: SessionState): PhoneOrientation | null {
  const { landscapeOk } = state.currentSet.movement;
  const wasLandscapeOk = state.lastStartedMovement?.landscapeOk ?? false;
  if (landscapeOk === state.isLandscape || landscapeOk === wasLandscapeOk) return null;
  return landscapeOk ? 'landscape' : 'portrait';
}

/** A phone that is still on its side stays unlocked between exercises, so that turning it upright is detected. */
export function isLandscapeAllowed({ ending, phase, currentSet, isLandscape }: SessionState): boolean {
  if (ending) return false;
  return currentSet.movement.landscapeOk || (isLandscape && (phase === 'rest' || phase === 'turnPhone'));
}
