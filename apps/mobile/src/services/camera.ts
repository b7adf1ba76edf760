import type { PoseFrame } from '@fitness/pose-estimation';

export type CameraFacing = 'front' | 'back';

export type PoseCameraError = 'noCamera' | 'cameraFailed' | 'modelFailed';

/**
 * The camera fills its parent and shows the whole frame, centred and uncropped. The front camera's preview is
 * mirrored; the landmarks passed to `onPose` never are.
 */
export interface PoseCameraProps {
  facing: CameraFacing;
  isActive: boolean;
  /** Called on the React Native thread, at most 15 times a second. */
  onPose: (frame: PoseFrame) => void;
  onError: (error: PoseCameraError) => void;
}
