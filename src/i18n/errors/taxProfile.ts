import type {TaxProfileErrorCode} from '../../../domain/taxProfile/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const taxProfileErrors: ErrorTable<TaxProfileErrorCode> = {};
