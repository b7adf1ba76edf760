import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Button, goBack, NavigationBar, NumberedSteps, StateScreen } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

export function CameraDeniedScreen(): ReactNode {
  const { systemSettings } = useServices();
  const footer = (
    <>
      <Button label="Open settings" icon={Settings} onPress={() => systemSettings.openAppSettings()} />
      <Button label="Not now" variant="text" onPress={goBack} />
    </>
  );
  return (
    <StateScreen
      icon={CameraOff}
      iconColor="warning"
      title="Camera access is off"
      description="Sessions need the camera to verify each rep. Video is checked on this phone and is never saved or uploaded."
      header={<NavigationBar kind="close" />}
      footer={footer}
    >
      <NumberedSteps steps={['Open settings', 'Allow Camera', 'Come back and start']} />
    </StateScreen>
  );
}
