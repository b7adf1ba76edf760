import { measureArmSupport, measureFootStagger, measureStride, measureUpperArmLength } from '../body/distanceMeasures';
import { measureThighSeparation } from '../body/jointMeasures';
import { measureBodyTilt, measureTrunkTilt } from '../body/tiltMeasures';
import type { Condition } from '../movement';

export const ON_FEET: Condition = { measure: measureBodyTilt, min: -45, max: 45 };

export const TRUNK_UPRIGHT: Condition = { measure: measureTrunkTilt, min: -60, max: 60 };

export const LYING_ON_BACK: Condition = { measure: measureTrunkTilt, min: -150, max: -60 };

export const FEET_SIDE_BY_SIDE: Condition = { measure: measureFootStagger, min: -0.8, max: 0.8 };

export const THIGHS_TOGETHER: Condition = { measure: measureThighSeparation, max: 60 };

export const WORKING_FOOT_IN_FRONT: Condition = { measure: measureStride, min: 0.5 };

export const PROPPED_ON_ARM: Condition = { measure: measureArmSupport, min: 0.25 };

/** Tells a raise to the front from one to the side, which look alike at both ends. */
export const ARM_ACROSS_VIEW: Condition = { measure: measureUpperArmLength, min: 0.25 };
