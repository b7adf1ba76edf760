import { usePreventRemove } from 'expo-router/react-navigation';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton, ThemedStatusBar } from '../../../components';
import type { CameraFacing, PoseCameraError } from '../../../services/camera';
import { useTheme } from '../../../theme';
import { MuteButton } from '../MuteButton';
import { useSession, useSessionStore } from '../store/SessionStoreContext';
import { CounterZone } from './counter/CounterZone';
import { HintBanner } from './HintBanner';
import type { Rect } from './hudLayout';
import { selectPanel } from './hudSelectors';
import { HudTitle } from './HudTitle';
import { PausePanel } from './panels/PausePanel';
import { RestPanel } from './panels/RestPanel';
import { TurnPhonePanel } from './panels/TurnPhonePanel';
import { CameraPreview } from './preview/CameraPreview';
import { RangeGauge } from './preview/RangeGauge';
import { SessionControls } from './SessionControls';
import { useHudLayout } from './useHudLayout';

function Zone({ rect, style, children }: PropsWithChildren<{ rect: Rect; style?: StyleProp<ViewStyle> }>): ReactNode {
  return <View style={[styles.zone, rect, style]}>{children}</View>;
}

interface SessionHudProps {
  facing: CameraFacing;
  onSwitchCamera: () => void;
  onCameraError: (error: PoseCameraError) => void;
}

export function SessionHud({ facing, onSwitchCamera, onCameraError }: SessionHudProps): ReactNode {
  const { dispatch } = useSessionStore();
  const background = { backgroundColor: useTheme().colors.background };
  const layout = useHudLayout();
  const panel = useSession(selectPanel);
  // Android's back button and iOS's back gesture pause the session instead of discarding it.
  usePreventRemove(true, () => dispatch({ type: 'pause', cause: 'member' }));

  return (
    <View role="main" style={[styles.screen, background]}>
      <ThemedStatusBar />
      <Zone rect={layout.title}>
        <HudTitle />
      </Zone>
      <Zone rect={layout.counter}>
        <CounterZone />
      </Zone>
      <Zone rect={layout.preview}>
        <CameraPreview facing={facing} onError={onCameraError} />
      </Zone>
      <Zone rect={layout.gauge}>
        <RangeGauge />
      </Zone>
      {panel && (
        <Zone rect={layout.card} style={background}>
          {panel === 'pause' && <PausePanel />}
          {panel === 'rest' && <RestPanel />}
          {panel === 'turnPhone' && <TurnPhonePanel />}
        </Zone>
      )}
      <Zone rect={layout.banner}>
        <HintBanner />
      </Zone>
      <Zone rect={layout.controls}>
        <SessionControls />
      </Zone>
      <Zone rect={layout.buttons} style={styles.buttons}>
        <MuteButton />
        <IconButton
          icon={SwitchCamera}
          label={facing === 'front' ? 'Switch to the back camera' : 'Switch to the front camera'}
          onPress={onSwitchCamera}
        />
      </Zone>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  zone: { position: 'absolute' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
