import { useState, type ReactNode } from 'react';
import { useMemberData } from '../../../data/hooks';
import type { CameraFacing, PoseCameraError } from '../../../services/camera';
import { SessionHud } from '../hud/SessionHud';
import { useSessionStore } from '../store/SessionStoreContext';
import { CameraErrorScreen } from './CameraErrorScreen';

/** Shows the HUD, or a camera error in its place. Leaving the error mounts a new camera. */
export function CameraSession(): ReactNode {
  const member = useMemberData();
  const { dispatch } = useSessionStore();
  const [facing, setFacing] = useState<CameraFacing>(() => member.getProfile().defaultCamera);
  const [error, setError] = useState<PoseCameraError | null>(null);

  function switchCamera(): void {
    setFacing(facing === 'front' ? 'back' : 'front');
    dispatch({ type: 'switchCamera' });
  }

  function showError(cameraError: PoseCameraError): void {
    setError(cameraError);
    dispatch({ type: 'pause', cause: 'cameraError' });
  }

  function retryCamera(): void {
    if (error === 'noCamera') switchCamera();
    setError(null);
    dispatch({ type: 'resume' });
  }

  if (error) return <CameraErrorScreen error={error} onRetry={retryCamera} />;
  return <SessionHud facing={facing} onSwitchCamera={switchCamera} onCameraError={showError} />;
}
