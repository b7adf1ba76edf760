import type { ReactNode } from 'react';
import { Button, Text } from '../../../../components';
import { useSession } from '../../store/SessionStoreContext';
import { FigurePanel } from './FigurePanel';
import { useIsPanelCompact } from './useIsPanelCompact';

export function DemonstrationPanel({ onClose }: { onClose: () => void }): ReactNode {
  const instructions = useSession((state) => state.currentSet.movement.instructions);
  const isCompact = useIsPanelCompact();
  return (
    <FigurePanel action={<Button label="Got it" variant="secondary" isCompact={isCompact} onPress={onClose} />}>
      <Text variant="overline" color="accent">
        How to do it
      </Text>
      <Text>{instructions}</Text>
    </FigurePanel>
  );
}
