import type { SessionState } from './sessionState';

export type PhoneOrientation = 'portrait' | 'landscape';

/**
 * Returns the orientation to turn the phone to before `currentSet`, or null when it can stay as it is.
 * Landscape is optional, so it is not suggested again to a member who has just declined it.
 */
export function getSuggestedOrientation(state: SessionState): PhoneOrientation | null {
  const { landscapeOk } = state.currentSet.movement;
  if (state.isLandscape) return landscapeOk ? null : 'portrait';
  const hasDeclinedLandscape = state.previousSets.at(-1)?.movement.landscapeOk ?? false;
  return landscapeOk && !hasDeclinedLandscape ? 'landscape' : null;
}

/** A phone that is still on its side stays unlocked between exercises, so that turning it upright is detected. */
export function isLandscapeAllowed({ ending, phase, currentSet, isLandscape }: SessionState): boolean {
  if (ending) return false;
  return currentSet.movement.landscapeOk || (isLandscape && (phase === 'rest' || phase === 'turnPhone'));
}
