import {unzipSync, type UnzipFileInfo} from 'fflate';
import type {AddUsage} from './usageMeter';

interface ArchiveEntry {
  name: string;
  /** Null if the entry is corrupt or encrypted. */
  bytes: Buffer | null;
}

function listEntries(archive: Buffer): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter: entry => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** One bad entry fails a whole `unzipSync` call, so a failure is narrowed down by bisection. */
function inflateEntries(archive: Buffer, names: string[]): ArchiveEntry[] {
  try {
    const nameSet = new Set(names);
    const files = unzipSync(archive, {filter: ({name}) => nameSet.has(name)});
    return Object.entries(files).map(([name, bytes]) => ({name, bytes: Buffer.from(bytes)}));
  } catch {
    if (names.length <= 1) {
      return names.map(name => ({name, bytes: null}));
    }
    const middleIndex = Math.floor(names.length / 2);
    return [
      ...inflateEntries(archive, names.slice(0, middleIndex)),
      ...inflateEntries(archive, names.slice(middleIndex)),
    ];
  }
}

/**
 * Reads a ZIP's directory and counts its declared size, before anything is inflated. fflate never
 * inflates an entry beyond its declared size, so a false declaration cannot evade the limit.
 */
export function openArchive(archive: Buffer, addUsage: AddUsage) {
  const entries = listEntries(archive);
  entries.forEach(({size, originalSize}) =>
    addUsage('unpackedBytes', Math.max(size, originalSize)),
  );
  return {
    entryNames: entries.map(({name}) => name),
    readEntries: (names: string[]) => inflateEntries(archive, names),
  };
}
