import type { Exercise } from '@fitness/exercises';
import { sumCounts, type DueEntry, type ProgramItem } from '@fitness/programs';

/** One program item on one day, with its sides added up. */
export interface RoutineItem {
  item: ProgramItem;
  exercise: Exercise;
  repsPrescribed: number;
  repsVerified: number;
  isDone: boolean;
}

export function listRoutineItems(entries: readonly DueEntry[]): RoutineItem[] {
  const exercisesByItem = new Map(entries.map(({ item, exercise }) => [item, exercise]));
  return Array.from(exercisesByItem, ([item, exercise]) => {
    const itemEntries = entries.filter((entry) => entry.item === item);
    return {
      item,
      exercise,
      repsPrescribed: sumCounts(itemEntries.map((entry) => entry.repsPrescribed)),
      repsVerified: sumCounts(itemEntries.map((entry) => entry.repsVerified)),
      isDone: itemEntries.every((entry) => entry.isDone),
    };
  });
}
