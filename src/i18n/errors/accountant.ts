import type {AccountantErrorCode} from '../../../domain/accountant/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const accountantErrors: ErrorTable<AccountantErrorCode> = {};
