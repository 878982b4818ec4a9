import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';

import type { Camera, CameraPermission } from '../../services';
import { Scanner } from './scanner';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: Camera = {
  getPermission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  // After a first refusal Android reports `not-determined` again, so the status is not used here.
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  Scanner,
};
