import { calculateTolerance } from '../personalRange';
import type { Reading } from './sample';

/** Frames within twice the tolerance of the target, and those of them within the tolerance. */
export interface QualityTally {
  nearFrameCount: number;
  withinFrameCount: number;
}

export const EMPTY_QUALITY_TALLY: QualityTally = { nearFrameCount: 0, withinFrameCount: 0 };

export function addToQualityTally(tally: QualityTally, { progress, range }: Reading): QualityTally {
  const tolerance = calculateTolerance(range);
  return {
    nearFrameCount: tally.nearFrameCount + Number(1 - progress <= 2 * tolerance),
    withinFrameCount: tally.withinFrameCount + Number(1 - progress <= tolerance),
  };
}

export function calculateQuality({ nearFrameCount, withinFrameCount }: QualityTally): number {
  return nearFrameCount === 0 ? 0 : withinFrameCount / nearFrameCount;
}
