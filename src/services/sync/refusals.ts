import type {OutboxEntry} from './outbox';

interface RefusalContext {
  /** The entries of the same record that were queued after the refused one. */
  laterEntries: readonly OutboxEntry[];
  isRecordDeleted: boolean;
}

/**
 * Returns what takes the position of an entry that the server has just refused, or null for nothing.
 * A write is retried with the record's newest fields, so that no dependent call sees older ones.
 * A call or upload is dropped if a later one replaces it, or if no row is left to show the refusal.
 */
export function resolveRefusal(
  entry: OutboxEntry,
  {laterEntries, isRecordDeleted}: RefusalContext,
): OutboxEntry | null {
  const replacement = laterEntries.filter(({kind}) => kind === entry.kind).at(-1);
  if (entry.kind !== 'write') {
    return replacement || isRecordDeleted ? null : entry;
  }
  const hasNewerFields =
    replacement?.kind === 'write' &&
    JSON.stringify(replacement.fields) !== JSON.stringify(entry.fields);
  return hasNewerFields ? {...replacement, sequence: entry.sequence} : entry;
}

/**
 * The same for a refusal that the user has seen and answered with `laterEntries`. A write or upload
 * holds data that the server lacks, so it stays unless one of them replaces or removes that data.
 */
export function supersedeRefusal(
  entry: OutboxEntry,
  {laterEntries, isRecordDeleted}: RefusalContext,
): OutboxEntry | null {
  switch (entry.kind) {
    case 'write': {
      const write = laterEntries.filter(({kind}) => kind === 'write').at(-1);
      return write ? {...write, sequence: entry.sequence} : entry;
    }
    case 'upload':
      return isRecordDeleted || laterEntries.some(({kind}) => kind !== 'write') ? null : entry;
    case 'call':
      return null;
  }
}
