import type { Body } from './body';
import { calculateDistance, calculateMidpoint, toDegrees } from './geometry';
import type { SideJoints } from './skeleton';

/** How far the working ankle is ahead of the other, in torso lengths. */
export function measureStride({ working, other, torsoLength }: Body): number {
  return (working.ankle.x - other.ankle.x) / torsoLength;
}

/** The stride less the same offset between the shoulders, which an oblique view adds to both. */
export function measureFootStagger(body: Body): number {
  return measureStride(body) - (body.working.shoulder.x - body.other.shoulder.x) / body.torsoLength;
}

/** How far the hips are above the knees, in torso lengths: about 0.9 when standing and 0 when seated. */
export function measureHipHeight({ working, other, pelvis, torsoLength }: Body): number {
  return (pelvis.y - calculateMidpoint(working.knee, other.knee).y) / torsoLength;
}

/** How far the knee is ahead of the toe, in torso lengths. */
export function measureKneeOverToe({ working: { knee, toe }, torsoLength }: Body): number {
  return (knee.x - toe.x) / torsoLength;
}

/** How far the shoulders are ahead of the ankle, in torso lengths. */
export function measureChestOverAnkle({ chest, working, torsoLength }: Body): number {
  return (chest.x - working.ankle.x) / torsoLength;
}

/** How far the shoulder is above the elbow, in torso lengths: about 0.55 when the arm props up the trunk. */
export function measureArmSupport({ working, torsoLength }: Body): number {
  return (working.shoulder.y - working.elbow.y) / torsoLength;
}

/** The upper arm's apparent length in torso lengths: about 0.55, and less as it points toward the camera. */
export function measureUpperArmLength({ working, torsoLength }: Body): number {
  return calculateDistance(working.shoulder, working.elbow) / torsoLength;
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
