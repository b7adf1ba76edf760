import type { PrescribedItem, ProgramInput } from '@fitness/api-contract/staff';

export function createSampleItem(overrides: Partial<PrescribedItem> = {}): PrescribedItem {
  return {
    id: 'item1',
    exerciseId: 'squat',
    sets: 1,
    reps: 10,
    holdSeconds: null,
    daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
    side: null,
    shiftFilter: null,
    startDegrees: null,
    targetDegrees: null,
    limitDegrees: null,
    ...overrides,
  };
}

export function createProgramInput(overrides: Partial<ProgramInput> = {}): ProgramInput {
  return {
    name: 'Hips',
    focusAreas: ['hips'],
    items: [createSampleItem()],
    baseVersion: 0,
    activeFrom: null,
    ...overrides,
  };
}
