import * as z from 'zod';
import {getYear} from '../dates/isoDate';
import type {ClientDetails} from '../invoices/client';
import {toClientDetails} from '../invoices/clients';
import {invoiceRecord, type Invoice} from '../invoices/invoice';
import {issuerSnapshotSchema} from '../invoices/issuer';
import {sumCents} from '../money/cents';
import {idSchema} from '../records/fieldSchemas';
import {getDocumentId} from './importIds';
import {invoiceDocumentSchema, type InvoiceDocument} from './invoiceDocument';
import {parseSequenceNumber} from './sequenceNumber';

/** All that the app may state about an issued invoice. Its id and status are derived from it. */
export const issuedDocumentSchema = z.object({
  document: invoiceDocumentSchema,
  regime: issuerSnapshotSchema.shape.regime,
  clientId: idSchema,
  creditedInvoiceId: idSchema.nullable(),
});

export type IssuedDocument = z.output<typeof issuedDocumentSchema>;

export interface ImportIdentity {
  userId: string;
  importId: string;
}

/** The codice destinatario of a client who has none, in Italy or abroad. */
const PLACEHOLDER_SDI_CODES = ['0000000', 'XXXXXXX'];
/** The VAT number that programs give to a foreign consumer. */
const PLACEHOLDER_VAT_PATTERN = /^(0+|(OO)?9+)$/;

export function getDocumentClient({customer, sdiCode, pec}: InvoiceDocument): ClientDetails {
  const vatNumber = customer.vatNumber.replace(PLACEHOLDER_VAT_PATTERN, '');
  const isPerson = vatNumber === '' && customer.lastName !== '';
  const identity: Partial<ClientDetails> = isPerson
    ? {type: 'person', name: '', vatOrCf: customer.codiceFiscale, codiceFiscale: ''}
    : {type: 'business', firstName: '', lastName: '', vatOrCf: vatNumber};
  return toClientDetails({
    ...customer,
    ...identity,
    sdiCode: PLACEHOLDER_SDI_CODES.includes(sdiCode) ? '' : sdiCode,
    pec,
  });
}

/** Split-payment VAT is left out: the user neither collects it nor owes it. */
function buildTotals(document: InvoiceDocument) {
  const {lines, taxableCents, splitPaymentVatCents, withholdingCents} = document;
  const subtotalCents = sumCents(lines, line => line.totalCents);
  const vatCents = document.vatCents - splitPaymentVatCents;
  const totalCents = document.totalCents - splitPaymentVatCents;
  return {
    lines,
    vatSummaries: document.vatSummaries.map(row => (vatCents === 0 ? {...row, vatCents} : row)),
    subtotalCents,
    rivalsaCents: taxableCents - subtotalCents,
    hasBollo: document.hasBollo,
    rechargedBolloCents: totalCents - taxableCents - vatCents,
    vatCents,
    totalCents,
    withholdingCents,
    payableCents: totalCents - withholdingCents,
  };
}

export function buildImportedInvoice(
  {document, regime, clientId, creditedInvoiceId}: IssuedDocument,
  {userId, importId}: ImportIdentity,
): Invoice {
  const {number, date, supplier} = document;
  const year = getYear(date);
  return invoiceRecord.schema.parse({
    id: getDocumentId('issued', document),
    userId,
    importId,
    version: importId,
    createdAt: `${date}T00:00:00.000Z`,
    status: 'delivered',
    type: document.isCreditNote ? 'creditNote' : 'invoice',
    creditedInvoiceId,
    number,
    year,
    sequenceNumber: parseSequenceNumber(number, year),
    date,
    dueDate: document.dueDate,
    issuer: {
      ...supplier,
      lastName: supplier.lastName || supplier.name,
      partitaIva: supplier.vatNumber,
      regime,
    },
    clientId,
    client: getDocumentClient(document),
    lines: document.lines.map(line => ({...line, unitCents: line.totalCents})),
    withholdingRate: document.withholdingRate,
    totals: buildTotals(document),
  } satisfies z.input<typeof invoiceRecord.schema>);
}

/** SdI accepts a number once per year, but lets a credit note reuse an invoice's. */
export function getNumberKey({
  type,
  year,
  number,
}: Pick<Invoice, 'type' | 'year' | 'number'>): string {
  return [type, year, number?.toUpperCase()].join('|');
}
