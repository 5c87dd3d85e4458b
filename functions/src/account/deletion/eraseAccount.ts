import type {Auth} from 'firebase-admin/auth';
import {queryShares} from '../../accountant/shares';
import {hasAuthErrorCode} from '../../auth/hasAuthErrorCode';
import {getPurchaseCollection} from '../../billing/purchases';
import type {CoreDependencies} from '../../core/dependencies';
import {deleteDocuments} from '../deleteDocuments';
import {getExportCollection} from '../export/exportHandlers';
import {retainIssuedInvoices} from './retainIssuedInvoices';

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(error => {
    if (!hasAuthErrorCode(error, 'auth/user-not-found')) {
      throw error;
    }
  });
}

/** Removes everything about a closed account but its issued invoices. Each step can be repeated. */
export async function eraseAccount(dependencies: CoreDependencies, userId: string): Promise<void> {
  const {auth, firestore} = dependencies;
  await retainIssuedInvoices(firestore, userId);
  await deleteDocuments(queryShares(firestore, userId));
  await deleteDocuments(getExportCollection(firestore).where('userId', '==', userId));
  await deleteDocuments(getPurchaseCollection(firestore).where('userId', '==', userId));
  // The media store keeps its files below this document too.
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await deleteAuthUser(auth, userId);
  await firestore.doc(`revocations/${userId}`).delete();
}
