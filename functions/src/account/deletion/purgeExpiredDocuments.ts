import {Timestamp} from 'firebase-admin/firestore';
import type {CoreDependencies} from '../../core/dependencies';
import {deleteDocuments} from '../deleteDocuments';

/** The top-level collections whose documents have an `expiresAt` timestamp. */
const EXPIRING_COLLECTIONS = [
  'exports',
  'retainedInvoices',
  'shares',
  'signInCodes',
  'signInRateLimits',
];

export async function purgeExpiredDocuments({firestore, getNowMs}: CoreDependencies) {
  const now = Timestamp.fromMillis(getNowMs());
  await Promise.all(
    EXPIRING_COLLECTIONS.map(name =>
      deleteDocuments(
        firestore.collection(name).where('expiresAt', '<=', now).orderBy('expiresAt'),
      ),
    ),
  );
}
