import type { PositionHint } from '@fitness/exercises';
import { isCameraNeeded, type SessionState } from '@fitness/programs';

/** What the HUD shows in place of the camera preview. */
type HudPanel = 'pause' | 'rest' | 'turnPhone';

/** `fault` is a rejected rep, or a form fault that has stopped a hold. */
export type TrackingTone = 'idle' | 'hint' | 'fault' | 'counting';

export function selectPanel(state: SessionState): HudPanel | null {
  // A member who returns from an absence needs the preview to get back into position.
  const isReturning = isCameraNeeded(state) && state.status.hint !== 'stepIntoView';
  if (state.pause) return isReturning ? null : 'pause';
  return state.phase === 'rest' || state.phase === 'turnPhone' ? state.phase : null;
}

/** Returns the hint to show. The member may leave the position once the set is complete. */
export function selectHint(state: SessionState): PositionHint | null {
  return state.phase === 'tracking' && selectPanel(state) === null ? state.status.hint : null;
}

export function selectTrackingTone(state: SessionState): TrackingTone {
  if (selectPanel(state)) return 'idle';
  if (selectHint(state)) return 'hint';
  return state.rejection || state.status.formFault ? 'fault' : 'counting';
}
