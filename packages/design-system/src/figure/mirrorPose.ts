import {
  DEFAULT_ANCHOR_JOINT,
  toAnglePair,
  type FigureJointName,
  type FigurePose,
  type LimbDirections,
  type SegmentDirection,
} from './pose';

function mirrorDirection(direction: SegmentDirection): SegmentDirection {
  const [pitch, spread] = toAnglePair(direction);
  return [pitch, -spread];
}

function mirrorLimb(limb: LimbDirections): LimbDirections {
  return [mirrorDirection(limb[0]), mirrorDirection(limb[1]), mirrorDirection(limb[2])];
}

/** The lateral axis is reflected and then reversed, because the shoulders swap names. */
function mirrorLateral(lateral: SegmentDirection): SegmentDirection {
  const [pitch, spread] = toAnglePair(lateral);
  return [pitch + 180, spread];
}

function mirrorJointName(name: FigureJointName): FigureJointName {
  return name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left')) as FigureJointName;
}

/** Returns the mirror image of `pose`: the other side of the body does the movement, seen from the other side. */
export function mirrorPose(pose: FigurePose): FigurePose {
  return {
    view: { azimuth: 180 - pose.view.azimuth, elevation: pose.view.elevation },
    anchorJoint: mirrorJointName(pose.anchorJoint ?? DEFAULT_ANCHOR_JOINT),
    prop: pose.prop && { ...pose.prop, z: [-pose.prop.z[1], -pose.prop.z[0]] },
    spine: mirrorDirection(pose.spine),
    neck: mirrorDirection(pose.neck),
    lateral: pose.lateral === undefined ? undefined : mirrorLateral(pose.lateral),
    leftArm: mirrorLimb(pose.rightArm),
    rightArm: mirrorLimb(pose.leftArm),
    leftLeg: mirrorLimb(pose.rightLeg),
    rightLeg: mirrorLimb(pose.leftLeg),
  };
}
