import type { FigurePalette } from './palettes';
import type { FigureView } from './pose';
import type { FigurePath } from './shape';
import { toRadians } from './vector';
import type { FigureViewBox } from './viewBox';

const WALL_DISTANCE_CM = 110;
const MIN_HORIZON_HEIGHT_CM = 8;
const BASEBOARD_HEIGHT_CM = 8;

/** Returns a wall, baseboard and floor that fill `viewBox`, or no paths if `palette` has no room. */
export function buildRoomPaths(view: FigureView, viewBox: FigureViewBox, { room }: FigurePalette): FigurePath[] {
  if (!room) return [];
  const [x, y, width, height] = viewBox;
  const horizonY = -MIN_HORIZON_HEIGHT_CM - WALL_DISTANCE_CM * Math.sin(toRadians(view.elevation));
  const buildBand = (top: number, fill: string): FigurePath => ({
    d: `M${x} ${top}h${width}V${y + height}H${x}Z`,
    fill,
  });
  return [
    buildBand(y, room.wall),
    buildBand(horizonY - BASEBOARD_HEIGHT_CM, room.baseboard),
    buildBand(horizonY, room.floor),
  ];
}
