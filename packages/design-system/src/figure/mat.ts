import type { ProjectedPoint, Rig } from './rig';

const MIN_ELEVATION_DEGREES = 15;
const MARGINS_CM = { back: 32, front: 8, side: 6 };

/** Returns the projected corners of the floor mat, or none if the view is below `MIN_ELEVATION_DEGREES`. */
export function computeMatCorners({ joints, view, project }: Rig): ProjectedPoint[] {
  if (view.elevation < MIN_ELEVATION_DEGREES) return [];
  const xValues = Object.values(joints).map(({ x }) => x);
  const zValues = Object.values(joints).map(({ z }) => z);
  const minX = Math.min(...xValues) - MARGINS_CM.back;
  const maxX = Math.max(...xValues) + MARGINS_CM.front;
  const minZ = Math.min(...zValues) - MARGINS_CM.side;
  const maxZ = Math.max(...zValues) + MARGINS_CM.side;
  return [
    project({ x: minX, y: 0, z: minZ }),
    project({ x: minX, y: 0, z: maxZ }),
    project({ x: maxX, y: 0, z: maxZ }),
    project({ x: maxX, y: 0, z: minZ }),
  ];
}
