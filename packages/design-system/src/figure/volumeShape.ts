import type { Ellipsoid } from './anatomy';
import type { Rig } from './rig';
import { formatPolygon, formatVertex, LIGHT_DIRECTION, listUnitVectors, type Point, type Shape } from './shape';
import { offsetPoint, type Basis, type Vector3 } from './vector';

/** The point of a projected ellipsoid that is farthest along one of `OUTLINE_NORMALS`. */
interface SupportPoint extends Point {
  /** The point's coordinate along that normal. */
  extent: number;
  /** The point's displacement per centimeter of inset. */
  insetX: number;
  insetY: number;
}

const OUTLINE_NORMALS = listUnitVectors(36, 0, 10);

function computeOutline(rig: Rig, origin: Vector3, basis: Basis, ellipsoid: Ellipsoid): SupportPoint[] {
  const [upOffset, forwardOffset, upRadius, forwardRadius, lateralRadius] = ellipsoid;
  const center = rig.project(offsetPoint(origin, basis, upOffset, forwardOffset));
  const upAxis = rig.project(basis.up);
  const forwardAxis = rig.project(basis.forward);
  const lateralAxis = rig.project(basis.lateral);

  return OUTLINE_NORMALS.map((normal) => {
    const upWeight = (upAxis.x * normal.x + upAxis.y * normal.y) * upRadius;
    const forwardWeight = (forwardAxis.x * normal.x + forwardAxis.y * normal.y) * forwardRadius;
    const lateralWeight = (lateralAxis.x * normal.x + lateralAxis.y * normal.y) * lateralRadius;
    const distance = Math.sqrt(upWeight * upWeight + forwardWeight * forwardWeight + lateralWeight * lateralWeight);
    const up = upWeight / distance;
    const forward = forwardWeight / distance;
    const lateral = lateralWeight / distance;
    return {
      x:
        center.x +
        upAxis.x * up * upRadius +
        forwardAxis.x * forward * forwardRadius +
        lateralAxis.x * lateral * lateralRadius,
      y:
        center.y +
        upAxis.y * up * upRadius +
        forwardAxis.y * forward * forwardRadius +
        lateralAxis.y * lateral * lateralRadius,
      extent: center.x * normal.x + center.y * normal.y + distance,
      insetX: LIGHT_DIRECTION.x - (upAxis.x * up + forwardAxis.x * forward + lateralAxis.x * lateral),
      insetY: LIGHT_DIRECTION.y - (upAxis.y * up + forwardAxis.y * forward + lateralAxis.y * lateral),
    };
  });
}

/** Both outlines are sampled at the same normals, so their convex hull takes the farther point at each normal. */
function computeConvexHull(first: readonly SupportPoint[], second: readonly SupportPoint[]): SupportPoint[] {
  return first.map((point, index) => {
    const other = second[index] ?? point;
    return other.extent > point.extent ? other : point;
  });
}

/** Returns the convex hulls of consecutive `ellipsoids`, or the outline of a single one. */
export function createVolumeShape(rig: Rig, origin: Vector3, basis: Basis, ellipsoids: readonly Ellipsoid[]): Shape {
  const outlines = ellipsoids.map((ellipsoid) => computeOutline(rig, origin, basis, ellipsoid));
  const hulls = outlines.slice(1).map((outline, index) => computeConvexHull(outline, outlines[index] ?? outline));
  const polygons = hulls.length > 0 ? hulls : outlines;

  return (inset) =>
    polygons
      .map((polygon) => polygon.map(({ x, y, insetX, insetY }) => formatVertex(x + insetX * inset, y + insetY * inset)))
      .map(formatPolygon)
      .join('');
}
