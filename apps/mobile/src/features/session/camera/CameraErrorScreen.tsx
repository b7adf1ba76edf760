import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';
import { Button, goBack, NavigationBar, NumberedSteps, StateScreen } from '../../../components';
import type { PoseCameraError } from '../../../services/camera';

interface ErrorContent {
  icon: LucideIcon;
  title: string;
  description: string;
  steps?: string[];
  action: { label: string; icon: LucideIcon };
}

const RETRY_ACTION = { label: 'Try again', icon: RefreshCw };

const ERROR_CONTENTS: Record<PoseCameraError, ErrorContent> = {
  noCamera: {
    icon: CameraOff,
    title: 'No camera found',
    description: 'Sessions need a camera to verify each rep. Try the other one, or sign in on a phone that has one.',
    action: { label: 'Try the other camera', icon: SwitchCamera },
  },
  cameraFailed: {
    icon: CameraOff,
    title: 'The camera stopped',
    description: 'Another app may be using it. The clock is stopped, and every verified rep is kept.',
    steps: ['Close any app that uses the camera', 'Come back and tap Try again'],
    action: RETRY_ACTION,
  },
  modelFailed: {
    icon: ScanLine,
    title: 'Rep counting didn’t start',
    description:
      'Movement tracking failed to load, so this session can’t begin. Restart the app to fix it. Your saved sessions are safe.',
    steps: ['Close the app completely', 'Open it again and tap Start'],
    action: RETRY_ACTION,
  },
};

export function CameraErrorScreen({ error, onRetry }: { error: PoseCameraError; onRetry: () => void }): ReactNode {
  const { steps, action, ...content } = ERROR_CONTENTS[error];
  const footer = (
    <>
      <Button {...action} onPress={onRetry} />
      <Button label="Not now" variant="text" onPress={goBack} />
    </>
  );
  return (
    <StateScreen {...content} iconColor="warning" header={<NavigationBar kind="close" />} footer={footer}>
      {steps && <NumberedSteps steps={steps} />}
    </StateScreen>
  );
}
