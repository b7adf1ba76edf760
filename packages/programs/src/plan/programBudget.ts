import type { Exercise } from '@fitness/exercises';
import { createDueEntries } from '../adherence';
import { SHIFT_FILTERS, type ProgramItem, type ShiftFilter } from '../model';
import { sumCounts } from './estimates';
import { createSessionPlan, planEntry, type EntryReps } from './sessionPlan';

const DAYS_OF_WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export interface BudgetSegment {
  item: ProgramItem;
  exercise: Exercise;
  seconds: number;
}

/** The estimate of a program's longest day, before the cap is applied. */
export interface ProgramBudget {
  totalSeconds: number;
  /** One per item of that day, in program order. */
  segments: BudgetSegment[];
  /** Every day of the week that can be this long, Monday first. 0 is Sunday. */
  daysOfWeek: number[];
  /** What the cap would leave for a second session. */
  remainder: EntryReps[];
}

/** Estimates the full prescription of `item`, both sides included. It is 0 for an unknown exercise. */
export function estimateItemSeconds(item: ProgramItem): number {
  return sumCounts(createDueEntries([item]).map((entry) => planEntry(entry).estimatedSeconds));
}

function calculateDayBudget(items: readonly ProgramItem[], dayOfWeek: number, shift: ShiftFilter): ProgramBudget {
  const dueItems = items.filter((item) => item.daysOfWeek.includes(dayOfWeek) && (item.shiftFilter ?? shift) === shift);
  const entries = createDueEntries(dueItems);
  const segments = entries
    .filter((entry, index) => entry.item !== entries[index - 1]?.item)
    .map(({ item, exercise }) => ({ item, exercise, seconds: estimateItemSeconds(item) }));
  return {
    totalSeconds: sumCounts(segments.map((segment) => segment.seconds)),
    segments,
    daysOfWeek: segments.length > 0 ? [dayOfWeek] : [],
    remainder: createSessionPlan(entries).remainder,
  };
}

export function calculateProgramBudget(items: readonly ProgramItem[]): ProgramBudget {
  const budgets = DAYS_OF_WEEK_FROM_MONDAY.flatMap((dayOfWeek) =>
    SHIFT_FILTERS.map((shift) => calculateDayBudget(items, dayOfWeek, shift)),
  );
  const longest = budgets.reduce((first, second) => (second.totalSeconds > first.totalSeconds ? second : first));
  const longestDays = budgets.filter((budget) => budget.totalSeconds === longest.totalSeconds);
  return { ...longest, daysOfWeek: [...new Set(longestDays.flatMap((budget) => budget.daysOfWeek))] };
}
