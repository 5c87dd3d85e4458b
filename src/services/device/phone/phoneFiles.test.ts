import {Platform} from 'react-native';
import {nativeFiles} from '../../../../test/jest/nativeFileSystemMock';
import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {phoneFiles} from './phoneFiles';

const {downloadFile, mkdir, onDownloadProgress, writeFile} = nativeModules.ReactNativeFs;
const DOWNLOAD_URL = 'https://example.com/export.zip';

function readText(path: string): string | undefined {
  return nativeFiles.get(`/documents/storage/${path}`)?.toString();
}

function mockDownload({statusCode = 200, contentLength = 8} = {}): void {
  downloadFile.mockImplementationOnce(async ({jobId, toFile}) => {
    const [emitProgress] = onDownloadProgress.mock.lastCall;
    emitProgress({jobId, bytesWritten: 2, contentLength});
    nativeFiles.set(toFile, Buffer.from('response'));
    return {statusCode};
  });
}

describe('writing', () => {
  test('creates the parent directory', async () => {
    await phoneFiles.write('user-1/exports/note.txt', 'Caffè', 'utf8');

    expect(readText('user-1/exports/note.txt')).toBe('Caffè');
  });

  test('excludes the directory from iCloud backups', async () => {
    await phoneFiles.write('user-1/note.txt', '', 'utf8');

    expect(mkdir).toHaveBeenCalledWith('/documents/storage/user-1', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('reads back base64 content', async () => {
    await phoneFiles.write('export.zip', 'YWJj', 'base64');

    expect(await phoneFiles.readBase64('export.zip')).toBe('YWJj');
  });

  test('reports a full disk as a storage failure', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(phoneFiles.write('note.txt', '', 'utf8')).rejects.toMatchObject({
      code: 'storageFailed',
    });
  });
});

describe('importFile', () => {
  test('decodes a percent-encoded source URI', async () => {
    nativeFiles.set('/tmp/my photo.jpg', Buffer.from('photo'));

    await phoneFiles.importFile('file:///tmp/my%20photo.jpg', 'user-1/receipt.jpg');

    expect(readText('user-1/receipt.jpg')).toBe('photo');
  });

  test('replaces an existing file', async () => {
    nativeFiles.set('/tmp/photo.jpg', Buffer.from('new'));
    await phoneFiles.write('receipt.jpg', 'old', 'utf8');

    await phoneFiles.importFile('file:///tmp/photo.jpg', 'receipt.jpg');

    expect(readText('receipt.jpg')).toBe('new');
  });
});

describe('download', () => {
  test('stores the response at the path', async () => {
    mockDownload();

    await phoneFiles.download(DOWNLOAD_URL, 'export.zip');

    expect(readText('export.zip')).toBe('response');
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    mockDownload({contentLength: 8});

    await phoneFiles.download(DOWNLOAD_URL, 'export.zip', onProgress);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('reports no progress for a response of unknown length', async () => {
    const onProgress = jest.fn();
    mockDownload({contentLength: -1});

    await phoneFiles.download(DOWNLOAD_URL, 'export.zip', onProgress);

    expect(onProgress).not.toHaveBeenCalled();
  });

  test('leaves no file after an HTTP error', async () => {
    mockDownload({statusCode: 410});

    await expect(phoneFiles.download(DOWNLOAD_URL, 'export.zip')).rejects.toMatchObject({
      code: 'downloadFailed',
    });
    expect(nativeFiles.size).toBe(0);
  });
});

describe('removing', () => {
  test('accepts a missing file', async () => {
    await expect(phoneFiles.remove('missing.jpg')).resolves.toBeUndefined();
  });

  test('removes only the given directory', async () => {
    await phoneFiles.write('user-1/receipt.jpg', '', 'utf8');
    await phoneFiles.write('user-10/receipt.jpg', '', 'utf8');

    await phoneFiles.removeDirectory('user-1');

    expect([...nativeFiles.keys()]).toEqual(['/documents/storage/user-10/receipt.jpg']);
  });
});

describe('removeTemporaryFiles', () => {
  beforeEach(() => {
    nativeFiles.set('/tmp/photo.jpg', Buffer.from('photo'));
    nativeFiles.set('/tmp/subdirectory/file', Buffer.from('content'));
  });

  test('empties the temporary directory on iOS', async () => {
    await phoneFiles.removeTemporaryFiles();

    expect(nativeFiles.size).toBe(0);
  });

  test('keeps the subdirectories on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await phoneFiles.removeTemporaryFiles();
    platform.restore();

    expect([...nativeFiles.keys()]).toEqual(['/tmp/subdirectory/file']);
  });
});
