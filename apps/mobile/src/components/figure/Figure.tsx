import { buildFigurePaths, FIGURE_PALETTES, type FigurePath, type FigurePose } from '@fitness/design-system';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FigureCanvas, FigurePaths } from './FigureCanvas';
import { computeFloorViewBox } from './floorViewBox';

interface Drawing {
  paths: FigurePath[];
  viewBox: string;
}

// The cache is bounded, because the app draws a fixed set of static poses.
const drawingCache = new Map<string, Drawing>();

function getDrawing(pose: FigurePose, paletteName: keyof typeof FIGURE_PALETTES): Drawing {
  const key = JSON.stringify([pose, paletteName]);
  const drawing = drawingCache.get(key) ?? {
    paths: buildFigurePaths(pose, FIGURE_PALETTES[paletteName]),
    viewBox: computeFloorViewBox([pose]),
  };
  drawingCache.set(key, drawing);
  return drawing;
}

interface FigureProps {
  pose: FigurePose;
  isSilhouette?: boolean;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent, or the box of `style`, and stands on that box's bottom edge unless `isCentered` is set. */
export function Figure({ pose, isSilhouette, isCentered, style }: FigureProps): ReactNode {
  const { paths, viewBox } = getDrawing(pose, isSilhouette ? 'silhouette' : 'app');
  return (
    <FigureCanvas viewBox={viewBox} isCentered={isCentered} style={style}>
      <FigurePaths paths={paths} />
    </FigureCanvas>
  );
}
