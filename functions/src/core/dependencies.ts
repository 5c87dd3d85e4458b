import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

/** What every handler needs. A feature extends it with its own gateways. */
export interface CoreDependencies {
  auth: Auth;
  firestore: Firestore;
  getNowMs: () => number;
}
