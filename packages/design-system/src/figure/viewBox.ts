import { computeMatCorners } from './mat';
import type { FigurePose } from './pose';
import { computePropFaces } from './prop';
import { createRig } from './rig';
import type { Point } from './shape';

/** An SVG view box in centimeters. The floor is at y = 0, and the figure is above it at negative y. */
export type FigureViewBox = readonly [x: number, y: number, width: number, height: number];

const DEFAULT_PADDING_CM = 16;

function listBoundingPoints(pose: FigurePose, paddingCm: number): Point[] {
  const rig = createRig(pose);
  const jointCorners = Object.values(rig.joints)
    .map(rig.project)
    .flatMap(({ x, y }) => [
      { x: x - paddingCm, y: y - paddingCm },
      { x: x + paddingCm, y: y + paddingCm },
    ]);
  return [...jointCorners, ...computeMatCorners(rig), ...computePropFaces(rig, pose.prop).flat()];
}

/** Returns the smallest view box that encloses every pose's mat, and its joints plus `paddingCm`. */
export function computeViewBox(poses: readonly FigurePose[], paddingCm = DEFAULT_PADDING_CM): FigureViewBox {
  const points = poses.flatMap((pose) => listBoundingPoints(pose, paddingCm));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const minX = Math.min(...xValues);
  const minY = Math.min(...yValues);
  return [minX, minY, Math.max(...xValues) - minX, Math.max(...yValues) - minY];
}

/**
 * Returns a view box of `aspectRatio` (width / height) with the same center as `viewBox`, which spans `fillFraction`
 * of its width or height, whichever is tighter.
 */
export function fitViewBox(viewBox: FigureViewBox, aspectRatio: number, fillFraction = 1): FigureViewBox {
  const [x, y, width, height] = viewBox;
  const fittedWidth = Math.max(width, height * aspectRatio) / fillFraction;
  const fittedHeight = fittedWidth / aspectRatio;
  return [x - (fittedWidth - width) / 2, y - (fittedHeight - height) / 2, fittedWidth, fittedHeight];
}
