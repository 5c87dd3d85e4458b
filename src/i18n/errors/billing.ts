import type {BillingErrorCode} from '../../../domain/billing/errorCodes';
import type {ErrorTable} from './ErrorTable';

export const billingErrors: ErrorTable<BillingErrorCode> = {};
