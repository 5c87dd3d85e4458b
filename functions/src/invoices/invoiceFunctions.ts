import {onSchedule} from 'firebase-functions/scheduler';
import {FUNCTIONS_REGION} from '../../../domain/callableContract';
import {
  getInvoiceFileContract,
  refreshInvoicesContract,
  retryInvoiceContract,
  sendInvoiceContract,
} from '../../../domain/invoices/contracts';
import {createCallable} from '../core/callable';
import {collectNotices} from './collectNotices';
import {getInvoiceFile} from './getInvoiceFile';
import type {InvoiceDependencies} from './InvoiceGateway';
import {refreshInvoices} from './refreshInvoices';
import {retryInvoice, sendInvoice} from './sendInvoice';

export function createInvoiceFunctions(getDependencies: () => InvoiceDependencies) {
  return {
    sendInvoice: createCallable(getDependencies, sendInvoiceContract, sendInvoice),
    retryInvoice: createCallable(getDependencies, retryInvoiceContract, retryInvoice),
    refreshInvoices: createCallable(getDependencies, refreshInvoicesContract, refreshInvoices),
    getInvoiceFile: createCallable(getDependencies, getInvoiceFileContract, getInvoiceFile),
    collectInvoiceNotices: onSchedule(
      {region: FUNCTIONS_REGION, schedule: 'every 5 minutes', timeoutSeconds: 240},
      () => collectNotices(getDependencies()),
    ),
  };
}
