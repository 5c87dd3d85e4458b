import {NativeModules} from 'react-native';
import {buildJpegHeader} from '../../../../test/factories/device';
import {nativeFiles} from '../../../../test/jest/nativeFileSystemMock';
import {mockHybridObjects} from '../../../../test/jest/nativeModuleMocks';
import {setUpPlatform} from '../../../../test/jest/setUpPlatform';
import {phoneImageCompressor} from './phoneImageCompressor';

const {loadFromFileAsync} = mockHybridObjects.ImageFactory;
const PHOTO_URI = 'file:///tmp/photo.jpg';

function setUpPhoto({width = 4000, height = 3000, orientation = 1} = {}) {
  const bitmap = {
    width,
    height,
    resizeAsync: jest.fn().mockReturnThis(),
    rotateAsync: jest.fn().mockReturnThis(),
    mirrorHorizontallyAsync: jest.fn().mockReturnThis(),
    toEncodedImageDataAsync: async () => ({buffer: new ArrayBuffer(250_000)}),
    saveToTemporaryFileAsync: async () => '/tmp/output.jpg',
  };
  nativeFiles.set('/tmp/photo.jpg', buildJpegHeader(orientation));
  nativeFiles.set('/tmp/output.jpg', Buffer.alloc(250_000));
  NativeModules.ImageLoader.getSize.mockResolvedValue([width, height]);
  loadFromFileAsync.mockResolvedValue(bitmap);
  return bitmap;
}

test('returns the URI and size of the encoded file', async () => {
  setUpPhoto();

  expect(await phoneImageCompressor.compressImage(PHOTO_URI)).toEqual({
    uri: 'file:///tmp/output.jpg',
    byteCount: 250_000,
  });
});

test('reduces a 12-megapixel photo to 3 megapixels', async () => {
  const bitmap = setUpPhoto({width: 4000, height: 3000});

  await phoneImageCompressor.compressImage(PHOTO_URI);

  expect(bitmap.resizeAsync).toHaveBeenCalledWith(2000, 1500);
});

test('refuses a 108-megapixel photo without decoding it', async () => {
  setUpPhoto({width: 12_000, height: 9_000});

  await expect(phoneImageCompressor.compressImage(PHOTO_URI)).rejects.toMatchObject({
    code: 'mediaResolutionTooHigh',
  });
  expect(loadFromFileAsync).not.toHaveBeenCalled();
});

test('reports a file that cannot be decoded as corrupt', async () => {
  setUpPhoto();
  loadFromFileAsync.mockRejectedValueOnce(new Error('Failed to load Image from file!'));

  await expect(phoneImageCompressor.compressImage(PHOTO_URI)).rejects.toMatchObject({
    code: 'mediaCorrupt',
  });
});

test('leaves the EXIF orientation to the decoder on iOS', async () => {
  const bitmap = setUpPhoto({orientation: 6});

  await phoneImageCompressor.compressImage(PHOTO_URI);

  expect(bitmap.rotateAsync).not.toHaveBeenCalled();
});

describe('on Android', () => {
  setUpPlatform('android');

  test.each([
    [3, 180],
    [6, 90],
    [8, 270],
  ])('rotates EXIF orientation %i by %i degrees', async (orientation, expectedDegrees) => {
    const bitmap = setUpPhoto({orientation});

    await phoneImageCompressor.compressImage(PHOTO_URI);

    expect(bitmap.rotateAsync).toHaveBeenCalledWith(expectedDegrees);
  });

  test('mirrors EXIF orientation 2', async () => {
    const bitmap = setUpPhoto({orientation: 2});

    await phoneImageCompressor.compressImage(PHOTO_URI);

    expect(bitmap.mirrorHorizontallyAsync).toHaveBeenCalledTimes(1);
  });
});
