import type {SetAsideErrorCode} from '../../../domain/setAside/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const setAsideErrors: ErrorTable<SetAsideErrorCode> = {};
