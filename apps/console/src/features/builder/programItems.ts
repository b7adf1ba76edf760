import { findItemProblem, type PrescribedItem } from '@fitness/api-contract/staff';
import type { Exercise } from '@fitness/exercises';
import type { ProgramItem } from '@fitness/programs';
import { nanoid } from 'nanoid';

const DEFAULT_DAYS_OF_WEEK = [1, 2, 4, 5, 6];
const DEFAULT_REPS = 8;
const DEFAULT_HOLD_SECONDS = 30;

/** The new item takes its days from the last of `items`. */
export function createItem(exercise: Exercise, items: readonly PrescribedItem[]): PrescribedItem {
  return {
    id: nanoid(),
    exerciseId: exercise.id,
    sets: 1,
    reps: exercise.isHold ? 1 : DEFAULT_REPS / exercise.stageCount,
    holdSeconds: exercise.isHold ? DEFAULT_HOLD_SECONDS : null,
    side: exercise.isPerSide ? 'each' : null,
    daysOfWeek: items.at(-1)?.daysOfWeek ?? DEFAULT_DAYS_OF_WEEK,
    shiftFilter: null,
    startDegrees: null,
    targetDegrees: null,
    limitDegrees: null,
  };
}

/** An exercise that is already in `publishedItems` keeps its id, so that the reps done today still count for it. */
export function copyTemplateItems(
  templateItems: readonly PrescribedItem[],
  publishedItems: readonly PrescribedItem[],
): PrescribedItem[] {
  const unusedItems = new Set(publishedItems);
  return templateItems.map((item) => {
    const publishedItem = [...unusedItems].find(({ exerciseId }) => exerciseId === item.exerciseId);
    if (publishedItem) unusedItems.delete(publishedItem);
    return { ...item, id: publishedItem?.id ?? nanoid() };
  });
}

export function moveItem(items: readonly PrescribedItem[], fromIndex: number, toIndex: number): PrescribedItem[] {
  return items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...items.slice(fromIndex, fromIndex + 1));
}

/** Adds the fields that publishing assigns, which the estimates of `@fitness/programs` require. */
export function toProgramItem(item: PrescribedItem, order = 0): ProgramItem {
  return { ...item, order, programId: 'unpublished' };
}

export function isPublishable(items: readonly PrescribedItem[]): boolean {
  return items.length > 0 && items.every((item) => findItemProblem(item) === null);
}
