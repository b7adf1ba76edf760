import { SPACING } from '@fitness/design-system';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession, useSessionStore } from '../store/SessionStoreContext';
import { ControlButton } from './ControlButton';
import { useHudLayout } from './useHudLayout';

export function SessionControls(): ReactNode {
  const { dispatch } = useSessionStore();
  const { isLandscape } = useHudLayout();
  const isPaused = useSession((state) => state.pause !== null);
  return (
    <View style={[styles.controls, !isLandscape && styles.row]}>
      <ControlButton
        icon={Hand}
        label="I feel pain"
        variant="danger"
        onPress={() => dispatch({ type: 'stop', cause: 'pain' })}
      />
      {isPaused ? (
        <ControlButton
          icon={Play}
          isIconFilled
          label="Resume"
          variant="primary"
          onPress={() => dispatch({ type: 'resume' })}
        />
      ) : (
        <ControlButton
          icon={Pause}
          isIconFilled
          label="Pause"
          onPress={() => dispatch({ type: 'pause', cause: 'member' })}
        />
      )}
      <ControlButton icon={Siren} label="Got a call" onPress={() => dispatch({ type: 'stop', cause: 'call' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, gap: SPACING.xs },
  row: { flexDirection: 'row' },
});
