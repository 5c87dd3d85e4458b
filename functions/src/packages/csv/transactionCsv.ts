import type {Invoice} from '../../../../domain/invoices/invoice';
import type {Category} from '../../../../domain/transactions/categories';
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

export const CATEGORY_NAMES: Record<Category, string> = {
  services: 'Servizi',
  goods: 'Beni',
  otherIncome: 'Altre entrate',
  general: 'Spese generali',
  software: 'Software',
  workspace: 'Ufficio',
  phone: 'Telefono e internet',
  travel: 'Viaggi',
  meals: 'Pasti e alberghi',
  equipment: 'Attrezzature',
  materials: 'Materiali',
  professionalFees: 'Consulenze',
  marketing: 'Pubblicità',
  training: 'Formazione',
  insurance: 'Assicurazioni',
  bankFees: 'Spese bancarie',
  homeOffice: 'Studio in casa',
  vehicle: 'Auto',
  vehicleHire: 'Noleggio auto',
  vehiclePurchase: 'Acquisto auto',
  entertainment: 'Rappresentanza',
  nonDeductible: 'Non deducibile',
};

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
    Categoria: row => CATEGORY_NAMES[row.category],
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
