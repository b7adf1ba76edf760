import { useEffect, useEffectEvent, useState } from 'react';
import { getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import type { CameraFacing } from '../../services/camera';
import type { ErrorReporter } from './frameProcessor';

/** Unlike `useCameraDevice`, this distinguishes a missing camera from one that is still loading. */
export function useDefaultDevice(facing: CameraFacing, onError: ErrorReporter): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    let isCurrent = true;
    getDefaultCameraDevice(facing).then(
      (defaultDevice) => {
        if (!isCurrent) return;
        setDevice(defaultDevice);
        if (!defaultDevice) reportError('noCamera', `No camera has position ${facing}`);
      },
      (error: unknown) => {
        if (isCurrent) reportError('cameraFailed', String(error));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [facing]);
  return device;
}
