import type {InvoiceErrorCode} from '../../../domain/invoices/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const invoiceErrors: ErrorTable<InvoiceErrorCode> = {};
