/** A position in pixels, with y upward. */
export interface Point {
  x: number;
  y: number;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function calculateDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function calculateMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** Returns the direction from `start` to `end` in -180..180 degrees: 0 is down, 90 is +x and 180 is up. */
export function calculatePitch(start: Point, end: Point): number {
  return toDegrees(Math.atan2(end.x - start.x, start.y - end.y));
}

/** Returns the angle from vertical of the segment from `bottom` to `top`, in degrees, positive toward +x. */
export function calculateTilt(bottom: Point, top: Point): number {
  return toDegrees(Math.atan2(top.x - bottom.x, top.y - bottom.y));
}

/** Returns the counterclockwise angle at `b` from BC to BA in 0..360 degrees, which continues past straight. */
export function calculateDirectedAngle(a: Point, b: Point, c: Point): number {
  return (calculatePitch(b, a) - calculatePitch(b, c) + 360) % 360;
}

/** Returns the angle at `b` between BA and BC in 0..180 degrees. */
export function calculateJointAngle(a: Point, b: Point, c: Point): number {
  const degrees = calculateDirectedAngle(a, b, c);
  return Math.min(degrees, 360 - degrees);
}
