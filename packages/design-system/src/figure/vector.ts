/** Centimeters. +x is forward, +y is up and +z is the standing figure's right. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Orthonormal axes of a body part. */
export interface Basis {
  up: Vector3;
  forward: Vector3;
  lateral: Vector3;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function addScaled(origin: Vector3, vector: Vector3, scale: number): Vector3 {
  return { x: origin.x + vector.x * scale, y: origin.y + vector.y * scale, z: origin.z + vector.z * scale };
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function normalizeVector({ x, y, z }: Vector3): Vector3 {
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return { x: x / length, y: y / length, z: z / length };
}

/** Returns the unit vector from `start` toward `end`. */
export function getDirection(start: Vector3, end: Vector3): Vector3 {
  return normalizeVector(addScaled(end, start, -1));
}

/** Returns the unit vector nearest to `vector` that is perpendicular to the unit vector `axis`. */
export function orthogonalizeVector(vector: Vector3, axis: Vector3): Vector3 {
  const dotProduct = vector.x * axis.x + vector.y * axis.y + vector.z * axis.z;
  return normalizeVector(addScaled(vector, axis, -dotProduct));
}

export function offsetPoint(origin: Vector3, basis: Basis, up: number, forward: number, lateral = 0): Vector3 {
  return addScaled(addScaled(addScaled(origin, basis.up, up), basis.forward, forward), basis.lateral, lateral);
}
