import { formatCount, listSets, sumCounts, type SessionState } from '@fitness/programs';
import type { ReactNode } from 'react';
import { Text } from '../../../components';
import { useSession } from '../store/SessionStoreContext';

const NUMBER_PATTERN = /(\d+)/;

function selectPrescriptionText(state: SessionState): string {
  const { item, entryIndex, setCount, prescribedCounts } = state.currentSet;
  const entrySets = listSets(state).filter((set) => set.entryIndex === entryIndex);
  const repCount = sumCounts(entrySets.flatMap((set) => set.prescribedCounts));
  if (!item) return formatCount(repCount, 'attempt');
  if (item.holdSeconds) return `${repCount} × ${item.holdSeconds} s hold`;

  const repsPerSet = sumCounts(prescribedCounts);
  const hasEqualSets = setCount > 1 && setCount * repsPerSet === repCount;
  return hasEqualSets ? `${setCount} sets × ${formatCount(repsPerSet, 'rep')}` : formatCount(repCount, 'rep');
}

/** The volume of the first exercise, such as "2 sets × 8 reps", with its numbers emphasized. */
export function PrescriptionLine(): ReactNode {
  const parts = useSession(selectPrescriptionText).split(NUMBER_PATTERN);
  return (
    <Text variant="metric30" color="accent">
      {parts.map((part, index) =>
        NUMBER_PATTERN.test(part) ? (
          part
        ) : (
          <Text key={index} variant="section" color="textSecondary">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
