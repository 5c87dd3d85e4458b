// Imported records take their ids from their content. A second import of the same row or invoice
// therefore finds its record, even after the user has edited it.
import {getYear} from '../dates/isoDate';
import type {DocumentParty, InvoiceDocument} from './invoiceDocument';
import {normalizeText} from './normalizeText';
import type {StatementRow} from './statement';

type IdPrefix = 'bank' | 'issued' | 'received' | 'payment' | 'client';

/** The largest prime below 2^45, so that the arithmetic stays within safe integers. */
const HASH_MODULUS = 2 ** 45 - 55;
const HASH_MULTIPLIER = 131;
const PART_SEPARATOR = '_part_';

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

function buildId(prefix: IdPrefix, ...parts: (string | number)[]): string {
  return [prefix, ...parts].join('_');
}

function getPartyKey({vatNumber, codiceFiscale, name}: DocumentParty): string {
  return vatNumber || codiceFiscale || name;
}

export function hasIdPrefix(id: string, prefix: IdPrefix): boolean {
  return id.startsWith(`${prefix}_`);
}

/** Identical rows share this key. A row's id is its key and its occurrence index in the file. */
export function getRowKey({date, amountCents, counterparty, description}: StatementRow): string {
  return buildId(
    'bank',
    date,
    amountCents,
    hashText(normalizeText(`${counterparty} ${description}`)),
  );
}

export function getDocumentId(direction: 'issued' | 'received', document: InvoiceDocument): string {
  const {supplier, isCreditNote, number, date} = document;
  const key = [getPartyKey(supplier), isCreditNote, number.toUpperCase()].join('|');
  return buildId(direction, getYear(date), hashText(key));
}

export function getPaymentId(invoiceId: string): string {
  return buildId('payment', invoiceId);
}

/** Returns the id of the share of the payment `wholeId` that goes to `invoiceId`. */
export function getPartId(wholeId: string, invoiceId: string): string {
  return `${wholeId}${PART_SEPARATOR}${invoiceId}`;
}

/** The inverse of `getPartId`. Any other id is returned unchanged. */
export function getWholeId(id: string): string {
  return id.split(PART_SEPARATOR)[0] ?? id;
}

export function getClientId(clientKey: string): string {
  return buildId('client', hashText(clientKey));
}
