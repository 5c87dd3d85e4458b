import {AppError, getErrorDetails, type ErrorDetails} from '../../../domain/errors/AppError';
import {
  COLLECTION_NAMES,
  parseRecord,
  type CollectionName,
} from '../../../domain/records/collections';
import type {RecordsStore} from '../../stores/recordsStore';
import {createSerialQueue} from '../../utils/createSerialQueue';
import type {FunctionCall} from '../backend/FunctionsClient';
import type {RecordReference} from '../backend/RemoteStore';
import type {Services} from '../Services';
import {listChangedCollections} from './changedCollections';
import {findNextEntry, type OutboxEntry} from './outbox';
import {createOutboxWorker} from './outboxWorker';
import {pullCollection} from './pullCollection';
import type {Replica} from './replica';

export interface SyncServices extends Pick<Services, 'functions' | 'remoteStore' | 'storage'> {
  crashReporter: Pick<Services['crashReporter'], 'reportError'>;
  files: Pick<Services['files'], 'readBase64'>;
}

/** Moves data between `replica` and the server: it sends the outbox and pulls changes. */
export function createSynchronizer(
  userId: string,
  store: RecordsStore,
  replica: Replica,
  {crashReporter, files, functions, remoteStore}: SyncServices,
) {
  // Writes and pulls exclude each other. Otherwise a page that was read before a write could be
  // applied after it, and revert the record.
  const runExclusive = createSerialQueue();
  let isStopped = false;

  /** A late request could carry the next user's token, or overwrite the next session's write. */
  function assertRunning() {
    if (isStopped) {
      throw new AppError('unauthenticated', `session of userId ${userId} has ended`);
    }
  }

  async function trackConnection<Result>(request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      store.setState({isOnline: true});
      return result;
    } catch (error) {
      store.setState({isOnline: getErrorDetails(error).code !== 'networkUnavailable'});
      throw error;
    }
  }

  async function pullCollections(collections: readonly CollectionName[]) {
    const pulls = collections.map(collection =>
      pullCollection({
        collection,
        cursor: store.getState().cursors[collection],
        listChanges: page => remoteStore.listChanges(userId, collection, page),
        applyRecords: (records, cursor) => replica.applyRemoteRecords(collection, records, cursor),
        reportError: error => crashReporter.reportError(error),
      }),
    );
    // Every pull must end before a failure releases the lock.
    await Promise.allSettled(pulls);
    await trackConnection(Promise.all(pulls));
    if (collections === COLLECTION_NAMES && !store.getState().hasCompletedPull) {
      await replica.markPullCompleted();
    }
  }

  /** Never rejects: a failure is stored as `pullError`, and the next pull reads every collection. */
  async function pullChanges(collections: readonly CollectionName[] = COLLECTION_NAMES) {
    if (isStopped || collections.length === 0) {
      return;
    }
    await runExclusive(async () => {
      try {
        await pullCollections(store.getState().pullError ? COLLECTION_NAMES : collections);
        store.setState({pullError: null});
      } catch (error) {
        store.setState({pullError: getErrorDetails(error)});
      }
    });
  }

  /** Pulls before it settles, so that the function's changes are visible. */
  async function callFunction(call: FunctionCall) {
    assertRunning();
    try {
      const result = await trackConnection(functions.callFunction(call));
      await pullChanges(listChangedCollections(call.name));
      return result;
    } catch (error) {
      // A refusal suggests that some local record, such as the plan, is out of date.
      if (store.getState().isOnline) {
        await pullChanges();
      }
      throw error;
    }
  }

  async function sendEntry(entry: OutboxEntry) {
    if (entry.kind === 'write') {
      await runExclusive(() => {
        assertRunning();
        return trackConnection(remoteStore.writeFields(userId, entry.record, entry.fields));
      });
    } else if (entry.kind === 'call') {
      await callFunction(entry.call);
    } else {
      const contentBase64 = await files.readBase64(entry.filePath);
      await callFunction({...entry.call, input: {...entry.call.input, contentBase64}});
    }
  }

  function restoreFromServer(record: RecordReference) {
    const entries = replica.listEntries(record);
    return runExclusive(async () => {
      const data = await trackConnection(remoteStore.readRecord(userId, record));
      await replica.revertRecord(
        record,
        entries,
        data ? parseRecord(record.collection, data) : null,
      );
    });
  }

  /** A refused call has changed nothing, so dropping it needs no network and keeps later edits. */
  function discardChanges(record: RecordReference) {
    const hasRefusedData = replica
      .listEntries(record)
      .some(({kind, refusal}) => kind !== 'call' && refusal);
    return hasRefusedData ? restoreFromServer(record) : replica.cancelCalls(record);
  }

  /** A refused deletion is undone at once, because a deleted record has no row for a refusal. */
  function settleEntry(entry: OutboxEntry, refusal: ErrorDetails | null) {
    const isDeletion =
      entry.kind === 'write' && 'deletedAt' in entry.fields && entry.fields.deletedAt;
    return refusal && isDeletion && replica.isDeleted(entry.record)
      ? restoreFromServer(entry.record)
      : replica.settleEntry(entry, refusal);
  }

  function createWorker(kind: OutboxEntry['kind']) {
    return createOutboxWorker({
      findNextEntry: () => findNextEntry(store.getState().outbox, kind),
      sendEntry,
      settleEntry,
    });
  }

  const writeWorker = createWorker('write');
  const workers = [writeWorker, createWorker('call'), createWorker('upload')];
  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.outbox !== previousState.outbox) {
      workers.forEach(worker => worker.handleOutboxChange());
    }
  });

  return {
    callFunction,
    pullChanges,
    discardChanges,
    flushWrites: writeWorker.flush,
    /** Sends the pending writes and pulls. Calls and uploads continue in the background. */
    async synchronize() {
      workers.forEach(worker => worker.flush());
      await writeWorker.flush();
      await pullChanges();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      workers.forEach(worker => worker.stop());
    },
  };
}
