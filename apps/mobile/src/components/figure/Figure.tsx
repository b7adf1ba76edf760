import { buildFigurePaths, FIGURE_PALETTES, type FigurePath, type FigurePose } from '@fitness/design-system';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { computeFloorViewBox, FigureCanvas, FigurePaths } from './FigureCanvas';

interface Drawing {
  paths: FigurePath[];
  viewBox: string;
}

const drawingCaches = { app: new WeakMap<FigurePose, Drawing>(), silhouette: new WeakMap<FigurePose, Drawing>() };

function getDrawing(pose: FigurePose, paletteName: keyof typeof drawingCaches): Drawing {
  const cache = drawingCaches[paletteName];
  const drawing = cache.get(pose) ?? {
    paths: buildFigurePaths(pose, FIGURE_PALETTES[paletteName]),
    viewBox: computeFloorViewBox([pose]),
  };
  cache.set(pose, drawing);
  return drawing;
}

interface FigureProps {
  /** Its paths are cached by object identity. */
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
