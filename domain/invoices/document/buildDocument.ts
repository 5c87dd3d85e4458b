import {friendlyFormatIBAN} from 'ibantools';
import {formatDate} from '../../dates/formatDate';
import type {Locale} from '../../locale';
import {formatAmount, formatDecimal, formatPercent} from '../../money/formatAmount';
import {isEditable} from '../invoiceStatus';
import {getLegalReference, listRegimeStatements} from '../legalWording';
import {listResolvedLines, type ResolvedInvoice} from '../resolveInvoice';
import {isReverseCharge, NATURA} from '../vatTreatment';
import {DOCUMENT_LABELS} from './labels';
import {buildPartyBlocks, type TextBlock} from './partyBlocks';
import {listTotalRows} from './totalRows';

const BOLLO_STATEMENT = 'Imposta di bollo di 2,00 € assolta in modo virtuale.';

export interface LabelledValue {
  label: string;
  value: string;
}

export interface DocumentRow {
  description: string;
  quantity: string;
  unitPrice: string;
  vat: string;
  amount: string;
}

/** The formatted, unescaped text of an invoice. The HTML and the PDF only lay it out. */
export interface InvoiceDocument {
  title: string;
  number: string;
  facts: LabelledValue[];
  parties: TextBlock[];
  /** False if no line carries VAT, in which case the layouts omit that column. */
  hasVat: boolean;
  headerRow: DocumentRow;
  rows: DocumentRow[];
  totals: LabelledValue[];
  payable: LabelledValue;
  payment: TextBlock | null;
  note: LabelledValue | null;
  legalNotes: string[];
  footer: string;
}

function listFacts(
  {date, dueDate, creditedInvoice}: ResolvedInvoice,
  locale: Locale,
): LabelledValue[] {
  const labels = DOCUMENT_LABELS[locale];
  const facts = [{label: labels.date, value: formatDate(date, locale)}];
  if (dueDate) {
    facts.push({label: labels.dueDate, value: formatDate(dueDate, locale)});
  }
  if (creditedInvoice) {
    const value = `${creditedInvoice.number} · ${formatDate(creditedInvoice.date, locale, 'medium')}`;
    facts.push({label: labels.creditedInvoice, value});
  }
  return facts;
}

function listRows(invoice: ResolvedInvoice, locale: Locale): DocumentRow[] {
  return listResolvedLines(invoice).map(line => ({
    description: line.description,
    quantity: formatDecimal(line.qty, locale),
    unitPrice: formatAmount(line.unitCents, locale),
    vat: formatPercent(line.vatRate, locale),
    amount: formatAmount(line.totalCents, locale),
  }));
}

function buildPaymentBlock({type, issuer}: ResolvedInvoice, locale: Locale): TextBlock | null {
  const labels = DOCUMENT_LABELS[locale];
  const iban = friendlyFormatIBAN(issuer.iban);
  if (type === 'creditNote' || !iban) {
    return null;
  }
  const holder = `${labels.accountHolder}: ${issuer.firstName} ${issuer.lastName}`;
  return {label: labels.payment, heading: iban, lines: [holder]};
}

/** The legal wording stays Italian in both languages. */
function listLegalNotes(invoice: ResolvedInvoice, locale: Locale): string[] {
  const notes = listRegimeStatements(invoice);
  for (const {natura} of invoice.totals.vatSummaries) {
    const reference = getLegalReference(invoice, natura);
    // The regime statement already cites the law behind N2.2.
    if (reference && natura !== NATURA.forfettario) {
      notes.push(`${reference}.`);
    }
    if (isReverseCharge(natura, invoice.client)) {
      notes.push(DOCUMENT_LABELS[locale].reverseChargeNote);
    }
  }
  return invoice.totals.hasBollo ? [...notes, BOLLO_STATEMENT] : notes;
}

function getFooter(invoice: ResolvedInvoice, locale: Locale): string {
  const {draftFooter, copyFooter, originalLocation} = DOCUMENT_LABELS[locale];
  if (isEditable(invoice)) {
    return draftFooter;
  }
  return invoice.client.country === 'IT' ? `${copyFooter} ${originalLocation}` : copyFooter;
}

export function buildInvoiceDocument(invoice: ResolvedInvoice, locale: Locale): InvoiceDocument {
  const labels = DOCUMENT_LABELS[locale];
  const {description, quantity, unitPrice, vat, amount} = labels;
  return {
    title: labels[invoice.type],
    number: invoice.number ?? labels.draft,
    facts: listFacts(invoice, locale),
    parties: buildPartyBlocks(invoice, locale),
    hasVat: invoice.totals.lines.some(line => line.vatRate > 0),
    headerRow: {description, quantity, unitPrice, vat, amount},
    rows: listRows(invoice, locale),
    totals: listTotalRows(invoice, locale).map(({label, amountCents}) => ({
      label,
      value: formatAmount(amountCents, locale),
    })),
    payable: {
      label: invoice.type === 'creditNote' ? labels.amountCredited : labels.amountDue,
      value: formatAmount(invoice.totals.payableCents, locale),
    },
    payment: buildPaymentBlock(invoice, locale),
    note: invoice.note ? {label: labels.note, value: invoice.note} : null,
    legalNotes: listLegalNotes(invoice, locale),
    footer: getFooter(invoice, locale),
  };
}
