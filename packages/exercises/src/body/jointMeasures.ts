import type { Body } from './body';
import { calculateDirectedAngle, calculateJointAngle, calculatePitch } from './geometry';

export function measureKneeAngle({ working }: Body): number {
  return calculateJointAngle(working.hip, working.knee, working.ankle);
}

/** The knee angle of a raised leg. It uses the higher ankle, because the model swaps the ankles when the knees overlap. */
export function measureRaisedKneeAngle({ working, other }: Body): number {
  const raisedAnkle = working.ankle.y >= other.ankle.y ? working.ankle : other.ankle;
  return calculateJointAngle(working.hip, working.knee, raisedAnkle);
}

export function measureKneeFlexion(body: Body): number {
  return 180 - measureKneeAngle(body);
}

/** How much further the working knee is bent than the other. */
export function measureKneeAsymmetry({ working, other }: Body): number {
  const otherDegrees = calculateJointAngle(other.hip, other.knee, other.ankle);
  return otherDegrees - calculateJointAngle(working.hip, working.knee, working.ankle);
}

/** Exceeds 180 when the thigh is behind the trunk line. */
export function measureHipAngle({ working }: Body): number {
  return calculateDirectedAngle(working.shoulder, working.hip, working.knee);
}

export function measureHipFlexion(body: Body): number {
  return 180 - measureHipAngle(body);
}

/** The thigh's outward angle from the trunk line. */
export function measureHipAbduction({ working, chest, pelvis }: Body): number {
  return calculatePitch(working.hip, working.knee) - calculatePitch(chest, pelvis);
}

/** The hanging shin's angle from vertical in a front view, positive when the foot is outside the knee. */
export function measureInternalRotation({ working }: Body): number {
  return calculatePitch(working.knee, working.ankle);
}

export function measureExternalRotation(body: Body): number {
  return -measureInternalRotation(body);
}

export function measureThighSeparation({ working, other }: Body): number {
  return Math.abs(calculatePitch(working.hip, working.knee) - calculatePitch(other.hip, other.knee));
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

/** The shoulder-hip-ankle angle of a plank: below 180 when the hips sag, and above when they pike. */
export function measureBodyLineAngle({ working }: Body): number {
  return calculateDirectedAngle(working.ankle, working.hip, working.shoulder);
}
