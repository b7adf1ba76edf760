import type { PoseFrame } from '@fitness/pose-estimation';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { CommonResolutions, useFrameOutput, type CameraFrameOutput } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { createFrameProcessor, type ErrorReporter, type FrameProcessor } from './frameProcessor';
import type { PoseModelLoader } from './poseModelLoader';
import { useFrameTimeout } from './useFrameTimeout';

/** Frames are dropped by design while the model runs. Without a handler, VisionCamera logs a warning for each. */
function ignoreDroppedFrame(): void {}

/** Returns a camera output that analyses frames once the models have loaded. Callbacks run on the React Native thread. */
export function usePoseFrameOutput(
  loadModels: PoseModelLoader,
  isActive: boolean,
  onPose: (poseFrame: PoseFrame) => void,
  onError: ErrorReporter,
): CameraFrameOutput {
  const [frameProcessor, setFrameProcessor] = useState<FrameProcessor>();
  const recordFrame = useFrameTimeout(isActive && frameProcessor !== undefined, onError);
  const reportPose = useEffectEvent((poseFrame: PoseFrame) => {
    recordFrame();
    // A frame that was being analysed when the camera stopped arrives afterwards.
    if (isActive) onPose(poseFrame);
  });
  const reportError = useEffectEvent(onError);

  // The processor is created once per mount, because a new one would lose the tracked body.
  useEffect(() => {
    let isMounted = true;
    const receivePose = (poseFrame: PoseFrame): void => {
      if (isMounted) reportPose(poseFrame);
    };
    const receiveError: ErrorReporter = (error, message) => {
      if (isMounted) reportError(error, message);
    };
    const sendPose = (poseFrame: PoseFrame): void => {
      'worklet';
      scheduleOnRN(receivePose, poseFrame);
    };
    const sendError: ErrorReporter = (error, message) => {
      'worklet';
      scheduleOnRN(receiveError, error, message);
    };

    const isIos = Platform.OS === 'ios';
    loadModels().then(
      (models) =>
        setFrameProcessor(() => createFrameProcessor({ models, isIos, onPose: sendPose, onError: sendError })),
      (error: unknown) => receiveError('modelFailed', String(error)),
    );
    return () => {
      isMounted = false;
    };
  }, [loadModels]);

  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame: frameProcessor,
    onFrameDropped: ignoreDroppedFrame,
  });
}
