import type {SyncServices} from '../../src/services/sync/synchronizer';
import {createMemoryRemoteStore} from './memoryRemoteStore';
import {createMemoryStorage} from './memoryStorage';

/** What a repository needs, in memory and without React Native. */
export function createFakeSyncServices(): SyncServices {
  return {
    crashReporter: {reportError: () => {}},
    files: {readBase64: async path => Buffer.from(path).toString('base64')},
    functions: {callFunction: async () => null},
    remoteStore: createMemoryRemoteStore(),
    storage: createMemoryStorage(),
  };
}
