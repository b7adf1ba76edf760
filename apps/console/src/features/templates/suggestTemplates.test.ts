import type { Template } from '@fitness/api-contract/staff';
import type { FocusArea } from '@fitness/exercises';
import { expect, it } from 'vitest';
import { suggestTemplates } from './suggestTemplates';

function createTemplate(id: string, focusAreas: FocusArea[]): Template {
  return { id, name: id, focusAreas, items: [], isStarter: true, version: 1 };
}

const TEMPLATES = [
  createTemplate('hips', ['hips']),
  createTemplate('legs', ['knees', 'ankles']),
  createTemplate('general', []),
];

function listSuggestedIds(focusAreas: FocusArea[]) {
  const findings = focusAreas.map((focusArea) => ({ focusArea, side: 'both' as const }));
  return suggestTemplates(TEMPLATES, findings).map(({ id }) => id);
}

it('suggests the template with the most matching focus areas first', () => {
  expect(listSuggestedIds(['hips', 'knees', 'ankles'])).toEqual(['legs', 'hips']);
});

it('suggests the general template for a screening without findings', () => {
  expect(listSuggestedIds([])).toEqual(['general']);
});
