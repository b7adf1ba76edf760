import type { FigureProp } from './pose';
import type { ProjectedPoint, Rig } from './rig';

type Range = readonly [min: number, max: number];

function listCorners([minA, maxA]: Range, [minB, maxB]: Range): [number, number][] {
  return [
    [minA, minB],
    [maxA, minB],
    [maxA, maxB],
    [minA, maxB],
  ];
}

/** Returns the projected corners of each of the six faces of `prop`. */
export function computePropFaces({ project }: Rig, prop: FigureProp | undefined): ProjectedPoint[][] {
  if (!prop) return [];
  const yRange: Range = [0, prop.height];
  return [
    ...prop.x.map((x) => listCorners(yRange, prop.z).map(([y, z]) => project({ x, y, z }))),
    ...yRange.map((y) => listCorners(prop.x, prop.z).map(([x, z]) => project({ x, y, z }))),
    ...prop.z.map((z) => listCorners(prop.x, yRange).map(([x, y]) => project({ x, y, z }))),
  ];
}
