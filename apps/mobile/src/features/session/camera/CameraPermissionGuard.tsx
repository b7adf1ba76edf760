import type { PropsWithChildren, ReactNode } from 'react';
import { Screen } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { usePermission } from '../../../services/usePermission';
import { CameraDeniedScreen } from './CameraDeniedScreen';
import { CameraPrimerScreen } from './CameraPrimerScreen';

/** Shows `children` once camera access is granted. */
export function CameraPermissionGuard({ children }: PropsWithChildren): ReactNode {
  const { status, requestPermission } = usePermission(useServices().cameraPermission);
  switch (status) {
    case null:
      return <Screen />;
    case 'undetermined':
      return <CameraPrimerScreen onContinue={() => void requestPermission()} />;
    case 'denied':
      return <CameraDeniedScreen />;
    case 'granted':
      return children;
  }
}
