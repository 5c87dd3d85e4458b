import type {AccountErrorCode} from '../account/errorCodes';
import type {AccountantErrorCode} from '../accountant/errorCodes';
import type {AuthErrorCode} from '../auth/errorCodes';
import type {BillingErrorCode} from '../billing/errorCodes';
import type {CalendarErrorCode} from '../calendar/errorCodes';
import type {ImportErrorCode} from '../imports/errorCodes';
import type {InvoiceErrorCode} from '../invoices/errorCodes';
import type {ReceiptErrorCode} from '../receipts/errorCodes';
import type {SetAsideErrorCode} from '../setAside/errorCodes';
import type {TaxProfileErrorCode} from '../taxProfile/errorCodes';
import type {TransactionErrorCode} from '../transactions/errorCodes';
import type {CommonErrorCode} from './commonErrorCodes';
import type {DeviceErrorCode} from './deviceErrorCodes';

/** Every failure that a user can see. `src/i18n/errors` maps each code to its Italian message. */
export type ErrorCode =
  | CommonErrorCode
  | DeviceErrorCode
  | AccountErrorCode
  | AccountantErrorCode
  | AuthErrorCode
  | BillingErrorCode
  | CalendarErrorCode
  | ImportErrorCode
  | InvoiceErrorCode
  | ReceiptErrorCode
  | SetAsideErrorCode
  | TaxProfileErrorCode
  | TransactionErrorCode;
