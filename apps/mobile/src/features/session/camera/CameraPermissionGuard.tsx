import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Screen } from '../../../components';
import type { PermissionStatus } from '../../../services/Permission';
import { useServices } from '../../../services/ServicesContext';
import { CameraDeniedScreen } from './CameraDeniedScreen';
import { CameraPrimerScreen } from './CameraPrimerScreen';

/** Shows `children` once camera access is granted. It checks again whenever the member returns from settings. */
export function CameraPermissionGuard({ children }: PropsWithChildren): ReactNode {
  const { cameraPermission, appLifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void cameraPermission.getStatus().then(setStatus);
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) void cameraPermission.getStatus().then(setStatus);
    });
  }, [appLifecycle, cameraPermission]);

  switch (status) {
    case null:
      return <Screen />;
    case 'undetermined':
      return <CameraPrimerScreen onContinue={() => void cameraPermission.request().then(setStatus)} />;
    case 'denied':
      return <CameraDeniedScreen />;
    case 'granted':
      return children;
  }
}
