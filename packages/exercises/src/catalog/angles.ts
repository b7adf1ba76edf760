import {
  measureBodyLineAngle,
  measureElbowAngle,
  measureHipAngle,
  measureKneeAngle,
  measureShoulderAngle,
} from '../body/jointMeasures';
import type { TrackedAngle } from '../movement';

export const KNEE_ANGLE: TrackedAngle = {
  name: 'Knee angle',
  measure: measureKneeAngle,
  joints: ['hip', 'knee', 'ankle'],
};

export const HIP_ANGLE: TrackedAngle = {
  name: 'Hip angle',
  measure: measureHipAngle,
  joints: ['shoulder', 'hip', 'knee'],
};

export const ELBOW_ANGLE: TrackedAngle = {
  name: 'Elbow angle',
  measure: measureElbowAngle,
  joints: ['shoulder', 'elbow', 'wrist'],
};

export const SHOULDER_ANGLE: TrackedAngle = {
  name: 'Shoulder angle',
  measure: measureShoulderAngle,
  joints: ['hip', 'shoulder', 'elbow'],
};

export const BODY_LINE_ANGLE: TrackedAngle = {
  name: 'Body line angle',
  measure: measureBodyLineAngle,
  joints: ['shoulder', 'hip', 'ankle'],
};
