import {unzipSync} from 'fflate';

/** Returns the UTF-8 text of each entry, by path. */
export function readZip(archive: unknown): Record<string, string> {
  if (!Buffer.isBuffer(archive)) {
    throw new Error(`archive must be a Buffer, received ${typeof archive}`);
  }
  return Object.fromEntries(
    Object.entries(unzipSync(archive)).map(([path, bytes]) => [
      path,
      Buffer.from(bytes).toString(),
    ]),
  );
}
