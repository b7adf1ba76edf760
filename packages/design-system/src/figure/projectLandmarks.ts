import type { BodySide, FigurePose } from './pose';
import { createRig, getFootBasis, isFarArm, isFarLeg, type Rig } from './rig';
import { addScaled, getDirection, offsetPoint, type Vector3 } from './vector';
import type { FigureViewBox } from './viewBox';

/** `x` and `y` are fractions of the view box. `z` is depth from the pelvis on the scale of `x`; smaller is nearer. */
interface FigureLandmark extends Vector3 {
  visibility: number;
}

interface BodyPoint {
  position: Vector3;
  isFar: boolean;
}

const VISIBILITIES = { near: 0.99, far: 0.8, outsideViewBox: 0.05 };

function listFacePoints({ joints, headBasis }: Rig): BodyPoint[] {
  const listRow = (up: number, forward: number, lateralOffsets: number[]): Vector3[] =>
    lateralOffsets.map((lateral) => offsetPoint(joints.head, headBasis, up, forward, lateral));
  const nose = listRow(-2.2, 10.8, [0]);
  const eyes = listRow(1.2, 8, [-1.9, -3.1, -4.3, 1.9, 3.1, 4.3]);
  const ears = listRow(-0.6, -0.2, [-7.6, 7.6]);
  const mouthCorners = listRow(-5.9, 8.2, [-2.3, 2.3]);
  return [...nose, ...eyes, ...ears, ...mouthCorners].map((position) => ({ position, isFar: false }));
}

function listArmPoints(rig: Rig, side: BodySide): BodyPoint[] {
  const { joints, torsoBasis } = rig;
  const wrist = joints[`${side}Wrist`];
  const handDirection = getDirection(wrist, joints[`${side}Finger`]);
  const getHandPoint = (distance: number, outward: number): Vector3 =>
    addScaled(addScaled(wrist, handDirection, distance), torsoBasis.lateral, side === 'right' ? outward : -outward);
  const pinky = getHandPoint(8, 2);
  const indexFinger = getHandPoint(9, -1);
  const thumb = getHandPoint(5, -2.5);
  const isFar = isFarArm(rig, side);
  const positions = [joints[`${side}Shoulder`], joints[`${side}Elbow`], wrist, pinky, indexFinger, thumb];
  return positions.map((position) => ({ position, isFar }));
}

function listLegPoints(rig: Rig, side: BodySide): BodyPoint[] {
  const { joints } = rig;
  const ankle = joints[`${side}Ankle`];
  const footBasis = getFootBasis(rig, side);
  const heel = offsetPoint(ankle, footBasis, -5.5, -4.5);
  const toe = offsetPoint(ankle, footBasis, -5.5, 18);
  const isFar = isFarLeg(rig, side);
  return [joints[`${side}Hip`], joints[`${side}Knee`], ankle, heel, toe].map((position) => ({ position, isFar }));
}

function interleaveSides(left: readonly BodyPoint[], right: readonly BodyPoint[]): BodyPoint[] {
  return left.flatMap((point, index) => [point, ...right.slice(index, index + 1)]);
}

/** Returns the 33 BlazePose landmarks of `pose`, in the model's output order, for a frame that shows `viewBox`. */
export function projectLandmarks(pose: FigurePose, viewBox: FigureViewBox): FigureLandmark[] {
  const [left, top, width, height] = viewBox;
  const rig = createRig(pose);
  const pelvisDepth = rig.project(rig.joints.pelvis).depth;
  const bodyPoints = [
    ...listFacePoints(rig),
    ...interleaveSides(listArmPoints(rig, 'left'), listArmPoints(rig, 'right')),
    ...interleaveSides(listLegPoints(rig, 'left'), listLegPoints(rig, 'right')),
  ];

  return bodyPoints.map(({ position, isFar }) => {
    const point = rig.project(position);
    const x = (point.x - left) / width;
    const y = (point.y - top) / height;
    const isInsideViewBox = x >= 0 && x <= 1 && y >= 0 && y <= 1;
    const visibility = isInsideViewBox ? VISIBILITIES[isFar ? 'far' : 'near'] : VISIBILITIES.outsideViewBox;
    return { x, y, z: (pelvisDepth - point.depth) / width, visibility };
  });
}
