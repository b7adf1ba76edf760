import type { DueEntry } from '../adherence';
import { estimateEntrySeconds, SESSION_CAP_SECONDS, sumCounts, type PlannedSet } from './estimates';

/** A number of reps of one side of one program item, all stages added up. */
export interface EntryReps extends Pick<DueEntry, 'item' | 'exercise' | 'side'> {
  repCount: number;
}

export interface PlannedEntry extends EntryReps {
  sets: PlannedSet[];
  estimatedSeconds: number;
}

export interface SessionPlan {
  /** Empty only when nothing is left of the day. */
  entries: PlannedEntry[];
  /** The reps that did not fit under the cap. */
  remainder: EntryReps[];
  /** Includes setup and rest. At most `SESSION_CAP_SECONDS`. */
  estimatedSeconds: number;
}

/** Plans the reps that `entry` still lacks, at most `maxRepsPerStage` of each stage, in sets of `item.reps`. */
export function planEntry(entry: DueEntry, maxRepsPerStage = Infinity): PlannedEntry {
  const { item, exercise, side } = entry;
  const stageReps = entry.stageCounts.map((count) => Math.min(item.sets * item.reps - count, maxRepsPerStage));
  const setCount = Math.ceil(Math.max(...stageReps) / item.reps);
  const sets = Array.from({ length: setCount }, (_, setIndex) =>
    stageReps.map((repCount) => Math.max(0, Math.min(item.reps, repCount - setIndex * item.reps))),
  );
  const estimatedSeconds = estimateEntrySeconds(entry, sets);
  return { item, exercise, side, sets, repCount: sumCounts(stageReps), estimatedSeconds };
}

/** Returns the longest version of `entry` within `availableSeconds`, or one rep per stage when none is. */
function shortenEntry(entry: DueEntry, availableSeconds: number): PlannedEntry {
  let repsPerStage = entry.item.sets * entry.item.reps;
  while (repsPerStage > 1 && planEntry(entry, repsPerStage).estimatedSeconds > availableSeconds) repsPerStage -= 1;
  return planEntry(entry, repsPerStage);
}

function planEntriesUnderCap(openEntries: readonly DueEntry[]): PlannedEntry[] {
  const plannedEntries: PlannedEntry[] = [];
  let availableSeconds = SESSION_CAP_SECONDS;
  for (const entry of openEntries) {
    const wholeEntry = planEntry(entry);
    const isOverCap = wholeEntry.estimatedSeconds > SESSION_CAP_SECONDS;
    const plannedEntry = isOverCap ? shortenEntry(entry, availableSeconds) : wholeEntry;
    if (plannedEntry.estimatedSeconds > availableSeconds && plannedEntries.length > 0) break;
    plannedEntries.push(plannedEntry);
    if (isOverCap) break;
    availableSeconds -= plannedEntry.estimatedSeconds;
  }
  return plannedEntries;
}

/** Returns every rep that is left of a day: the missing reps of each entry that is not done. */
export function listRemainingReps(dueEntries: readonly DueEntry[]): EntryReps[] {
  return dueEntries
    .filter((entry) => !entry.isDone)
    .map(({ item, exercise, side, repsPrescribed, repsVerified }) => ({
      item,
      exercise,
      side,
      repCount: repsPrescribed - repsVerified,
    }));
}

/** Plans the next session of a day: what is left of `dueEntries`, in order, until the cap is reached. */
export function createSessionPlan(dueEntries: readonly DueEntry[]): SessionPlan {
  const entries = planEntriesUnderCap(dueEntries.filter((entry) => !entry.isDone));
  const remainder = listRemainingReps(dueEntries)
    .map((reps, index) => ({ ...reps, repCount: reps.repCount - (entries[index]?.repCount ?? 0) }))
    .filter(({ repCount }) => repCount > 0);
  const totalSeconds = sumCounts(entries.map((entry) => entry.estimatedSeconds));
  return { entries, remainder, estimatedSeconds: Math.min(totalSeconds, SESSION_CAP_SECONDS) };
}
