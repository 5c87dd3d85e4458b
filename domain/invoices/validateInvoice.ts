import * as z from 'zod';
import {getYear, type IsoDate} from '../dates/isoDate';
import {AppError, withErrorCode} from '../errors/AppError';
import type {ErrorCode} from '../errors/errorCodes';
import {MAX_AMOUNT_CENTS} from '../money/cents';
import {getTaxNumber, isSameClient, normalizeCode} from './clients';
import {exceedsCreditable, findCreditedInvoice, getCreditableAmounts} from './creditableAmounts';
import type {Invoice} from './invoice';
import {isIssued} from './invoiceStatus';
import {getInvoiceTerms, getInvoiceTotals, type InvoiceContext} from './invoiceTerms';
import {createLatinTextSchema} from './latinText';
import {needsNewNumber} from './rejectReasons';
import {validClientSchema} from './validClient';
import {isIssuerComplete} from './validIssuer';
import {validLineSchema} from './validLine';
import {findWithholdingType} from './withholding';

/**
 * Keyed by field path, such as `client.vatOrCf` or `lines.0.qty`. The keys `issuer` and `totals`
 * refer to the issuer's record and to the invoice's amounts as a whole.
 */
export type FieldErrors = Record<string, ErrorCode>;

const validFieldsSchema = z.object({
  client: validClientSchema,
  lines: z.array(validLineSchema).min(1, withErrorCode('invoiceLinesRequired')),
  note: createLatinTextSchema(1000),
});

function validateFields(invoice: Invoice): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of validFieldsSchema.safeParse(invoice).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message as ErrorCode;
  }
  return errors;
}

function validateParties(invoice: Invoice, {issuer, taxProfile}: InvoiceContext): FieldErrors {
  const {client} = invoice;
  const errors: FieldErrors = {};
  const ownCodes = [taxProfile.partitaIva, issuer && normalizeCode(issuer.codiceFiscale)];
  if (!isIssuerComplete(issuer)) {
    errors.issuer = 'issuerIncomplete';
  }
  if (client.country === 'IT' && ownCodes.includes(getTaxNumber(client))) {
    errors['client.vatOrCf'] = 'clientIsIssuer';
  }
  if (client.type === 'person' && (invoice.isHealthService ?? issuer?.isHealthProvider)) {
    errors.isHealthService = 'healthServiceForbidden';
  }
  return errors;
}

function validateDates(invoice: Invoice, today: IsoDate): FieldErrors {
  const errors: FieldErrors = {};
  if (invoice.date > today) {
    errors.date = 'dateInFuture';
  } else if (!needsNewNumber(invoice) && getYear(invoice.date) !== invoice.year) {
    errors.date = 'invoiceYearChanged';
  }
  if (invoice.dueDate !== null && invoice.dueDate < invoice.date) {
    errors.dueDate = 'invoiceDueDateTooEarly';
  }
  return errors;
}

function validateTotals(invoice: Invoice, context: InvoiceContext): FieldErrors {
  const {subtotalCents, totalCents, payableCents} = getInvoiceTotals(invoice, context);
  if (subtotalCents <= 0 || payableCents <= 0) {
    return {totals: 'invoiceTotalNotPositive'};
  }
  return totalCents > MAX_AMOUNT_CENTS ? {totals: 'amountTooLarge'} : {};
}

/** The copy of an imported invoice can hold a rate that applied to only part of the fee. */
function validateWithholding(invoice: Invoice, context: InvoiceContext): FieldErrors {
  const {withholdingRate} = getInvoiceTerms(invoice, context);
  const isSupported = withholdingRate === 0 || findWithholdingType(withholdingRate) !== null;
  return isSupported ? {} : {withholdingRate: 'invoiceWithholdingRateInvalid'};
}

function validateCreditNote(creditNote: Invoice, context: InvoiceContext): FieldErrors {
  const credited = findCreditedInvoice(creditNote, context.invoices);
  if (credited?.type !== 'invoice' || !isIssued(credited)) {
    return {totals: 'invoiceNotIssued'};
  }
  const errors: FieldErrors = {};
  const creditable = getCreditableAmounts(credited, context.invoices);
  if (exceedsCreditable(getInvoiceTotals(creditNote, context), creditable)) {
    errors.totals = 'creditNoteTooLarge';
  }
  if (creditNote.date < credited.date) {
    errors.date = 'creditNoteDateTooEarly';
  }
  if (!isSameClient(creditNote.client, credited.client)) {
    errors['client.vatOrCf'] = 'creditNoteClientChanged';
  }
  return errors;
}

/** Returns every reason for which `invoice` cannot be sent. An empty object means that it can. */
export function validateInvoice(
  invoice: Invoice,
  context: InvoiceContext,
  today: IsoDate,
): FieldErrors {
  const fieldErrors = validateFields(invoice);
  const hasValidLines = !Object.keys(fieldErrors).some(path => path.startsWith('lines'));
  return {
    ...validateParties(invoice, context),
    ...validateDates(invoice, today),
    ...(hasValidLines && validateTotals(invoice, context)),
    ...(invoice.type === 'invoice' && validateWithholding(invoice, context)),
    ...(invoice.type === 'creditNote' && validateCreditNote(invoice, context)),
    ...fieldErrors,
  };
}

/** Throws the first error of `validateInvoice`, with its field path in `params.path`. */
export function assertSendable(invoice: Invoice, context: InvoiceContext, today: IsoDate): void {
  const [firstError] = Object.entries(validateInvoice(invoice, context, today));
  if (firstError) {
    const [path, code] = firstError;
    throw new AppError(code, `invoice is invalid at ${path}`, {path});
  }
}
