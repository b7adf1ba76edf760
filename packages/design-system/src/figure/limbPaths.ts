import { PROFILES, VOLUMES } from './anatomy';
import { createLimbShape } from './limbShape';
import type { FigurePalette } from './palettes';
import type { BodySide } from './pose';
import { getFootBasis, getRelativeDepth, isFarArm, isFarLeg, type Rig } from './rig';
import { paintShapes, type FigurePath, type Shape } from './shape';
import { createVolumeShape } from './volumeShape';

interface ArmPaths {
  behindTorso: FigurePath[];
  overTorso: FigurePath[];
}

interface LegPaths {
  isFar: boolean;
  behindShorts: FigurePath[];
  shorts: Shape;
  /** The shin and shoe again, if they cross in front of the torso. */
  overTorso: FigurePath[];
}

const SLEEVE_OUTLINE_MIN_DEPTH_CM = 12;
const SHIN_OVER_TORSO_MIN_DEPTH_CM = 20;

export function buildArmPaths(rig: Rig, side: BodySide, palette: FigurePalette): ArmPaths {
  const shoulder = rig.joints[`${side}Shoulder`];
  const elbow = rig.joints[`${side}Elbow`];
  const wrist = rig.joints[`${side}Wrist`];
  const isFar = isFarArm(rig, side);
  const skinShapes = [
    createLimbShape(rig, shoulder, elbow, PROFILES.upperArm),
    createLimbShape(rig, elbow, wrist, PROFILES.forearm),
    createLimbShape(rig, wrist, rig.joints[`${side}Finger`], PROFILES.hand),
  ];
  const skin = paintShapes(skinShapes, palette.skin, isFar);
  const sleeve = paintShapes([createLimbShape(rig, shoulder, elbow, PROFILES.sleeve, 'flat')], palette.shirt, isFar);

  if (isFar) return { behindTorso: [...skin, ...sleeve], overTorso: [] };
  if (getRelativeDepth(rig, shoulder, rig.joints.chest) >= SLEEVE_OUTLINE_MIN_DEPTH_CM) {
    return { behindTorso: [], overTorso: [...skin, ...sleeve] };
  }
  // In a frontal view the sleeve's shade pass goes behind the torso, so that the shoulder has no seam.
  return { behindTorso: sleeve.slice(0, 1), overTorso: [...skin, ...sleeve.slice(1)] };
}

export function buildLegPaths(rig: Rig, side: BodySide, palette: FigurePalette): LegPaths {
  const { pelvis } = rig.joints;
  const hip = rig.joints[`${side}Hip`];
  const knee = rig.joints[`${side}Knee`];
  const ankle = rig.joints[`${side}Ankle`];
  const isFar = isFarLeg(rig, side);
  const thigh = createLimbShape(rig, hip, knee, PROFILES.thigh);
  const shin = createLimbShape(rig, knee, ankle, PROFILES.shin);
  const shoe = createVolumeShape(rig, ankle, getFootBasis(rig, side), VOLUMES.shoe);
  const shinDepth = (getRelativeDepth(rig, knee, pelvis) + getRelativeDepth(rig, ankle, pelvis)) / 2;

  return {
    isFar,
    behindShorts: [...paintShapes([thigh, shin], palette.skin, isFar), ...paintShapes([shoe], palette.shoe, isFar)],
    shorts: createLimbShape(rig, hip, knee, PROFILES.shortsLeg, 'flat'),
    overTorso:
      shinDepth > SHIN_OVER_TORSO_MIN_DEPTH_CM
        ? [...paintShapes([shin], palette.skin), ...paintShapes([shoe], palette.shoe)]
        : [],
  };
}
