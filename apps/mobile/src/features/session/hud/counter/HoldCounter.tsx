import { countVerifiedReps, listSets, sumCounts, type SessionState } from '@fitness/programs';
import type { ReactNode } from 'react';
import { ProgressRing, Text } from '../../../../components';
import { useSession } from '../../store/SessionStoreContext';
import { selectTrackingTone } from '../hudSelectors';
import { CounterLayout, RING_SIZE, RING_STROKE_WIDTH } from './CounterLayout';
import { HoldCount, selectHoldSecondsLeft } from './HoldCount';
import { COUNT_COLORS } from './RepCount';

/** Returns "1/2" during the first of an item's two holds, over all its sets and sides. */
function selectHoldPositionText(state: SessionState): string {
  const itemSets = listSets(state).filter((set) => set.item === state.currentSet.item);
  const verifiedCount = countVerifiedReps(itemSets.flatMap((set) => set.reps));
  const holdNumber = state.phase === 'setComplete' ? verifiedCount : verifiedCount + 1;
  return `${holdNumber}/${sumCounts(itemSets.flatMap((set) => set.prescribedCounts))}`;
}

export function HoldCounter({ holdSeconds }: { holdSeconds: number }): ReactNode {
  const holdPositionText = useSession(selectHoldPositionText);
  const color = COUNT_COLORS[useSession(selectTrackingTone)];
  const secondsLeft = useSession(selectHoldSecondsLeft);
  const ring = (
    <ProgressRing
      fraction={1 - secondsLeft / holdSeconds}
      size={RING_SIZE}
      strokeWidth={RING_STROKE_WIDTH}
      color={color}
    >
      <Text variant="metric30" maxScale={1}>
        {holdPositionText}
      </Text>
      <Text variant="caption" size={13} maxScale={1} color="textSecondary">{`${holdSeconds} s hold`}</Text>
    </ProgressRing>
  );
  return <CounterLayout renderHeadline={(box) => <HoldCount box={box} />} detail={ring} detailWidth={RING_SIZE} />;
}
