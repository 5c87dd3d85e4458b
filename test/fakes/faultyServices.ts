import {AppError} from '../../domain/errors/AppError';
import type {SyncServices} from '../../src/services/sync/synchronizer';

export type Fault = 'none' | 'offline' | 'droppedRequests' | 'lostResponses' | 'failingStorage';

/** Consecutive requests take these times in turn, so that responses arrive out of order. */
const LATENCIES_MS = [10, 700, 40, 1500, 200];

/** Wraps `services` in a slow network and a disk that fail according to `getFault`. */
export function createFaultyServices(services: SyncServices, getFault: () => Fault): SyncServices {
  const {functions, remoteStore, storage} = services;
  let requestCount = 0;

  async function sendOverNetwork<Result>(request: () => Promise<Result>) {
    const requestIndex = requestCount++;
    if (getFault() === 'offline' || (getFault() === 'droppedRequests' && requestIndex % 3 === 0)) {
      throw new AppError('networkUnavailable', 'request was not sent');
    }
    const response = await request();
    const latencyMs = LATENCIES_MS[requestIndex % LATENCIES_MS.length];
    await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
    if (getFault() === 'offline' || getFault() === 'lostResponses') {
      throw new AppError('networkUnavailable', 'response was lost');
    }
    return response;
  }

  function writeToDisk(write: () => Promise<void>) {
    return getFault() === 'failingStorage' ? Promise.reject(new Error('disk is full')) : write();
  }

  return {
    ...services,
    functions: {callFunction: call => sendOverNetwork(() => functions.callFunction(call))},
    remoteStore: {
      writeFields: (...args) => sendOverNetwork(() => remoteStore.writeFields(...args)),
      readRecord: (...args) => sendOverNetwork(() => remoteStore.readRecord(...args)),
      listChanges: (...args) => sendOverNetwork(() => remoteStore.listChanges(...args)),
    },
    storage: {
      ...storage,
      setMany: entries => writeToDisk(() => storage.setMany(entries)),
      removeMany: keys => writeToDisk(() => storage.removeMany(keys)),
    },
  };
}
