import type {Persistence} from 'firebase/auth';

// tsconfig.json selects the React Native types of Firebase Auth, which omit this browser export.
declare module 'firebase/auth' {
  export const browserLocalPersistence: Persistence;
}
