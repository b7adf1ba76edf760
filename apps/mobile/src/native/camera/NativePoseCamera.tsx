import type { ComponentType, ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { PoseCameraError, PoseCameraProps } from '../../services/camera';
import { createPoseModelLoader, type PoseModelLoader } from './poseModelLoader';
import { useDefaultDevice } from './useDefaultDevice';
import { usePoseFrameOutput } from './usePoseFrameOutput';

const PREVIEW_FRAME_RATE = 30;

interface NativePoseCameraProps extends PoseCameraProps {
  loadModels: PoseModelLoader;
}

function NativePoseCamera({
  loadModels,
  facing,
  isActive,
  onPose,
  onError,
}: NativePoseCameraProps): ReactElement | null {
  function reportError(error: PoseCameraError, message: string): void {
    console.warn(`${error}: ${message}`);
    onError(error);
  }

  const device = useDefaultDevice(facing, reportError);
  const frameOutput = usePoseFrameOutput(loadModels, isActive, onPose, reportError);
  const { width, height } = useWindowDimensions();
  if (!device) return null;

  // Frames must stay unmirrored. On iOS, mirrorMode applies to the preview and the frames alike, so it is off and the
  // view is flipped. On Android, 'auto' mirrors the front camera's preview and never its frames.
  const isIos = Platform.OS === 'ios';
  return (
    <View style={[StyleSheet.absoluteFill, isIos && facing === 'front' && styles.mirrored]}>
      <Camera
        // On iOS, VisionCamera reads the interface orientation only on mount and when the phone moves. Changing the
        // orientation lock rotates the interface of a phone that stands still.
        key={width > height ? 'landscape' : 'portrait'}
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={isActive}
        outputs={[frameOutput]}
        // Without this bias, iOS favours the preview and delivers frames as large as the screen.
        constraints={[{ fps: PREVIEW_FRAME_RATE }, { resolutionBias: frameOutput }]}
        mirrorMode={isIos ? 'off' : 'auto'}
        orientationSource="interface"
        resizeMode="contain"
        // Android's default SurfaceView does not support view layering, which the skeleton overlay needs.
        implementationMode="compatible"
        onError={(error) => reportError('cameraFailed', error.message)}
      />
    </View>
  );
}

/** Every mount of the returned component shares one pair of models. */
export function createNativePoseCamera(): ComponentType<PoseCameraProps> {
  const loadModels = createPoseModelLoader();
  return (props) => <NativePoseCamera {...props} loadModels={loadModels} />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
