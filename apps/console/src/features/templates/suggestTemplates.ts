import type { Screening, Template } from '@fitness/api-contract/staff';

/** Returns the templates that share a focus area with `findings`, best match first, or else the general ones. */
export function suggestTemplates(templates: readonly Template[], findings: Screening['findings']): Template[] {
  const countMatches = ({ focusAreas }: Template): number =>
    findings.filter(({ focusArea }) => focusAreas.includes(focusArea)).length;
  const matches = templates.filter((template) => countMatches(template) > 0);
  if (matches.length === 0) return templates.filter(({ focusAreas }) => focusAreas.length === 0);
  return matches.toSorted((first, second) => countMatches(second) - countMatches(first));
}
