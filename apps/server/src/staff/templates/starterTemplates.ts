import type { PrescribedItem, Template } from '@fitness/api-contract/staff';
import { getExercise, type ExerciseId, type FocusArea } from '@fitness/exercises';

// Wednesday and Sunday are rest days.
const DAYS_OF_WEEK = [1, 2, 4, 5, 6];

function createItem(
  exerciseId: ExerciseId,
  dose: { sets: number; reps: number; holdSeconds?: number },
): PrescribedItem {
  return {
    id: exerciseId,
    exerciseId,
    holdSeconds: null,
    ...dose,
    daysOfWeek: DAYS_OF_WEEK,
    side: getExercise(exerciseId).isPerSide ? 'each' : null,
    shiftFilter: null,
    startDegrees: null,
    targetDegrees: null,
    limitDegrees: null,
  };
}

function createStarter(id: string, name: string, focusAreas: FocusArea[], items: PrescribedItem[]): Template {
  return { id, name, focusAreas, items, isStarter: true, version: 1 };
}

/** Each fits the session cap, and puts standing exercises before those on the floor. */
export const STARTER_TEMPLATES: Template[] = [
  createStarter(
    'hips',
    'Hips',
    ['hips'],
    [
      createItem('squat', { sets: 2, reps: 8 }),
      createItem('ninety90', { sets: 1, reps: 3 }),
      createItem('gluteBridge', { sets: 2, reps: 10 }),
    ],
  ),
  createStarter(
    'lowBack',
    'Low back',
    ['lowBack'],
    [
      createItem('hipHinge', { sets: 1, reps: 10 }),
      createItem('birdDog', { sets: 1, reps: 6 }),
      createItem('deadBug', { sets: 1, reps: 6 }),
      createItem('sidePlank', { sets: 1, reps: 1, holdSeconds: 20 }),
    ],
  ),
  createStarter(
    'shoulders',
    'Shoulders',
    ['shoulders'],
    [
      createItem('wallSlide', { sets: 2, reps: 10 }),
      createItem('shoulderAbduction', { sets: 1, reps: 8 }),
      createItem('shoulderFlexion', { sets: 1, reps: 8 }),
      createItem('inclinePushUp', { sets: 2, reps: 8 }),
    ],
  ),
  createStarter(
    'kneesAndAnkles',
    'Knees and ankles',
    ['knees', 'ankles'],
    [
      createItem('squat', { sets: 2, reps: 8 }),
      createItem('splitSquat', { sets: 1, reps: 6 }),
      createItem('wallSit', { sets: 1, reps: 1, holdSeconds: 30 }),
      createItem('ankleRock', { sets: 1, reps: 10 }),
    ],
  ),
  createStarter(
    'general',
    'General',
    [],
    [
      createItem('squat', { sets: 1, reps: 10 }),
      createItem('hipHinge', { sets: 1, reps: 10 }),
      createItem('wallSlide', { sets: 1, reps: 10 }),
      createItem('gluteBridge', { sets: 1, reps: 10 }),
      createItem('frontPlank', { sets: 1, reps: 1, holdSeconds: 30 }),
    ],
  ),
];
