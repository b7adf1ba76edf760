import type { ProgramItem } from '@fitness/programs';
import { formatDueDays, formatPrescription } from './prescriptionTexts';

export interface ProgramChange {
  kind: 'added' | 'changed' | 'removed';
  item: ProgramItem;
  description: string;
}

const RANGE_FIELDS = ['startDegrees', 'targetDegrees', 'limitDegrees'] as const;

function findMatchingItem(items: readonly ProgramItem[], { id, exerciseId }: ProgramItem): ProgramItem | undefined {
  return items.find((item) => item.id === id && item.exerciseId === exerciseId);
}

function describeDifferences(previous: ProgramItem, current: ProgramItem): string[] {
  const differences = [];
  if (formatPrescription(previous) !== formatPrescription(current)) {
    differences.push(`${formatPrescription(current)}, was ${formatPrescription(previous)}`);
  }
  if (formatDueDays(previous) !== formatDueDays(current)) differences.push(formatDueDays(current));
  if (RANGE_FIELDS.some((field) => previous[field] !== current[field])) differences.push('Range adjusted');
  return differences;
}

/** Returns the added items, then the changed ones, then the removed ones. */
export function listProgramChanges(
  previousItems: readonly ProgramItem[],
  currentItems: readonly ProgramItem[],
): ProgramChange[] {
  const added = currentItems
    .filter((item) => !findMatchingItem(previousItems, item))
    .map((item): ProgramChange => ({ kind: 'added', item, description: formatPrescription(item) }));
  const changed = currentItems.flatMap((item): ProgramChange[] => {
    const differences = describeDifferences(findMatchingItem(previousItems, item) ?? item, item);
    return differences.length > 0 ? [{ kind: 'changed', item, description: differences.join(' · ') }] : [];
  });
  const removed = previousItems
    .filter((item) => !findMatchingItem(currentItems, item))
    .map((item): ProgramChange => ({ kind: 'removed', item, description: `Was ${formatPrescription(item)}` }));
  return [...added, ...changed, ...removed];
}
