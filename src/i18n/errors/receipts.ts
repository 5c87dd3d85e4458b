import type {ReceiptErrorCode} from '../../../domain/receipts/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const receiptErrors: ErrorTable<ReceiptErrorCode> = {};
