import { measureBodyTilt, measureFootHeight, measureStride, measureTrunkTilt } from '../body/measures';
import type { Condition } from '../movement';

export const ON_FEET: Condition = { measure: measureBodyTilt, min: -45, max: 45 };

export const TRUNK_UPRIGHT: Condition = { measure: measureTrunkTilt, min: -60, max: 60 };

export const LYING_ON_BACK: Condition = { measure: measureTrunkTilt, min: -150, max: -60 };

export const FEET_SIDE_BY_SIDE: Condition = { measure: measureStride, min: -0.8, max: 0.8 };

export const BOTH_FEET_DOWN: Condition = { measure: measureFootHeight, min: -0.5, max: 0.5 };

export const WORKING_FOOT_IN_FRONT: Condition = { measure: measureStride, min: 0.5 };
