import { VisionCamera, type PermissionStatus as CameraPermissionStatus } from 'react-native-vision-camera';
import type { Permission, PermissionStatus } from '../../services/Permission';

const PERMISSION_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const cameraPermission: Permission = {
  getStatus: () => Promise.resolve(PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus]),
  // After a first refusal Android still reports 'not-determined', so the prompt's own result decides.
  request: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
};
