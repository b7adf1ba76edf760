import { computeViewBox, type FigurePose } from '@fitness/design-system';

const JOINT_PADDING_CM = 14;

/** Returns the SVG view box around `poses`. Its bottom edge is the floor, or the mat's front edge if there is a mat. */
export function computeFloorViewBox(poses: readonly FigurePose[]): string {
  const [left, top, width] = computeViewBox(poses, JOINT_PADDING_CM);
  const [, unpaddedTop, , unpaddedHeight] = computeViewBox(poses, 0);
  const bottom = Math.max(0, unpaddedTop + unpaddedHeight);
  return [left, top, width, bottom - top].join(' ');
}
