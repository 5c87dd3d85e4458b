import {createHash} from 'node:crypto';
import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {subscriptionSchema} from '../../../domain/billing/subscription';
import {timestampSchema} from '../../../domain/records/fieldSchemas';

const storedPurchaseSchema = z.object({
  userId: z.string(),
  purchaseId: z.string(),
  purchaseToken: z.string(),
  subscription: subscriptionSchema,
  /** Null once the subscription has ended and cannot renew. */
  nextCheckAt: timestampSchema.nullable(),
});

export type StoredPurchase = z.output<typeof storedPurchaseSchema>;

/** A replaced purchase keeps only its binding: `{userId, isReplaced: true}`. */
export function isReplaced(snapshot: DocumentSnapshot): boolean {
  return snapshot.get('isReplaced') === true;
}

export function parsePurchase(snapshot: DocumentSnapshot): StoredPurchase {
  return storedPurchaseSchema.parse(snapshot.data());
}

/** One collection serves all users, so that a purchase has one document and so one owner. */
export function getPurchaseCollection(firestore: Firestore) {
  return firestore.collection('purchases');
}

/** Hashes the id, because a Play purchase token is not always a valid document id. */
export function getPurchaseDocument(firestore: Firestore, purchaseId: string) {
  const documentId = createHash('sha256').update(purchaseId).digest('hex');
  return getPurchaseCollection(firestore).doc(documentId);
}
