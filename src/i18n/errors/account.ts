import type {AccountErrorCode} from '../../../domain/account/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const accountErrors: ErrorTable<AccountErrorCode> = {};
