import {findCreditedInvoice} from './creditableAmounts';
import type {Invoice, InvoiceTotals, VatTreatment} from './invoice';
import {getInvoiceTerms, getInvoiceTotals, type InvoiceContext} from './invoiceTerms';
import {issuerSnapshotSchema, type IssuerSnapshot} from './issuer';
import {needsNewNumber} from './rejectReasons';
import {validClientSchema} from './validClient';
import {validIssuerSchema} from './validIssuer';

/** Everything that the preview, the XML and the PDF show. */
export interface ResolvedInvoice extends Invoice {
  issuer: IssuerSnapshot;
  totals: InvoiceTotals;
  creditedInvoice: Pick<Invoice, 'number' | 'date'> | null;
}

export interface ResolvedLine extends VatTreatment {
  description: string;
  qty: number;
  unitCents: number;
  totalCents: number;
}

/** A locked invoice keeps its stored issuer and totals; an editable one takes the current ones. */
export function resolveInvoice(invoice: Invoice, context: InvoiceContext): ResolvedInvoice {
  const creditedInvoice = findCreditedInvoice(invoice, context.invoices);
  const issuer =
    invoice.issuer ??
    issuerSnapshotSchema.parse({
      ...(validIssuerSchema.safeParse(context.issuer).data ?? context.issuer),
      partitaIva: context.taxProfile.partitaIva,
      regime: getInvoiceTerms(invoice, context).regime,
    });
  return {
    ...invoice,
    number: needsNewNumber(invoice) ? null : invoice.number,
    client: validClientSchema.safeParse(invoice.client).data ?? invoice.client,
    withholdingRate: (creditedInvoice ?? invoice).withholdingRate,
    issuer,
    totals: getInvoiceTotals(invoice, context),
    creditedInvoice,
  };
}

/** Joins each line with its calculated total and VAT treatment. A missing number is zero. */
export function listResolvedLines({lines, totals}: ResolvedInvoice): ResolvedLine[] {
  return totals.lines.map((calculated, index) => ({
    description: lines[index]?.description ?? '',
    qty: lines[index]?.qty ?? 0,
    unitCents: lines[index]?.unitCents ?? 0,
    ...calculated,
  }));
}
