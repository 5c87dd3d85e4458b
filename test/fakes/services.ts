import type {AuthUser} from '../../src/services/backend/AuthService';
import type {Services} from '../../src/services/Services';
import {createFakeDeviceServices} from './deviceServices';
import {createFakeSyncServices} from './syncServices';

export const FAKE_USER: AuthUser = {userId: 'user-1', email: 'owner@example.com'};

/** Everything succeeds. Use `jest.spyOn` on a service to observe a call or change its result. */
export function createFakeServices(): Services {
  return {
    ...createFakeSyncServices(),
    ...createFakeDeviceServices(),
    auth: {
      signUp: async () => FAKE_USER,
      signInWithPassword: async () => FAKE_USER,
      signInWithToken: async () => FAKE_USER,
      resetPassword: async () => FAKE_USER,
      signOut: async () => {},
      subscribeToSessionEnd: () => () => {},
    },
    network: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
  };
}
