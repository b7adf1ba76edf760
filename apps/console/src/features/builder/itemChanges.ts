import type { PrescribedItem } from '@fitness/api-contract/staff';
import { formatMovementName } from '../../formatting/movements';
import { formatPrescription } from './itemTexts';

export type ItemChange = 'added' | 'changed';

export function getItemChange(item: PrescribedItem, previousItems: readonly PrescribedItem[]): ItemChange | null {
  const previousItem = previousItems.find(({ id }) => id === item.id);
  if (!previousItem) return 'added';
  return formatPrescription(previousItem) === formatPrescription(item) ? null : 'changed';
}

function listSharedIds(items: readonly PrescribedItem[], otherItems: readonly PrescribedItem[]): string[] {
  return items.map(({ id }) => id).filter((id) => otherItems.some((item) => item.id === id));
}

/** Returns one sentence per difference between two lists of items. */
export function describeItemChanges(
  previousItems: readonly PrescribedItem[],
  items: readonly PrescribedItem[],
): string[] {
  const sharedIds = listSharedIds(items, previousItems);
  const edits = items.flatMap((item) => {
    const change = getItemChange(item, previousItems);
    if (change === null) return [];
    return `${change === 'added' ? 'Added' : 'Changed'} ${formatMovementName(item.exerciseId)}: ${formatPrescription(item)}`;
  });
  const removals = previousItems
    .filter(({ id }) => !sharedIds.includes(id))
    .map(({ exerciseId }) => `Removed ${formatMovementName(exerciseId)}`);
  const isReordered = sharedIds.join() !== listSharedIds(previousItems, items).join();
  return [...edits, ...removals, ...(isReordered ? ['Changed the order'] : [])];
}
