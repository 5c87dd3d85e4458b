import {renderAsync, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import {
  nativeCameraController,
  nativeCameraDevices,
  nativePhotoOutput,
} from '../../../../test/jest/nativeModuleMocks';
import type {CameraViewHandle} from '../Camera';
import {PhoneCameraView} from './PhoneCameraView';

async function renderCamera({hasDevice = true, hasTorch = true, isTorchOn = false} = {}) {
  const ref = createRef<CameraViewHandle>();
  nativeCameraDevices.getDefaultCamera.mockReturnValue(
    hasDevice ? {id: 'back', hasTorch} : undefined,
  );
  await renderAsync(
    <PhoneCameraView
      ref={ref}
      isActive
      isTorchOn={isTorchOn}
      noDeviceFallback={<Text>No camera</Text>}
    />,
  );
  return ref.current;
}

test('renders the fallback on a phone without a back camera', async () => {
  await renderCamera({hasDevice: false});

  expect(screen.getByText('No camera')).toBeOnTheScreen();
});

test('returns the captured photo as a file URI', async () => {
  const camera = await renderCamera();
  nativePhotoOutput.capturePhotoToFile.mockResolvedValueOnce({filePath: '/tmp/photo.jpg'});

  expect(await camera?.takePhoto()).toBe('file:///tmp/photo.jpg');
});

test('rejects with an error code when the capture fails', async () => {
  const camera = await renderCamera();
  nativePhotoOutput.capturePhotoToFile.mockRejectedValueOnce(new Error('Camera is closed'));

  await expect(camera?.takePhoto()).rejects.toMatchObject({code: 'photoCaptureFailed'});
});

test('turns the torch on', async () => {
  await renderCamera({isTorchOn: true});

  expect(nativeCameraController.setTorchMode).toHaveBeenCalledWith('on');
});

test('sets no torch mode on a camera without a torch', async () => {
  await renderCamera({isTorchOn: true, hasTorch: false});

  expect(nativeCameraController.setTorchMode).not.toHaveBeenCalled();
});
