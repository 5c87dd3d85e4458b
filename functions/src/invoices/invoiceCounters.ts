import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';

/** The document `{lastNumber}` of one year's sequence, which invoices and credit notes share. */
export function getCounterReference(firestore: Firestore, userId: string, year: number) {
  return firestore.doc(`users/${userId}/invoiceCounters/${year}`);
}

export function getLastNumber(counter: DocumentSnapshot): number {
  return counter.get('lastNumber') ?? 0;
}
