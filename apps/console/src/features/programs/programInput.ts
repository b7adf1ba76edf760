import type { MemberProgram, ProgramContent, ProgramInput, ProgramVersion } from '@fitness/api-contract/staff';
import { formatFocusAreas } from '@fitness/exercises';
import { copyTemplateItems } from '../builder/programItems';

/** Returns the input that continues from `version`, or that of an empty first program. */
export function createProgramInput(version: ProgramVersion | undefined): ProgramInput {
  return {
    name: version?.name ?? formatFocusAreas([]),
    focusAreas: version?.focusAreas ?? [],
    items: version?.items ?? [],
    baseVersion: version?.version ?? 0,
    activeFrom: null,
  };
}

/** Returns the clinician's draft, or else the newest version. */
export function getSavedInput({ draft, versions }: MemberProgram): ProgramInput {
  if (!draft) return createProgramInput(versions[0]);
  const { name, focusAreas, items, baseVersion, activeFrom } = draft;
  return { name, focusAreas, items, baseVersion, activeFrom };
}

export function applyTemplate(
  input: ProgramInput,
  template: ProgramContent,
  { versions }: MemberProgram,
): ProgramInput {
  const items = copyTemplateItems(template.items, versions[0]?.items ?? []);
  return { ...input, name: template.name, focusAreas: template.focusAreas, items };
}

/** Returns the items of the version that `input` continues from. */
export function findBaseItems({ versions }: MemberProgram, { baseVersion }: ProgramInput): ProgramInput['items'] {
  return versions.find(({ version }) => version === baseVersion)?.items ?? [];
}
