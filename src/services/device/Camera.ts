import type {ComponentType, ReactElement, Ref} from 'react';
import type {Permission} from './Permission';

export interface CameraViewHandle {
  /** Resolves with the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraViewHandle>;
  /** False releases the camera. Pass it while the screen is covered or the app is inactive. */
  isActive: boolean;
  /** Ignored by a camera without a torch. */
  isTorchOn: boolean;
  /** Rendered instead of the viewfinder when the phone has no back camera. */
  noDeviceFallback: ReactElement;
}

export interface Camera extends Permission {
  /** The viewfinder, which fills its parent. Mount it only once the permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
}
