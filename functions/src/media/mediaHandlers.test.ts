import {buildPdfFile, buildBlankImage} from '../../../test/factories/media';
import {createMemoryMediaStore} from '../../../test/fakes/memoryMediaStore';
import {getMediaUrl, removeMedia, uploadMedia} from './mediaHandlers';
import type {MediaStore} from './MediaStore';

const USER_ID = 'user-1';
const PDF_BYTES = buildPdfFile().bytes;

let mediaStore: MediaStore;

beforeEach(() => {
  mediaStore = createMemoryMediaStore();
});

function uploadFile(key: string, contentType: string, bytes: Buffer) {
  return uploadMedia({mediaStore}, USER_ID, {
    key,
    contentType,
    contentBase64: bytes.toString('base64'),
  });
}

async function expectRefusal(call: Promise<unknown>, code: string) {
  await expect(call).rejects.toMatchObject({code});
}

describe('uploadMedia', () => {
  test.each([
    ['jpeg', 'file-jpg'],
    ['png', 'file-png'],
  ] as const)('stores a %s image for the caller', async (format, key) => {
    const bytes = await buildBlankImage(format);

    await uploadFile(key, `image/${format}`, bytes);

    expect(await mediaStore.read({userId: USER_ID, key})).toEqual({
      contentType: `image/${format}`,
      bytes,
    });
  });

  test('accepts a PDF of exactly 8 MB', async () => {
    const bytes = Buffer.concat([PDF_BYTES], 8_388_608);

    await expect(uploadFile('file-pdf', 'application/pdf', bytes)).resolves.toBeNull();
  });

  test('refuses a file one byte over 8 MB', async () => {
    const bytes = Buffer.concat([PDF_BYTES], 8_388_609);

    await expectRefusal(uploadFile('file-pdf', 'application/pdf', bytes), 'mediaTooLarge');
  });

  test('refuses an image over 50 megapixels', async () => {
    const bytes = await buildBlankImage('png', 10_000, 5_001);

    await expectRefusal(uploadFile('file-png', 'image/png', bytes), 'mediaResolutionTooHigh');
  });

  test('refuses an unsupported type', async () => {
    await expectRefusal(
      uploadFile('file-png', 'image/svg+xml', Buffer.from('<svg/>')),
      'mediaTypeUnsupported',
    );
  });

  test('refuses content of another type than the declared one', async () => {
    await expectRefusal(uploadFile('file-jpg', 'image/jpeg', PDF_BYTES), 'mediaTypeMismatch');
  });

  test('refuses a key of another type than the content', async () => {
    await expectRefusal(uploadFile('file-jpg', 'application/pdf', PDF_BYTES), 'mediaTypeMismatch');
  });

  test('refuses an empty file', async () => {
    await expectRefusal(uploadFile('file-jpg', 'image/jpeg', Buffer.alloc(0)), 'mediaCorrupt');
  });

  test('refuses an image with a truncated header', async () => {
    const bytes = (await buildBlankImage('jpeg')).subarray(0, 20);

    await expectRefusal(uploadFile('file-jpg', 'image/jpeg', bytes), 'mediaCorrupt');
  });
});

describe('with an uploaded file', () => {
  const input = {key: 'file-pdf'};

  beforeEach(() => uploadFile(input.key, 'application/pdf', PDF_BYTES));

  test('gives the owner a URL', async () => {
    expect((await getMediaUrl({mediaStore}, USER_ID, input)).url).toBe('memory:user-1/file-pdf');
  });

  test('refuses another user a URL', async () => {
    await expectRefusal(getMediaUrl({mediaStore}, 'other-user', input), 'mediaNotFound');
  });

  test('lets the owner remove it', async () => {
    await removeMedia({mediaStore}, USER_ID, input);

    expect(await mediaStore.read({userId: USER_ID, ...input})).toBeNull();
  });

  test('keeps it when another user removes the same key', async () => {
    await removeMedia({mediaStore}, 'other-user', input);

    expect(await mediaStore.read({userId: USER_ID, ...input})).not.toBeNull();
  });
});
