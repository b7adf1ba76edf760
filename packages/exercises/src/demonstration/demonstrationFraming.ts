import { computeViewBox, fitViewBox, type FigureViewBox } from '@fitness/design-system';
import type { Side } from '../identifiers';
import type { Movement } from '../movement';
import { getDemonstrationPose } from './demonstrationPose';

const FRAME_FILL_FRACTION = 0.9;

/**
 * Returns the view box of a camera with `aspectRatio` (width / height) that sees the whole movement from a distance
 * that passes the position check.
 */
export function getCameraViewBox(movement: Movement, side: Side | null, aspectRatio: number): FigureViewBox {
  const poses = movement.stages.flatMap((_, stageIndex) =>
    [0, 0.5, 1].map((progress) => getDemonstrationPose(movement, { progress, side, stageIndex })),
  );
  return fitViewBox(computeViewBox(poses), aspectRatio, FRAME_FILL_FRACTION);
}
