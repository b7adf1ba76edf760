import type { Body } from './body';

/** An angle in degrees, or a distance in torso lengths, which is independent of the camera's distance. */
export type Measure = (body: Body) => number;

/** Returns `measure` applied to the side that is not working. */
export function applyToOtherSide(measure: Measure): Measure {
  return (body) => measure({ ...body, working: body.other, other: body.working });
}
