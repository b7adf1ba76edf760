import type { Body } from './body';
import {
  calculateDirectedAngle,
  calculateJointAngle,
  calculateMidpoint,
  calculatePitch,
  calculateTilt,
  toDegrees,
} from './geometry';
import type { SideJoints } from './skeleton';

/** An angle in degrees, or a distance in torso lengths, which is independent of the camera's distance. */
export type Measure = (body: Body) => number;

/** Returns `measure` applied to the side that is not working. */
export function applyToOtherSide(measure: Measure): Measure {
  return (body) => measure({ ...body, working: body.other, other: body.working });
}

export function measureKneeAngle({ working }: Body): number {
  return calculateJointAngle(working.hip, working.knee, working.ankle);
}

/** Exceeds 180 when the thigh is behind the trunk line. */
export function measureHipAngle({ working }: Body): number {
  return calculateDirectedAngle(working.shoulder, working.hip, working.knee);
}

export function measureAnkleAngle({ working }: Body): number {
  return calculateJointAngle(working.knee, working.ankle, working.toe);
}

export function measureElbowAngle({ working }: Body): number {
  return calculateJointAngle(working.shoulder, working.elbow, working.wrist);
}

/** -90..270: negative with the arm behind or across the trunk, and above 180 past overhead. */
export function measureShoulderAngle({ working }: Body): number {
  const degrees = calculateDirectedAngle(working.elbow, working.shoulder, working.hip);
  return degrees > 270 ? degrees - 360 : degrees;
}

export function measureArmAsymmetry({ working, other }: Body): number {
  const workingDegrees = calculateJointAngle(working.hip, working.shoulder, working.elbow);
  return Math.abs(workingDegrees - calculateJointAngle(other.hip, other.shoulder, other.elbow));
}

/** The thigh's outward angle from the trunk line. */
export function measureHipAbduction({ working, chest, pelvis }: Body): number {
  return calculatePitch(working.hip, working.knee) - calculatePitch(chest, pelvis);
}

export function measureBodyLineAngle({ working }: Body): number {
  return calculateJointAngle(working.shoulder, working.hip, working.ankle);
}

/** The bend of the shoulder-hip-ankle line: positive when the hips sag and negative when they pike. */
export function measureHipSag({ working }: Body): number {
  return calculateDirectedAngle(working.shoulder, working.hip, working.ankle) - 180;
}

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

/** The sole's angle from horizontal, positive when the heel is above the toe. */
export function measureHeelLift({ working: { heel, toe } }: Body): number {
  return toDegrees(Math.atan2(heel.y - toe.y, Math.abs(toe.x - heel.x)));
}

/** How far the working ankle is ahead of the other, in torso lengths. */
export function measureStride({ working, other, torsoLength }: Body): number {
  return (working.ankle.x - other.ankle.x) / torsoLength;
}

/** How far the working ankle is above the other, in torso lengths. */
export function measureFootHeight({ working, other, torsoLength }: Body): number {
  return (working.ankle.y - other.ankle.y) / torsoLength;
}

/** How far the hips are above the knees, in torso lengths: about 0.9 when standing and 0 when seated. */
export function measureHipHeight({ working, other, pelvis, torsoLength }: Body): number {
  return (pelvis.y - calculateMidpoint(working.knee, other.knee).y) / torsoLength;
}

/** The knee's height above the hips, as the angle that it subtends at one torso length. */
export function measureKneeElevation(body: Body): number {
  return calculateElevation(body, body.working.knee.y);
}

/** The foot's height above the hips, as the angle that it subtends at one torso length. */
export function measureFootElevation(body: Body): number {
  return calculateElevation(body, calculateFootY(body.working));
}

function calculateFootY({ ankle, heel, toe }: SideJoints): number {
  return (ankle.y + heel.y + toe.y) / 3;
}

function calculateElevation({ pelvis, torsoLength }: Body, y: number): number {
  return toDegrees(Math.atan2(y - pelvis.y, torsoLength));
}

export function measureKneeFlexion(body: Body): number {
  return 180 - measureKneeAngle(body);
}

export function measureHipFlexion(body: Body): number {
  return 180 - measureHipAngle(body);
}

/** The knee angle of a raised leg. It uses the higher ankle, because the model swaps the ankles when the knees overlap. */
export function measureRaisedKneeAngle({ working, other }: Body): number {
  const raisedAnkle = working.ankle.y >= other.ankle.y ? working.ankle : other.ankle;
  return calculateJointAngle(working.hip, working.knee, raisedAnkle);
}

/** The upper arm's angle from straight up, in 0..180 degrees. */
export function measureArmDrop({ working }: Body): number {
  return Math.abs(calculateTilt(working.shoulder, working.elbow));
}

/** The hanging shin's angle from vertical in a front view, positive when the foot is outside the knee. */
export function measureInternalRotation({ working }: Body): number {
  return calculatePitch(working.knee, working.ankle);
}

export function measureExternalRotation(body: Body): number {
  return -measureInternalRotation(body);
}
