import { findItemProblem } from '@fitness/api-contract/staff';
import { FOCUS_AREAS } from '@fitness/exercises';
import { estimateItemSeconds } from '@fitness/programs';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { STARTER_TEMPLATES } from './starterTemplates';

describe.each(STARTER_TEMPLATES)('the $name starter', ({ items }) => {
  it('can be published as it is', () => {
    expect(items.map(findItemProblem).filter(Boolean)).toEqual([]);
  });

  it('fits in 10 minutes', () => {
    expect(sumBy(items, (item) => estimateItemSeconds(item))).toBeLessThanOrEqual(600);
  });
});

it.each(FOCUS_AREAS)('has one starter for %s', (focusArea) => {
  expect(STARTER_TEMPLATES.filter(({ focusAreas }) => focusAreas.includes(focusArea))).toHaveLength(1);
});
