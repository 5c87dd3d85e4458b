import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {ErrorCode} from '../../../domain/errors/errorCodes';
import {accountErrors} from './account';
import {accountantErrors} from './accountant';
import {authErrors} from './auth';
import {billingErrors} from './billing';
import {calendarErrors} from './calendar';
import {commonErrors} from './common';
import {deviceErrors} from './device';
import {importErrors} from './imports';
import {invoiceErrors} from './invoices';
import {receiptErrors} from './receipts';
import {setAsideErrors} from './setAside';
import {taxProfileErrors} from './taxProfile';
import {transactionErrors} from './transactions';
import type {ErrorTable, ErrorText} from './ErrorTable';

const ERROR_TABLE: ErrorTable<ErrorCode> = {
  ...commonErrors,
  ...deviceErrors,
  ...accountErrors,
  ...accountantErrors,
  ...authErrors,
  ...billingErrors,
  ...calendarErrors,
  ...importErrors,
  ...invoiceErrors,
  ...receiptErrors,
  ...setAsideErrors,
  ...taxProfileErrors,
  ...transactionErrors,
};

/** Narrows a zod issue message, or a code from a newer server, to a code that has a message. */
export function toErrorCode(text: string | undefined, defaultCode: ErrorCode): ErrorCode {
  return text !== undefined && text in ERROR_TABLE ? (text as ErrorCode) : defaultCode;
}

export function getErrorText({code, params = {}}: ErrorDetails): ErrorText {
  const {message, gloss} = ERROR_TABLE[toErrorCode(code, 'unknown')];
  const insertParams = (text: string) =>
    text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(params[name] ?? ''));
  return {message: insertParams(message), gloss: insertParams(gloss)};
}
