import type {Invoice} from '../../../../domain/invoices/invoice';
import {ITALIAN_CATEGORY_NAMES} from '../../../../domain/transactions/italianCategoryNames';
import type {Transaction} from '../../../../domain/transactions/transaction';
import {getCashFlowCents} from '../../../../domain/transactions/transactionAmounts';
import {createInlineFile, type PackageFile} from '../packageFile';
import {
  buildCsv,
  formatAmountCell,
  formatBooleanCell,
  formatDateCell,
  formatInvoiceNumberCell,
  type CsvColumns,
} from './buildCsv';

/** `invoices` and `attachmentFileByKey` resolve what each transaction refers to. */
export function createTransactionCsv(
  transactions: readonly Transaction[],
  invoices: readonly Invoice[],
  attachmentFileByKey: ReadonlyMap<string, PackageFile>,
): PackageFile {
  const invoiceById = new Map(invoices.map(invoice => [invoice.id, invoice]));
  const findInvoice = ({invoiceId}: Transaction) => (invoiceId ? invoiceById.get(invoiceId) : null);
  const columns: CsvColumns<Transaction> = {
    Data: row => formatDateCell(row.date),
    Tipo: row => (row.type === 'income' ? 'Entrata' : 'Uscita'),
    Controparte: row => row.counterparty,
    Categoria: row => ITALIAN_CATEGORY_NAMES[row.category],
    Imponibile: row => formatAmountCell(row.amountCents - row.vatCents),
    IVA: row => formatAmountCell(row.vatCents),
    Totale: row => formatAmountCell(row.amountCents),
    Ritenuta: row => formatAmountCell(row.withholdingCents),
    'Movimento di cassa': row => formatAmountCell(getCashFlowCents(row)),
    'Con fattura': row => formatBooleanCell(row.hasInvoice),
    Fattura: row => formatInvoiceNumberCell(findInvoice(row)?.number),
    'Data fattura': row => formatDateCell(findInvoice(row)?.date ?? row.invoiceDate),
    'Servizio estero': row => formatBooleanCell(row.isForeignService),
    Ricevuta: row => row.attachmentKey && attachmentFileByKey.get(row.attachmentKey)?.path,
    Nota: row => row.note,
  };
  return createInlineFile('movimenti.csv', buildCsv(columns, transactions));
}
