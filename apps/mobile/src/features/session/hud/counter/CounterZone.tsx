import type { ReactNode } from 'react';
import { useSession } from '../../store/SessionStoreContext';
import { selectHint } from '../hudSelectors';
import { HoldCounter } from './HoldCounter';
import { PositionCheck } from './PositionCheck';
import { RepCounter } from './RepCounter';
import { StageCounter } from './StageCounter';
import { WaitCounter } from './WaitCounter';

export function CounterZone(): ReactNode {
  const phase = useSession((state) => state.phase);
  const hint = useSession(selectHint);
  const { item, movement } = useSession((state) => state.currentSet);

  if (phase === 'rest' || phase === 'turnPhone') return <WaitCounter phase={phase} />;
  if (hint) return <PositionCheck hint={hint} />;
  if (movement.stageCount > 1) return <StageCounter />;
  return item?.holdSeconds ? <HoldCounter holdSeconds={item.holdSeconds} /> : <RepCounter />;
}
