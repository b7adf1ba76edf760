import type { CameraFrame } from '@fitness/pose-estimation';
import { useEffect, useEffectEvent } from 'react';
import { useSessionStore } from '../../src/features/session/store/SessionStoreContext';
import type { PoseCameraProps } from '../../src/services/camera';
import { useServices } from '../../src/services/ServicesContext';
import type { Scene } from '../../../../packages/programs/test/scene';
import type { ScriptedCamera } from './scriptedCamera';
import { createScriptedPoseEstimator } from './scriptedPoseEstimator';

const NO_PIXELS = new Uint32Array();

function createCameraFrame(timestampMs: number, isLandscape: boolean): CameraFrame {
  const [width, height] = isLandscape ? [640, 480] : [480, 640];
  return { timestampMs, width, height, pixels: NO_PIXELS, rowStride: width, channelOrder: 'rgba' };
}

/** Implements `Services.PoseCamera` on `Services.clock`. It reads the current exercise from the session's context. */
export function useScriptedPose(
  camera: ScriptedCamera,
  { isActive, onPose, onError }: PoseCameraProps,
  onScene?: (scene: Scene) => void,
): void {
  const { clock } = useServices();
  const { getState } = useSessionStore();
  const reportPose = useEffectEvent(onPose);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return;
    const estimator = createScriptedPoseEstimator(camera, getState, onScene);
    const stopFrames = clock.setInterval(() => {
      if (camera.error) reportError(camera.error);
      else reportPose(estimator.estimatePose(createCameraFrame(clock.getMonotonicMs(), getState().isLandscape)));
    }, 1000 / camera.frameRate);
    camera.isActive = true;
    return () => {
      stopFrames();
      camera.isActive = false;
    };
  }, [camera, clock, getState, isActive, onScene]);
}
