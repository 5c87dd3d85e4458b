import * as fileSystem from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {Files} from '../Files';
import {runWithErrorCode} from '../runWithErrorCode';
import {toFileUri, toReadablePath} from './fileUri';

/** Android's res/xml/shared_file_paths.xml names this directory too. */
const STORAGE_DIRECTORY = `${fileSystem.DocumentDirectoryPath}/storage`;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 100;

function toAbsolutePath(path: string): string {
  return `${STORAGE_DIRECTORY}/${path}`;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await fileSystem.exists(absolutePath)) {
    await fileSystem.unlink(absolutePath);
  }
}

function removePath(path: string): Promise<void> {
  return runWithErrorCode('storageFailed', () => removeIfPresent(toAbsolutePath(path)));
}

async function removeTemporaryFiles(): Promise<void> {
  const entries = await fileSystem.readDir(fileSystem.TemporaryDirectoryPath);
  // On Android this is the cache directory, whose subdirectories belong to running libraries.
  const removableEntries = entries.filter(entry => Platform.OS === 'ios' || entry.isFile());
  // The system can remove an entry first.
  await Promise.allSettled(removableEntries.map(entry => fileSystem.unlink(entry.path)));
}

/** Creates the parent directory of `path`, then calls `write`. */
function storeFile(path: string, write: (absolutePath: string) => Promise<void>): Promise<void> {
  return runWithErrorCode('storageFailed', async () => {
    const absolutePath = toAbsolutePath(path);
    const parentDirectory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
    await fileSystem.mkdir(parentDirectory, {NSURLIsExcludedFromBackupKey: true});
    await write(absolutePath);
  });
}

async function downloadFile(
  fromUrl: string,
  toFile: string,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const {statusCode} = await fileSystem.downloadFile({
    fromUrl,
    toFile,
    cacheable: false,
    readTimeout: DOWNLOAD_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress({bytesWritten, contentLength}) {
      if (contentLength > 0) {
        onProgress?.(bytesWritten / contentLength);
      }
    },
  }).promise;
  if (statusCode !== 200) {
    throw new Error(`Unexpected HTTP status ${statusCode}`);
  }
}

export const phoneFiles: Files = {
  importFile: (sourceUri, path) =>
    storeFile(path, async absolutePath => {
      await removeIfPresent(absolutePath);
      await fileSystem.copyFile(toReadablePath(sourceUri), absolutePath);
    }),

  write: (path, content, encoding) =>
    storeFile(path, absolutePath => fileSystem.writeFile(absolutePath, content, encoding)),

  readBase64: path =>
    runWithErrorCode('storageUnreadable', () =>
      fileSystem.readFile(toAbsolutePath(path), 'base64'),
    ),

  exists: path => fileSystem.exists(toAbsolutePath(path)),

  getUri: async path => toFileUri(toAbsolutePath(path)),

  download: (url, path, onProgress) =>
    storeFile(path, async absolutePath => {
      // An interrupted download must not leave a truncated file at `path`.
      const partialPath = `${absolutePath}.partial`;
      try {
        await runWithErrorCode('downloadFailed', () => downloadFile(url, partialPath, onProgress));
        await removeIfPresent(absolutePath);
        await fileSystem.moveFile(partialPath, absolutePath);
      } finally {
        await removeIfPresent(partialPath);
      }
    }),

  remove: removePath,
  removeDirectory: removePath,
  removeTemporaryFiles: () => runWithErrorCode('storageFailed', removeTemporaryFiles),
};
