import type { PoseCameraProps } from '../../src/services/camera';
import type { ScriptedCamera } from './scriptedCamera';
import { useScriptedPose } from './useScriptedPose';

/** Returns a `Services.PoseCamera` that draws nothing. */
export function createScriptedPoseCamera(camera: ScriptedCamera, onFrame?: () => void) {
  return function ScriptedPoseCamera(props: PoseCameraProps) {
    useScriptedPose(camera, props, onFrame);
    return null;
  };
}
