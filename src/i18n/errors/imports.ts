import type {ImportErrorCode} from '../../../domain/imports/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const importErrors: ErrorTable<ImportErrorCode> = {};
