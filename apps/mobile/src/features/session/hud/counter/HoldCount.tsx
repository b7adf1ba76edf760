import type { ViewSize } from '@fitness/pose-estimation';
import { getHoldSecondsLeft, type SessionState } from '@fitness/programs';
import type { ReactNode } from 'react';
import { useSession } from '../../store/SessionStoreContext';
import { selectTrackingTone } from '../hudSelectors';
import { LargeCount } from './LargeCount';
import { COUNT_COLORS } from './RepCount';

export function selectHoldSecondsLeft({ phase, currentSet, status }: SessionState): number {
  return phase === 'setComplete' ? 0 : (getHoldSecondsLeft(currentSet, status) ?? 0);
}

export function HoldCount({ box }: { box: ViewSize }): ReactNode {
  const secondsLeft = useSession(selectHoldSecondsLeft);
  const color = COUNT_COLORS[useSession(selectTrackingTone)];
  return (
    <LargeCount
      value={secondsLeft}
      unit="s left"
      label={`${secondsLeft} seconds left to hold`}
      color={color}
      box={box}
    />
  );
}
