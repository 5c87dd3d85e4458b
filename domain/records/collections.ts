import type * as z from 'zod';
import {userRecord} from '../account/user';
import {accountantRequestRecord} from '../accountant/accountantRequest';
import {taxPracticeRecord} from '../accountant/taxPractice';
import {transferSettingsRecord} from '../billing/transferSettings';
import {deadlineRecord} from '../calendar/deadline';
import {guideProgressRecord} from '../guide/guideProgress';
import {importRecord} from '../imports/importRecord';
import {clientRecord} from '../invoices/client';
import {invoiceRecord} from '../invoices/invoice';
import {issuerRecord} from '../invoices/issuer';
import {receiptRecord} from '../receipts/receipt';
import {setAsideRecord} from '../setAside/setAside';
import {taxProfileRecord} from '../taxProfile/taxProfile';
import {transactionRecord} from '../transactions/transaction';

/** Every synchronized collection. Each is stored at `users/{userId}/{collection}`. */
export const COLLECTIONS = {
  account: userRecord,
  accountantRequests: accountantRequestRecord,
  clients: clientRecord,
  deadlines: deadlineRecord,
  guideProgress: guideProgressRecord,
  imports: importRecord,
  invoices: invoiceRecord,
  issuer: issuerRecord,
  receipts: receiptRecord,
  setAsides: setAsideRecord,
  taxPractice: taxPracticeRecord,
  taxProfile: taxProfileRecord,
  transactions: transactionRecord,
  transferSettings: transferSettingsRecord,
};

export type CollectionName = keyof typeof COLLECTIONS;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

type SchemaOf<Name extends CollectionName> = (typeof COLLECTIONS)[Name]['schema'];

export type RecordOf<Name extends CollectionName> = z.output<SchemaOf<Name>>;

/** A record before validation: fields with a default are optional, and the owner is implied. */
export type RecordInput<Name extends CollectionName> = Omit<z.input<SchemaOf<Name>>, 'userId'> & {
  id: string;
};

export function getCollectionPath(userId: string, collection: CollectionName): string {
  return `users/${userId}/${collection}`;
}

/** Validates `data`, applies the defaults and drops unknown fields. Throws a ZodError. */
export function parseRecord<Name extends CollectionName>(
  collection: Name,
  data: unknown,
): RecordOf<Name> {
  return COLLECTIONS[collection].schema.parse(data) as RecordOf<Name>;
}
