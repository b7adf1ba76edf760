import { EXERCISE_IDS, type ExerciseId } from '../identifiers';
import type { Exercise } from '../movement';
import { ankleRock } from './exercises/ankleRock';
import { birdDog } from './exercises/birdDog';
import { deadBug } from './exercises/deadBug';
import { frontPlank } from './exercises/frontPlank';
import { gluteBridge } from './exercises/gluteBridge';
import { hipHinge } from './exercises/hipHinge';
import { inclinePushUp } from './exercises/inclinePushUp';
import { ninety90 } from './exercises/ninety90';
import { overheadSquat } from './exercises/overheadSquat';
import { pushUp } from './exercises/pushUp';
import { shoulderAbduction } from './exercises/shoulderAbduction';
import { shoulderFlexion } from './exercises/shoulderFlexion';
import { sidePlank } from './exercises/sidePlank';
import { splitSquat } from './exercises/splitSquat';
import { squat } from './exercises/squat';
import { standingHipAbduction } from './exercises/standingHipAbduction';
import { standingMarch } from './exercises/standingMarch';
import { straightLegRaise } from './exercises/straightLegRaise';
import { wallSit } from './exercises/wallSit';
import { wallSlide } from './exercises/wallSlide';

const EXERCISES_BY_ID: Record<ExerciseId, Exercise> = {
  ninety90,
  squat,
  overheadSquat,
  splitSquat,
  hipHinge,
  standingMarch,
  standingHipAbduction,
  wallSit,
  ankleRock,
  gluteBridge,
  straightLegRaise,
  deadBug,
  birdDog,
  frontPlank,
  sidePlank,
  pushUp,
  inclinePushUp,
  shoulderFlexion,
  shoulderAbduction,
  wallSlide,
};

export const EXERCISES: readonly Exercise[] = EXERCISE_IDS.map(getExercise);

export function getExercise(id: ExerciseId): Exercise {
  return EXERCISES_BY_ID[id];
}
