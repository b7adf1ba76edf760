import { buildFigurePaths, computeViewBox, type FigurePose, type FigureViewBox } from '@fitness/design-system';
import type { ReactNode } from 'react';

interface FigureProps {
  pose: FigurePose;
  viewBox?: FigureViewBox;
}

/** Draws `pose` as large as its container allows. */
export function Figure({ pose, viewBox = computeViewBox([pose]) }: FigureProps): ReactNode {
  return (
    <svg viewBox={viewBox.join(' ')} width="100%" height="100%" display="block" aria-hidden>
      {buildFigurePaths(pose).map((path, index) => (
        <path key={index} {...path} />
      ))}
    </svg>
  );
}
