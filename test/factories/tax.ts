import type * as z from 'zod';
import type {CalendarEntry} from '../../domain/calendar/calendarEntry';
import {deadlineRecord, type Deadline, type RecordedRow} from '../../domain/calendar/deadline';
import {buildPayment, type PaymentDetails} from '../../domain/calendar/payments';
import {buildDate, getYear, type IsoDate} from '../../domain/dates/isoDate';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {setAsideRecord, type SetAside} from '../../domain/setAside/setAside';
import {computeTaxPosition, type TaxPosition} from '../../domain/tax/computeTaxPosition';
import type {YearEstimate} from '../../domain/tax/estimate/estimateYear';
import type {TaxInput} from '../../domain/tax/taxContext';
import {
  taxProfileRecord,
  type openingFiguresSchema,
  type TaxProfile,
  type YearSettings,
} from '../../domain/taxProfile/taxProfile';
import {transactionRecord, type Transaction} from '../../domain/transactions/transaction';

let recordCount = 0;

function buildEnvelope() {
  return {id: `record-${++recordCount}`, userId: 'user'};
}

type ProfileFields = Partial<YearSettings> & {
  startDate?: IsoDate;
  isStartupRateEligible?: boolean;
  openingFigures?: z.input<typeof openingFiguresSchema> | null;
};

/** By default a forfettario at 78% and 5%, in gestione separata, with an ISA, since 2026. */
export function buildTaxProfile(fields: ProfileFields = {}): TaxProfile {
  const {startDate = '2026-01-01', isStartupRateEligible, openingFigures, ...settings} = fields;
  return taxProfileRecord.schema.parse({
    ...buildEnvelope(),
    id: SINGLETON_ID,
    partitaIva: '12345678903',
    startDate,
    isStartupRateEligible,
    openingFigures,
    yearSettings: [
      {
        fromYear: getYear(startDate),
        regime: 'forfettario',
        inpsFund: 'separata',
        hasIsa: true,
        ...settings,
      },
    ],
  });
}

export function buildIncome(date: IsoDate, amountCents: number, fields: Partial<Transaction> = {}) {
  const defaults = {...buildEnvelope(), type: 'income', category: 'services'};
  return transactionRecord.schema.parse({...defaults, date, amountCents, ...fields});
}

export function buildExpense(
  date: IsoDate,
  amountCents: number,
  fields: Partial<Transaction> = {},
) {
  return buildIncome(date, amountCents, {type: 'expense', category: 'general', ...fields});
}

/** Returns the 10th of the middle month of each quarter of `years`. */
export function listQuarterlyDates(...years: number[]): IsoDate[] {
  return years.flatMap(year => [2, 5, 8, 11].map(month => buildDate(year, month, 10)));
}

export function buildSetAside(date: IsoDate, amountCents: number, fields: Partial<SetAside> = {}) {
  return setAsideRecord.schema.parse({
    ...buildEnvelope(),
    kind: 'transfer',
    date,
    amountCents,
    ...fields,
  });
}

export function buildPaidDeadline(paidDate: IsoDate, row: Partial<RecordedRow>): Deadline {
  return deadlineRecord.schema.parse({
    ...buildEnvelope(),
    kind: 'payment',
    date: paidDate,
    paidDate,
    rows: [row],
  });
}

export function buildCustomDeadline(date: IsoDate, amountCents: number | null): Deadline {
  return deadlineRecord.schema.parse({
    ...buildEnvelope(),
    kind: 'custom',
    title: 'INAIL',
    date,
    amountCents,
  });
}

export function buildTaxInput(fields: Partial<TaxInput> = {}): TaxInput {
  const records = {transactions: [], deadlines: [], setAsides: [], invoices: []};
  return {profile: buildTaxProfile(), today: '2026-10-15', ...records, ...fields};
}

/**
 * A forfettario who collected €40,000 in 2026. On 30 June 2027, today, €13,727.54 is due: saldi of
 * €1,560 (tax) and €8,134 (INPS), and acconti of €780 and €3,253.54, which recur on 30 November.
 */
export function buildSecondYearInput(fields: Partial<TaxInput> = {}): TaxInput {
  const transactions = [buildIncome('2026-05-10', 40_000_00)];
  return buildTaxInput({transactions, today: '2027-06-30', ...fields});
}

export function buildPosition(fields: Partial<TaxInput> = {}): TaxPosition {
  return computeTaxPosition(buildTaxInput(fields));
}

export function getEntry(position: TaxPosition, entryId: string): CalendarEntry {
  const entry = position.calendar.find(({id}) => id === entryId);
  if (!entry) {
    throw new Error(`the calendar has no entry with id ${entryId}`);
  }
  return entry;
}

export function getEstimate(position: TaxPosition, year: number): YearEstimate {
  const estimate = position.schedule.estimates.find(({taxYear}) => taxYear === year);
  if (!estimate) {
    throw new Error(`the position has no estimate for year ${year}`);
  }
  return estimate;
}

/** Returns the unpaid amount, before credits, of each open row of `levy`, by row id. */
export function getOpenAmounts({schedule}: TaxPosition, levy: RecordedRow['levy']) {
  const rows = schedule.rows.filter(row => row.key.levy === levy && row.openCents !== 0);
  return Object.fromEntries(rows.map(row => [row.id, row.openCents]));
}

/** Returns `input` with the records of paying one entry, by default in full on its due date. */
export function payEntry(
  input: TaxInput,
  entryId: string,
  details: Partial<PaymentDetails> = {},
): TaxInput {
  const position = computeTaxPosition(input);
  const entry = getEntry(position, entryId);
  const {payment, withdrawal} = buildPayment(position, entry, {paidDate: entry.date, ...details});
  return {
    ...input,
    deadlines: [...input.deadlines, payment],
    setAsides: withdrawal ? [...input.setAsides, withdrawal] : input.setAsides,
  };
}
