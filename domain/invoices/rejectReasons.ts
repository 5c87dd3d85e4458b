import type {ErrorDetails} from '../errors/AppError';
import type {InvoiceErrorCode} from './errorCodes';
import type {Invoice, RejectReason} from './invoice';

export const DUPLICATE_FILE_NAME_CODE = '00002';
export const DUPLICATE_NUMBER_CODE = '00404';

const ERROR_CODES: Record<string, InvoiceErrorCode> = {
  '00001': 'sdiFileNameUsed',
  [DUPLICATE_FILE_NAME_CODE]: 'sdiFileNameUsed',
  '00200': 'sdiFormatInvalid',
  '00201': 'sdiFormatInvalid',
  '00301': 'sdiIssuerUnknown',
  '00302': 'sdiIssuerUnknown',
  '00305': 'sdiClientPartitaIvaUnknown',
  '00306': 'sdiClientCodiceFiscaleUnknown',
  '00311': 'sdiRecipientCodeUnknown',
  '00312': 'sdiRecipientCodeUnknown',
  '00320': 'sdiIssuerUnknown',
  '00324': 'sdiClientIdentifiersMismatch',
  '00325': 'sdiClientIdentifiersMismatch',
  '00326': 'sdiClientIdentifiersMismatch',
  '00327': 'sdiClientIdentifiersMismatch',
  '00399': 'sdiClientIsPublicAdministration',
  '00403': 'sdiDateInFuture',
  [DUPLICATE_NUMBER_CODE]: 'sdiNumberUsed',
};

/** Returns the error whose Italian message and English gloss explain an SdI control. */
export function describeRejectReason(reason: RejectReason): ErrorDetails {
  return {code: ERROR_CODES[reason.code] ?? 'sdiRejected', params: reason};
}

/** A rejected invoice keeps its number, unless an invoice from other software already has it. */
export function needsNewNumber(invoice: Invoice): boolean {
  return (
    invoice.number === null ||
    invoice.rejectReasons.some(reason => reason.code === DUPLICATE_NUMBER_CODE)
  );
}
