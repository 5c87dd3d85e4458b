import type {TransactionErrorCode} from '../../../domain/transactions/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const transactionErrors: ErrorTable<TransactionErrorCode> = {};
