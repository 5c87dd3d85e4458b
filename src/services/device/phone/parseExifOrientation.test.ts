import {buildJpegHeader} from '../../../../test/factories/device';
import {parseExifOrientation} from './parseExifOrientation';

test('reads a big-endian orientation that follows a JFIF segment', () => {
  expect(parseExifOrientation(buildJpegHeader(6))).toBe(6);
});

test('reads a little-endian orientation', () => {
  const header = Buffer.from(
    'ffd8ffe1002245786966000049492a0008000000010012010300010000000800000000000000',
    'hex',
  );

  expect(parseExifOrientation(header)).toBe(8);
});

test.each([
  ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['a JPEG without EXIF', buildJpegHeader(6).subarray(0, 20)],
  ['truncated EXIF', buildJpegHeader(6).subarray(0, 45)],
  ['an empty file', Buffer.alloc(0)],
])('treats %s as upright', (_name, header) => {
  expect(parseExifOrientation(header)).toBe(1);
});
