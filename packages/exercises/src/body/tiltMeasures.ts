import type { Body } from './body';
import { calculatePitch, calculateTilt } from './geometry';

/** The trunk's angle from vertical: positive forward in a side view, and toward the working side in a front view. */
export function measureTrunkTilt({ chest, pelvis }: Body): number {
  return calculateTilt(pelvis, chest);
}

/** The angle from vertical of the ankle-shoulder line: 0 when standing, 90 when prone and -90 when supine. */
export function measureBodyTilt({ working }: Body): number {
  return calculateTilt(working.ankle, working.shoulder);
}

/** The shin's angle from vertical, positive when the knee is ahead of the ankle. */
export function measureShinTilt({ working }: Body): number {
  return calculateTilt(working.ankle, working.knee);
}

/** How much further the trunk leans than the shin. The two are parallel in an ideal squat. */
export function measureTrunkToShinAngle(body: Body): number {
  return measureTrunkTilt(body) - measureShinTilt(body);
}

/** The shoulder line's angle from horizontal in a front view, positive when the working shoulder is higher. */
export function measureShoulderTilt({ working, other }: Body): number {
  return calculatePitch(other.shoulder, working.shoulder) - 90;
}

/** The thigh's angle from straight down, which is 90 when it is level. */
export function measureThighPitch({ working }: Body): number {
  return calculatePitch(working.hip, working.knee);
}

/** The angle of the hip-ankle line from straight down. */
export function measureLegPitch({ working }: Body): number {
  return calculatePitch(working.hip, working.ankle);
}

/** The ankle-toe line's angle below horizontal, which grows as the heel lifts. */
export function measureFootSlope({ working }: Body): number {
  return 90 - calculatePitch(working.ankle, working.toe);
}

/** The upper arm's angle from straight up, in 0..180 degrees. */
export function measureArmDrop({ working }: Body): number {
  return Math.abs(calculateTilt(working.shoulder, working.elbow));
}
