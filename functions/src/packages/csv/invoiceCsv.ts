import {getClientName, getTaxNumber} from '../../../../domain/invoices/clients';
import type {InvoiceTotals} from '../../../../domain/invoices/invoice';
import {applySign, isIssued, type LockedInvoice} from '../../../../domain/invoices/invoiceStatus';
import {createInlineFile, type PackageFile} from '../packageFile';
import {
  buildCsv,
  formatAmountCell,
  formatBooleanCell,
  formatDateCell,
  formatInvoiceNumberCell,
  type CsvColumns,
} from './buildCsv';

export const INVOICE_TYPE_NAMES = {invoice: 'Fattura', creditNote: 'Nota di credito'};

/** The country prefix stops Excel from dropping the leading zeros of a number. */
function formatTaxNumberCell({client}: LockedInvoice): string {
  const taxNumber = getTaxNumber(client);
  return /^\d+$/.test(taxNumber) ? client.country + taxNumber : taxNumber;
}

function createAmountColumn(getCents: (totals: InvoiceTotals) => number) {
  return (invoice: LockedInvoice) => formatAmountCell(applySign(invoice, getCents(invoice.totals)));
}

const COLUMNS: CsvColumns<LockedInvoice> = {
  Data: invoice => formatDateCell(invoice.date),
  Tipo: invoice => INVOICE_TYPE_NAMES[invoice.type],
  Numero: invoice => formatInvoiceNumberCell(invoice.number),
  Cliente: invoice => getClientName(invoice.client),
  'Partita IVA o codice fiscale': formatTaxNumberCell,
  Imponibile: createAmountColumn(totals => totals.totalCents - totals.vatCents),
  'di cui rivalsa INPS': createAmountColumn(totals => totals.rivalsaCents),
  IVA: createAmountColumn(totals => totals.vatCents),
  Totale: createAmountColumn(totals => totals.totalCents),
  Ritenuta: createAmountColumn(totals => totals.withholdingCents),
  'Netto a pagare': createAmountColumn(totals => totals.payableCents),
  Bollo: invoice => formatBooleanCell(invoice.totals.hasBollo),
  Stato: invoice => (isIssued(invoice) ? 'Emessa' : 'In attesa di esito'),
  'File XML': invoice => invoice.fileName,
};

export function createInvoiceCsv(invoices: readonly LockedInvoice[]): PackageFile {
  return createInlineFile('fatture.csv', buildCsv(COLUMNS, invoices));
}
