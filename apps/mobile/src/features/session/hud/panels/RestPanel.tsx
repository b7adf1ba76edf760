import { describePrescription, SIDE_TEXTS } from '@fitness/programs';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { Button, Text } from '../../../../components';
import { useSession, useSessionStore } from '../../store/SessionStoreContext';
import { FigurePanel } from './FigurePanel';
import { useIsPanelCompact } from './useIsPanelCompact';

export function RestPanel(): ReactNode {
  const { dispatch } = useSessionStore();
  const isCompact = useIsPanelCompact();
  const set = useSession((state) => state.currentSet);
  const isNewMovement = useSession((state) => state.previousSets.at(-1)?.movement !== state.currentSet.movement);
  const { movement, side, setIndex, setCount } = set;
  const skipRest = (): void => dispatch({ type: 'continue' });
  return (
    <FigurePanel
      isHighlighted
      action={
        <Button label="Skip rest" icon={SkipForward} variant="secondary" isCompact={isCompact} onPress={skipRest} />
      }
    >
      <Text variant="overline" color="accent">
        Up next
      </Text>
      <Text variant="title" size={isCompact ? 32 : 40} maxScale={1.25}>
        {setIndex === 0 ? movement.name : `Set ${setIndex + 1} of ${setCount}`}
      </Text>
      <Text variant="heading" size={isCompact ? 20 : 28} maxScale={1.25} color="textSecondary">
        {side ? `${SIDE_TEXTS[side]} · ${describePrescription(set)}` : describePrescription(set)}
      </Text>
      {isNewMovement && (
        <Text variant={isCompact ? 'caption' : 'body'} maxScale={1.5} color="textSecondary">
          {movement.instructions}
        </Text>
      )}
    </FigurePanel>
  );
}
