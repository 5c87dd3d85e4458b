import {getYear} from '../../dates/isoDate';
import {getClientKey, isSameClient} from '../../invoices/clients';
import type {Invoice} from '../../invoices/invoice';
import {applySign, isLocked} from '../../invoices/invoiceStatus';
import {groupBy} from '../../lists/groupBy';
import {compareText} from '../../lists/ordering';
import {getYearSettings} from '../../taxProfile/yearSettings';
import {DEFAULT_CATEGORIES} from '../../transactions/categories';
import {buildImportedInvoice, getDocumentClient, type IssuedDocument} from '../importedInvoice';
import {getClientId} from '../importIds';
import type {InvoiceDocument} from '../invoiceDocument';
import type {IdentifiedDocument} from './classifyDocuments';
import type {ImportContext, IssuedItem} from './importPlan';
import {applySuggestion, proposePaidDate} from './itemActions';
import {matchOpenInvoices} from './matchOpenInvoices';
import {toCashFlow} from './matchPayments';

/** A credit note that names no invoice cancels the client's latest one of the same total. */
function findCreditedInvoiceId(
  creditNote: InvoiceDocument,
  invoices: readonly Invoice[],
): string | null {
  const {relatedNumber, totalCents, date} = creditNote;
  const client = getDocumentClient(creditNote);
  const [latestInvoice] = invoices
    .filter(isLocked)
    .filter(invoice => invoice.type === 'invoice' && invoice.date <= date)
    .filter(({number, totals}) =>
      relatedNumber ? number === relatedNumber : totals.totalCents === totalCents,
    )
    .filter(invoice => isSameClient(invoice.client, client))
    .sort((left, right) => compareText(right.date, left.date));
  return latestInvoice?.id ?? null;
}

function createIssuedItem(
  fileName: string,
  issuedDocument: IssuedDocument,
  context: ImportContext,
): IssuedItem {
  const {date, customer, lines} = issuedDocument.document;
  const invoice = buildImportedInvoice(issuedDocument, context);
  return {
    ...issuedDocument,
    kind: 'issued',
    id: invoice.id,
    fileName,
    type: 'income',
    date,
    cashCents: applySign(invoice, invoice.totals?.payableCents ?? 0),
    counterparty: customer.name,
    description: lines[0]?.description ?? '',
    category: DEFAULT_CATEGORIES.income,
    suggestion: null,
    action: 'add',
    invoice,
    paidDate: proposePaidDate(issuedDocument.document, context.today),
  };
}

function suggestRecordedPayments(
  items: IssuedItem[],
  {transactions, invoices}: ImportContext,
): IssuedItem[] {
  const knownIds = new Set<string | null>([...invoices, ...items].map(({id}) => id));
  const unlinkedIncomes = transactions
    .filter(({type, invoiceId}) => type === 'income' && !knownIds.has(invoiceId))
    .map(toCashFlow);
  const matches = matchOpenInvoices(
    unlinkedIncomes,
    items.map(item => item.invoice),
    transactions,
  );
  const allocationsByItemId = groupBy(matches, ({invoiceId}) => invoiceId);
  return items.map(item => {
    const allocations = allocationsByItemId.get(item.id);
    return allocations ? applySuggestion(item, {kind: 'paidByIncome', allocations}) : item;
  });
}

export function buildIssuedItems(
  documents: readonly IdentifiedDocument[],
  context: ImportContext,
): IssuedItem[] {
  const clientIdsByKey = new Map(context.clients.map(client => [getClientKey(client), client.id]));

  function buildItem({fileName, document}: IdentifiedDocument, creditedInvoiceId: string | null) {
    const clientKey = getClientKey(getDocumentClient(document));
    const clientId = clientIdsByKey.get(clientKey) ?? getClientId(clientKey);
    const {regime} = getYearSettings(context.profile, getYear(document.date));
    return createIssuedItem(fileName, {document, regime, clientId, creditedInvoiceId}, context);
  }

  const invoiceItems = documents
    .filter(({document}) => !document.isCreditNote)
    .map(entry => buildItem(entry, null));
  const invoices = [...context.invoices, ...invoiceItems.map(item => item.invoice)];
  const creditNoteItems = documents
    .filter(({document}) => document.isCreditNote)
    .map(entry => buildItem(entry, findCreditedInvoiceId(entry.document, invoices)));
  return suggestRecordedPayments([...invoiceItems, ...creditNoteItems], context);
}
