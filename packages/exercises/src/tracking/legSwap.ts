import { LANDMARK_NAMES, type PoseFrame } from '@fitness/pose-estimation';
import { calculateDistance } from '../body/geometry';
import type { Skeleton } from '../body/skeleton';

/** The leg landmarks come last, in pairs of left and right. */
const FIRST_LEG_INDEX = LANDMARK_NAMES.indexOf('leftKnee');

/** Knees that are closer together cannot be told apart by their positions. */
const MIN_KNEE_GAP_TORSO_LENGTHS = 0.5;

/** Returns whether each knee of `current` is where the other knee of `previous` was. */
export function hasSwappedLegs(previous: Skeleton, current: Skeleton): boolean {
  const kneeGap = calculateDistance(previous.left.knee, previous.right.knee);
  const swappedTravel =
    calculateDistance(previous.left.knee, current.right.knee) +
    calculateDistance(previous.right.knee, current.left.knee);
  return kneeGap >= MIN_KNEE_GAP_TORSO_LENGTHS * previous.torsoLength && swappedTravel < kneeGap / 2;
}

/** Returns `frame` with the left and right knees, ankles, heels and toes exchanged. */
export function swapLegs(frame: PoseFrame): PoseFrame {
  const landmarks = frame.landmarks?.map((landmark, index, allLandmarks) => {
    if (index < FIRST_LEG_INDEX) return landmark;
    const isLeft = (index - FIRST_LEG_INDEX) % 2 === 0;
    return allLandmarks[isLeft ? index + 1 : index - 1] ?? landmark;
  });
  return { ...frame, landmarks: landmarks ?? null };
}
