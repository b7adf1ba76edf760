import { describePrescription, SIDE_TEXTS, type SessionSet } from '@fitness/programs';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { Button, Text } from '../../../../components';
import { useSession, useSessionStore } from '../../store/SessionStoreContext';
import { FigurePanel } from './FigurePanel';
import { useIsPanelCompact } from './useIsPanelCompact';

/** Names what changes, since that is all that a member 2-3 m away can read. */
function getTitle({ movement, side, setIndex, setCount }: SessionSet, isNewMovement: boolean): string {
  if (setIndex > 0) return `Set ${setIndex + 1} of ${setCount}`;
  return side && !isNewMovement ? SIDE_TEXTS[side] : movement.name;
}

export function RestPanel(): ReactNode {
  const { dispatch } = useSessionStore();
  const isCompact = useIsPanelCompact();
  const set = useSession((state) => state.currentSet);
  const isNewMovement = useSession((state) => state.lastStartedMovement !== state.currentSet.movement);
  const title = getTitle(set, isNewMovement);
  const details = [set.side && SIDE_TEXTS[set.side], describePrescription(set)].filter(
    (text) => text && text !== title,
  );
  const skipRest = (): void => dispatch({ type: 'continue' });
  return (
    <FigurePanel
      isHighlighted
      hasShortText={!isNewMovement}
      action={
        <Button label="Skip rest" icon={SkipForward} variant="secondary" isCompact={isCompact} onPress={skipRest} />
      }
    >
      <Text variant="overline" color="accent">
        Up next
      </Text>
      <Text variant="title" size={isCompact ? 32 : 40} maxScale={1.25}>
        {title}
      </Text>
      <Text variant="heading" size={isCompact ? 20 : 28} maxScale={1.25} color="textSecondary">
        {details.join(isNewMovement ? ' · ' : '\n')}
      </Text>
      {isNewMovement && (
        <Text variant="caption" maxScale={1.5} color="textSecondary">
          {set.movement.instructions}
        </Text>
      )}
    </FigurePanel>
  );
}
