import {buildMediaKey, getMediaFileName, getMediaKind, mediaKeySchema} from './media';

test.each([
  ['image/jpeg', 'image'],
  ['image/png', 'image'],
  ['application/pdf', 'pdf'],
] as const)('identifies the key of a file of type %s as %s', (mediaType, expectedKind) => {
  expect(getMediaKind(buildMediaKey('a1', mediaType))).toBe(expectedKind);
});

test('derives a file name from a key', () => {
  expect(getMediaFileName('0b1c-42de-jpg')).toBe('0b1c-42de.jpg');
});

test.each(['a1', 'a1-svg', 'a/b-jpg', '-jpg'])('rejects the key %s', key => {
  expect(mediaKeySchema.safeParse(key).success).toBe(false);
});
