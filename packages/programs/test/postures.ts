import { getShallowProgress } from '@fitness/exercises';
import type { SessionSet } from '../src';

export const SCRIPTED_FRAME_RATE = 15;

const TRAVEL_MS = 1000;
const DWELL_MS = 600;

export type Placement = 'inPosition' | 'tooClose' | 'tooFar' | 'wrongView' | 'outOfFrame';

/** What the scripted member does in one frame. */
export interface Posture {
  placement: Placement;
  stageIndex: number;
  /** 0 is the start pose and 1 the full range. */
  progress: number;
}

export function createStartPosture(placement: Placement): Posture {
  return { placement, stageIndex: 0, progress: 0 };
}

function countFrames(durationMs: number): number {
  return Math.round((durationMs / 1000) * SCRIPTED_FRAME_RATE);
}

export function repeatPosture(posture: Posture, durationMs: number): Posture[] {
  return Array.from({ length: countFrames(durationMs) }, () => posture);
}

/** Returns one posture per frame of one rep, which takes 3.2 s plus any hold. */
export function listRepPostures(set: SessionSet, stageIndex: number, isShallow: boolean): Posture[] {
  const peakProgress = isShallow ? getShallowProgress(set.movement, { stageIndex, range: set.item }) : 1;
  const holdMs = isShallow ? 0 : (set.item?.holdSeconds ?? 0) * 1000;
  const createPosture = (progress: number): Posture => ({ placement: 'inPosition', stageIndex, progress });
  const frameCount = countFrames(TRAVEL_MS);
  const outwardPostures = Array.from({ length: frameCount }, (_, frameIndex) =>
    createPosture((peakProgress * (1 - Math.cos((Math.PI * frameIndex) / frameCount))) / 2),
  );
  return [
    ...outwardPostures,
    ...repeatPosture(createPosture(peakProgress), DWELL_MS + holdMs),
    ...[...outwardPostures].reverse(),
    ...repeatPosture(createPosture(0), DWELL_MS),
  ];
}
