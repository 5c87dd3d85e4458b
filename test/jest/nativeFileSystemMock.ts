/** File contents by absolute path. */
export const nativeFiles = new Map<string, Buffer>();
const directories = new Set<string>();

function readBytes(path: string): Buffer {
  const bytes = nativeFiles.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return bytes;
}

function writeBytes(path: string, bytes: Buffer): void {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: no parent directory for ${path}`);
  }
  nativeFiles.set(path, bytes);
}

function listFilePaths(path: string): string[] {
  return [...nativeFiles.keys()].filter(key => key === path || key.startsWith(`${path}/`));
}

async function listEntries(directory: string) {
  const names = listFilePaths(directory).map(path => path.slice(directory.length).split('/')[1]);
  return [...new Set(names)]
    .map(name => `${directory}/${name}`)
    .map(path => ({path, type: nativeFiles.has(path) ? 'file' : 'directory'}));
}

async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (nativeFiles.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  writeBytes(destinationPath, readBytes(sourcePath));
}

/** The native half of react-native-fs, which fails wherever either platform does. */
export const nativeFileSystem = {
  getConstants: () => ({
    DocumentDirectoryPath: '/documents',
    TemporaryDirectoryPath: '/tmp',
    FileTypeRegular: 'file',
  }),
  mkdir: jest.fn(async (path: string) => directories.add(path)),
  exists: async (path: string) => listFilePaths(path).length > 0,
  readDir: listEntries,
  stat: async (path: string) => ({size: readBytes(path).length}),
  readFile: async (path: string) => readBytes(path).toString('base64'),
  read: async (path: string, length: number, position: number) =>
    readBytes(path).toString('base64', position, position + length),
  writeFile: jest.fn(async (path: string, base64: string) =>
    writeBytes(path, Buffer.from(base64, 'base64')),
  ),
  copyFile,
  async moveFile(sourcePath: string, destinationPath: string) {
    await copyFile(sourcePath, destinationPath);
    nativeFiles.delete(sourcePath);
  },
  async unlink(path: string) {
    const filePaths = listFilePaths(path);
    if (filePaths.length === 0) {
      throw new Error(`ENOENT: nothing at ${path}`);
    }
    filePaths.forEach(filePath => nativeFiles.delete(filePath));
  },
  downloadFile: jest.fn(),
  onDownloadProgress: jest.fn().mockReturnValue({remove: () => {}}),
};

beforeEach(() => {
  nativeFiles.clear();
  directories.clear();
});
