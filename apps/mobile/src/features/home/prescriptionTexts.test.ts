import { expect, it } from 'vitest';
import { createTestItem } from '../../../../../packages/programs/test/historyFactories';
import { formatLongPrescription } from './prescriptionTexts';

it.each([
  [{ sets: 2, reps: 8 }, 1, '2 sets of 8 reps'],
  [{ reps: 1, holdSeconds: 30, side: 'each' }, 1, '1 hold of 30 seconds, each side'],
  [{ reps: 4, side: 'right' }, 4, '1 set of 4 per stage, right side'],
])('spells out %o with stageCount %i', (overrides, stageCount, expectedText) => {
  expect(formatLongPrescription(createTestItem(overrides), stageCount)).toBe(expectedText);
});
