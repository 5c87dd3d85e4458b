import type {Deadline, Levy, PaymentKind, RecordedRow} from '../../../../domain/calendar/deadline';
import {getF24Fields} from '../../../../domain/calendar/f24Fields';
import {groupBy} from '../../../../domain/lists/groupBy';
import {getYearRules} from '../../../../domain/tax/estimate/yearRules';
import type {TaxContext} from '../../../../domain/tax/taxContext';
import type {Regime} from '../../../../domain/taxProfile/taxProfile';
import {createInlineFile, type PackageFile} from '../packageFile';
import {buildCsv, formatAmountCell, formatDateCell, type CsvColumns} from './buildCsv';

const INCOME_TAX_NAMES: Record<Regime, string> = {
  forfettario: 'Imposta sostitutiva',
  ordinario: 'IRPEF',
};

const LEVY_NAMES: Record<Exclude<Levy, 'incomeTax'>, string> = {
  regionalTax: 'Addizionale regionale',
  municipalTax: 'Addizionale comunale',
  inps: 'Contributi INPS',
  inpsFixed: 'Contributi fissi INPS',
  vat: 'IVA',
  reverseChargeVat: 'IVA in inversione contabile',
  bollo: 'Imposta di bollo',
  custom: 'Altro versamento',
};

const PAYMENT_KIND_NAMES: Record<PaymentKind, string> = {
  saldo: 'saldo',
  acconto1: 'primo acconto',
  acconto2: 'secondo acconto',
  q1: '1° trimestre',
  q2: '2° trimestre',
  q3: '3° trimestre',
  q4: '4° trimestre',
};

/** These levies have a single acconto, and the VAT return settles the fourth quarter. */
const PAYMENT_KIND_NAMES_BY_LEVY: Partial<Record<Levy, Partial<Record<PaymentKind, string>>>> = {
  vat: {acconto1: 'acconto', q4: 'saldo annuale'},
  municipalTax: {acconto1: 'acconto'},
};

/** One row of a paid F24. */
interface PaymentLine {
  payment: Deadline;
  row: RecordedRow;
  description: string;
  /** The codice tributo or the INPS causale. */
  code: string | null;
}

function describeRow(row: RecordedRow, regime: Regime): string {
  const {levy, paymentKind, instalmentNumber, isInterest} = row;
  const kindName =
    PAYMENT_KIND_NAMES_BY_LEVY[levy]?.[paymentKind] ?? PAYMENT_KIND_NAMES[paymentKind];
  return [
    levy === 'incomeTax' ? INCOME_TAX_NAMES[regime] : LEVY_NAMES[levy],
    levy !== 'custom' && kindName,
    instalmentNumber !== null && `rata ${instalmentNumber}`,
    isInterest && 'interessi',
  ]
    .filter(Boolean)
    .join(', ');
}

function listPaymentLines(context: TaxContext, payment: Deadline): PaymentLine[] {
  return payment.rows.map(row => {
    const rules = getYearRules(context, row.taxYear);
    // The number of instalments changes only the rateazione field, which is not listed.
    const code = getF24Fields(row, rules, 1)?.code ?? null;
    return {payment, row, code, description: describeRow(row, rules.regime)};
  });
}

/** Returns "Anno 2025: 1792, PXX · Anno 2026: 1790". */
export function summarizePayment(context: TaxContext, payment: Deadline): string {
  const linesByYear = groupBy(listPaymentLines(context, payment), ({row}) => String(row.taxYear));
  const yearSummaries = [...linesByYear].map(([year, lines]) => {
    const codes = new Set(lines.map(({code, description}) => code ?? description));
    return `Anno ${year}: ${[...codes].join(', ')}`;
  });
  return yearSummaries.join(' · ');
}

const COLUMNS: CsvColumns<PaymentLine> = {
  'Data versamento': ({payment}) => formatDateCell(payment.paidDate),
  Scadenza: ({payment}) => formatDateCell(payment.date),
  Descrizione: line => line.description,
  'Codice tributo o causale': line => line.code,
  'Anno di riferimento': ({row}) => String(row.taxYear),
  'A debito': ({row}) => formatAmountCell(Math.max(0, row.amountCents)),
  'A credito': ({row}) => formatAmountCell(Math.max(0, -row.amountCents)),
};

export function createPaymentCsv(context: TaxContext, payments: readonly Deadline[]): PackageFile {
  const lines = payments.flatMap(payment => listPaymentLines(context, payment));
  return createInlineFile('versamenti-f24.csv', buildCsv(COLUMNS, lines));
}
