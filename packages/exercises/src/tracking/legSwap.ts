import { LANDMARK_NAMES, type PoseFrame } from '@fitness/pose-estimation';

/** The leg landmarks come last, in pairs of left and right. */
const FIRST_LEG_INDEX = LANDMARK_NAMES.indexOf('leftKnee');

/** Returns `frame` with the left and right knees, ankles, heels and toes exchanged. */
export function swapLegs(frame: PoseFrame): PoseFrame {
  const landmarks = frame.landmarks?.map((landmark, index, allLandmarks) => {
    if (index < FIRST_LEG_INDEX) return landmark;
    const isLeft = (index - FIRST_LEG_INDEX) % 2 === 0;
    return allLandmarks[isLeft ? index + 1 : index - 1] ?? landmark;
  });
  return { ...frame, landmarks: landmarks ?? null };
}
