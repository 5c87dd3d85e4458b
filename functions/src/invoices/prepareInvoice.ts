import {randomInt} from 'node:crypto';
import {getYear} from '../../../domain/dates/isoDate';
import type {Invoice} from '../../../domain/invoices/invoice';
import type {InvoiceContext} from '../../../domain/invoices/invoiceTerms';
import {needsNewNumber} from '../../../domain/invoices/rejectReasons';
import {resolveInvoice} from '../../../domain/invoices/resolveInvoice';
import {buildFatturaXml} from './fatturaPa/buildFatturaXml';
import type {InvoiceFile} from './InvoiceGateway';

const TRANSMISSION_ID_LENGTH = 5;
const TRANSMISSION_ID_RADIX = 36;

/** Random, because SdI accepts a file name once and earlier software will have used 00001. */
function createTransmissionId(): string {
  return randomInt(TRANSMISSION_ID_RADIX ** TRANSMISSION_ID_LENGTH)
    .toString(TRANSMISSION_ID_RADIX)
    .toUpperCase()
    .padStart(TRANSMISSION_ID_LENGTH, '0');
}

function assignNumber(invoice: Invoice, {issuer}: InvoiceContext, lastNumber: number) {
  const year = getYear(invoice.date);
  const externalNumber = issuer?.lastUsedNumberYear === year ? issuer.lastUsedNumber : 0;
  const retainedNumber = needsNewNumber(invoice) ? null : invoice.sequenceNumber;
  const sequenceNumber = retainedNumber ?? Math.max(lastNumber, externalNumber) + 1;
  return {year, sequenceNumber, number: `${sequenceNumber}/${year}`};
}

/** Returns the server fields and the XML file of a valid draft. It writes nothing. */
export function prepareInvoice(
  draft: Invoice,
  context: InvoiceContext,
  {lastNumber, transmitterId}: {lastNumber: number; transmitterId: string},
) {
  const numbering = assignNumber(draft, context, lastNumber);
  const invoice = {...resolveInvoice(draft, context), ...numbering};
  const transmissionId = createTransmissionId();
  const file: InvoiceFile = {
    fileName: `IT${invoice.issuer.codiceFiscale}_${transmissionId}.xml`,
    content: Buffer.from(buildFatturaXml(invoice, {transmitterId, transmissionId})),
  };
  const fields = {
    ...numbering,
    status: 'sending',
    issuer: invoice.issuer,
    totals: invoice.totals,
    sentVersion: invoice.version,
    fileName: file.fileName,
    sdiId: null,
    rejectReasons: [],
  } satisfies Partial<Invoice>;
  return {fields, file};
}
