import {
  type PermissionStatus as NativePermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';
import type {Camera} from '../Camera';
import type {PermissionStatus} from '../Permission';
import {PhoneCameraView} from './PhoneCameraView';

const PERMISSION_STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const phoneCamera: Camera = {
  getPermissionStatus: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  CameraView: PhoneCameraView,
};
