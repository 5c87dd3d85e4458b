import {formatDate} from '../../domain/dates/formatDate';
import type {IsoDate} from '../../domain/dates/isoDate';
import {multiplyCents, sumCents} from '../../domain/money/cents';
import {formatPercent, formatPlainAmount} from '../../domain/money/formatAmount';

export const COLUMN_COUNT = 38;

export interface ReceiptContent {
  supplier: string;
  address: string;
  date: IsoDate;
  vatRate: number;
  /** Amounts include VAT, and their sum is the total. */
  items: {description: string; amountCents: number}[];
}

export interface PrintedLine {
  text: string;
  isDoubleHeight?: boolean;
}

function centerText(text: string): string {
  return text.padStart(Math.floor((COLUMN_COUNT + text.length) / 2));
}

function justifyText(left: string, right: string): string {
  return left + right.padStart(COLUMN_COUNT - left.length);
}

function formatAmountLine(label: string, amountCents: number): string {
  return justifyText(label, formatPlainAmount(amountCents, 'it'));
}

/** Lays `content` out as a documento commerciale. */
export function buildPrintedLines({
  supplier,
  address,
  date,
  vatRate,
  items,
}: ReceiptContent): PrintedLine[] {
  const totalCents = sumCents(items, item => item.amountCents);
  return [
    {text: centerText(supplier.toUpperCase()), isDoubleHeight: true},
    {text: centerText(address)},
    {text: centerText('P.IVA 12345678903')},
    {text: ''},
    {text: centerText('DOCUMENTO COMMERCIALE')},
    {text: centerText('di vendita o prestazione')},
    {text: ''},
    {text: justifyText('DESCRIZIONE', 'IVA  Prezzo(€)')},
    ...items.map(({description, amountCents}) => ({
      text: formatAmountLine(description.padEnd(24) + formatPercent(vatRate, 'it'), amountCents),
    })),
    {text: ''},
    {text: formatAmountLine('TOTALE COMPLESSIVO', totalCents), isDoubleHeight: true},
    {text: formatAmountLine('di cui IVA', multiplyCents(totalCents, vatRate / (1 + vatRate)))},
    {text: formatAmountLine('Pagamento elettronico', totalCents)},
    {text: formatAmountLine('Importo pagato', totalCents)},
    {text: ''},
    {text: centerText(`${formatDate(date, 'it', 'numeric')} 13:24`)},
    {text: centerText('DOCUMENTO N. 0412-0037')},
    {text: centerText('RT 99MEY012345')},
  ];
}
