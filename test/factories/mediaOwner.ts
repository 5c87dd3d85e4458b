import {AppError} from '../../domain/errors/AppError';
import type {RecordInput} from '../../domain/records/collections';
import {selectRecords} from '../../src/stores/recordSelectors';
import {createFakeSyncServices} from '../fakes/syncServices';
import {openTestRepository, USER_ID} from './repository';

/** The fake server refuses to store this key. */
export const CORRUPT_KEY = 'corrupt-jpg';

export function buildExpenseInput(attachmentKey: string | null): RecordInput<'transactions'> {
  return {
    id: 'expense-1',
    type: 'expense',
    date: '2026-03-01',
    amountCents: 28_50,
    category: 'meals',
    attachmentKey,
  };
}

/** Resolves once the outbox has sent what it can, since the fakes answer without timers. */
export function waitForOutbox(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Opens a repository whose fake server tracks the uploaded files in `serverKeys`. */
export async function openMediaOwner() {
  const serverKeys = new Set<string>();
  const repository = await openTestRepository({
    ...createFakeSyncServices(),
    functions: {
      async callFunction({name, input}) {
        const {key} = input as {key: string};
        if (name === 'uploadMedia' && key === CORRUPT_KEY) {
          throw new AppError('mediaCorrupt', `key ${key} is corrupt`);
        } else if (name === 'uploadMedia') {
          serverKeys.add(key);
        } else if (name === 'removeMedia') {
          serverKeys.delete(key);
        } else if (serverKeys.size === 0) {
          throw new AppError('mediaNotFound', `${name} requires an uploaded image`);
        }
        return null;
      },
    },
  });
  return {
    userId: USER_ID,
    repository,
    listServerKeys: () => [...serverKeys],
    listReceipts: () => selectRecords(repository.store.getState(), 'receipts'),
  };
}
