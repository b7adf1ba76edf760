import type { Side } from '@fitness/exercises';
import { sumCounts } from '../plan';
import { formatCount } from '../texts';
import type { SessionSet } from './sessionSets';

export const SIDE_TEXTS: Record<Side, string> = { left: 'Left side', right: 'Right side' };

export const TURN_PHONE_TEXTS = { landscape: 'Turn your phone on its side', portrait: 'Turn your phone upright' };

export const RANGE_LIMITED_TEXT = 'Don’t force it';

/** Returns what `set` prescribes, such as "8 reps", "3 attempts" or "2 holds of 30 seconds". */
export function describePrescription({ item, prescribedCounts }: SessionSet): string {
  const repCount = sumCounts(prescribedCounts);
  if (!item) return formatCount(repCount, 'attempt');
  if (item.holdSeconds === null) return formatCount(repCount, 'rep');
  return repCount === 1 ? `${item.holdSeconds} second hold` : `${repCount} holds of ${item.holdSeconds} seconds`;
}

/** Returns the spoken introduction of `set`, such as "Split squat, left side. 8 reps." */
export function describeSet(set: SessionSet): string {
  const { movement, side, setIndex, setCount } = set;
  const exerciseText = side ? `${movement.name}, ${SIDE_TEXTS[side].toLowerCase()}` : movement.name;
  const title = setIndex === 0 ? exerciseText : `Set ${setIndex + 1} of ${setCount}`;
  return `${title}. ${describePrescription(set)}.`;
}
