import { buildFigurePaths } from './figurePaths';
import { FIGURE_PALETTES, type FigurePalette } from './palettes';
import type { FigurePose } from './pose';
import { buildRoomPaths } from './roomPaths';
import { computeViewBox, type FigureViewBox } from './viewBox';

interface FigureSvgOptions {
  palette?: FigurePalette;
  viewBox?: FigureViewBox;
  width?: number;
  height?: number;
}

const DEFAULT_PIXELS_PER_CM = 2;

/** Returns a standalone SVG document of `pose`, in front of the room if `options.palette` has one. */
export function renderFigureSvg(pose: FigurePose, options: FigureSvgOptions = {}): string {
  const { palette = FIGURE_PALETTES.app, viewBox = computeViewBox([pose]) } = options;
  const { width = viewBox[2] * DEFAULT_PIXELS_PER_CM, height = viewBox[3] * DEFAULT_PIXELS_PER_CM } = options;
  const elements = [...buildRoomPaths(pose.view, viewBox, palette), ...buildFigurePaths(pose, palette)]
    .map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`)
    .join('');
  const attributes = `width="${width}" height="${height}" viewBox="${viewBox.join(' ')}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${elements}</svg>`;
}
