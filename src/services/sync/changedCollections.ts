import * as account from '../../../domain/account/contracts';
import * as accountant from '../../../domain/accountant/contracts';
import * as billing from '../../../domain/billing/contracts';
import * as imports from '../../../domain/imports/contracts';
import * as invoices from '../../../domain/invoices/contracts';
import * as receipts from '../../../domain/receipts/contracts';
import {COLLECTION_NAMES, type CollectionName} from '../../../domain/records/collections';

const COLLECTIONS_BY_FUNCTION: Record<string, CollectionName[]> = {
  [account.cancelDeletionContract.name]: ['account'],
  [account.confirmExportContract.name]: ['account'],
  [account.createExportContract.name]: [],
  [accountant.createShareContract.name]: ['accountantRequests'],
  [accountant.createShareLinkContract.name]: [],
  [accountant.revokeShareContract.name]: ['accountantRequests'],
  [billing.cancelTransferContract.name]: ['setAsides'],
  [billing.confirmTransferContract.name]: ['setAsides'],
  [billing.retryTransferContract.name]: ['setAsides'],
  [billing.setBillingEnabledContract.name]: ['account'],
  [billing.startTransferContract.name]: ['setAsides'],
  [billing.verifyPurchaseContract.name]: ['account'],
  [imports.parseImportContract.name]: [],
  [invoices.getInvoiceFileContract.name]: [],
  [invoices.refreshInvoicesContract.name]: ['invoices'],
  [invoices.retryInvoiceContract.name]: ['invoices'],
  [invoices.sendInvoiceContract.name]: ['invoices'],
  [receipts.getMediaUrlContract.name]: [],
  [receipts.parseReceiptContract.name]: ['receipts'],
  [receipts.removeMediaContract.name]: [],
  [receipts.uploadMediaContract.name]: [],
};

/** The collections to pull after a successful call. An unlisted function may change any of them. */
export function listChangedCollections(functionName: string): readonly CollectionName[] {
  return COLLECTIONS_BY_FUNCTION[functionName] ?? COLLECTION_NAMES;
}
