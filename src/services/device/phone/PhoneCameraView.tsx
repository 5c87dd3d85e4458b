import {useEffect, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../Camera';
import {runWithErrorCode} from '../runWithErrorCode';
import {toFileUri} from './fileUri';

/** The library's `useCameraDevice` returns undefined both while loading and without a camera. */
function useBackCamera(): CameraDevice | 'loading' | 'missing' {
  const [device, setDevice] = useState<CameraDevice | 'loading' | 'missing'>('loading');
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => setDevice(backCamera ?? 'missing'),
      () => setDevice('missing'),
    );
  }, []);
  return device;
}

export function PhoneCameraView({ref, isActive, isTorchOn, noDeviceFallback}: CameraViewProps) {
  const device = useBackCamera();
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () =>
        runWithErrorCode('photoCaptureFailed', async () => {
          const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
          return toFileUri(filePath);
        }),
    }),
    [photoOutput],
  );

  if (device === 'loading') {
    return null;
  }
  if (device === 'missing') {
    return noDeviceFallback;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={isActive && device.hasTorch ? torchMode : undefined}
      // The accelerometer cannot determine the orientation of a phone held flat above a receipt.
      orientationSource="interface"
      // Android's default SurfaceView follows neither rounded corners nor a screen's fade.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
    />
  );
}
