import type {AuthErrorCode} from '../../../domain/auth/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const authErrors: ErrorTable<AuthErrorCode> = {};
