import { buildFigurePaths, computeViewBox } from '@fitness/design-system';
import { getDemonstrationPose, type Movement } from '@fitness/exercises';
import type { ViewSize } from '@fitness/pose-estimation';
import { useMemo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

interface DiagramFigureProps {
  movement: Movement;
  centerX: number;
  floorY: number;
  maxSize: ViewSize;
}

/** The start pose of `movement`, in the coordinates of the enclosing SVG. */
export function DiagramFigure({ movement, centerX, floorY, maxSize }: DiagramFigureProps): ReactNode {
  const pose = useMemo(() => getDemonstrationPose(movement, { progress: 0 }), [movement]);
  const paths = useMemo(() => buildFigurePaths(pose), [pose]);
  const [left, top, width] = computeViewBox([pose]);
  const scale = Math.min(maxSize.width / width, maxSize.height / -top);
  return (
    <G transform={`translate(${centerX - (left + width / 2) * scale} ${floorY}) scale(${scale})`}>
      {paths.map(({ d, fill }, index) => (
        <Path key={index} d={d} fill={fill} />
      ))}
    </G>
  );
}
