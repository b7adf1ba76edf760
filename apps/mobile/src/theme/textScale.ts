import { LARGE_TEXT_SCALE } from '@fitness/design-system';
import { use } from 'react';
import { TextScaleContext } from '../services/TextScaleContext';

/** Returns the system's text scale, limited to `maxScale`. */
export function useTextScale(maxScale: number): number {
  return Math.min(use(TextScaleContext), maxScale);
}

export function useIsLargeText(): boolean {
  return use(TextScaleContext) >= LARGE_TEXT_SCALE;
}
