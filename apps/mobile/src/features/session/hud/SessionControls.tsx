import { SPACING } from '@fitness/design-system';
import type { SessionEvent } from '@fitness/programs';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession, useSessionStore } from '../store/SessionStoreContext';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { ControlButton } from './ControlButton';
import { useHudLayout } from './useHudLayout';

export function SessionControls(): ReactNode {
  const { dispatch } = useSessionStore();
  const { isLandscape } = useHudLayout();
  const isPaused = useSession((state) => state.pause !== null);
  const runUnlessDoubleTap = useDoubleTapGuard();
  const dispatchTap = (event: SessionEvent): void => runUnlessDoubleTap(() => dispatch(event));
  return (
    <View style={[styles.controls, !isLandscape && styles.row]}>
      <ControlButton
        icon={Hand}
        label="I feel pain"
        variant="danger"
        onPress={() => dispatchTap({ type: 'stop', cause: 'pain' })}
      />
      {isPaused ? (
        <ControlButton
          icon={Play}
          isIconFilled
          label="Resume"
          variant="primary"
          onPress={() => dispatchTap({ type: 'resume' })}
        />
      ) : (
        <ControlButton
          icon={Pause}
          isIconFilled
          label="Pause"
          onPress={() => dispatchTap({ type: 'pause', cause: 'member' })}
        />
      )}
      <ControlButton icon={Siren} label="Got a call" onPress={() => dispatchTap({ type: 'stop', cause: 'call' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, gap: SPACING.xs },
  row: { flexDirection: 'row' },
});
