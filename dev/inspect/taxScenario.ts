// A scenario is a compact JSON form of one user's records.
import type * as z from 'zod';
import {deadlineRecord, type RecordedRow} from '../../domain/calendar/deadline';
import {getYear, type IsoDate} from '../../domain/dates/isoDate';
import type {TaxPosition} from '../../domain/tax/computeTaxPosition';
import type {IssuedInvoice} from '../../domain/tax/ledger';
import type {TaxInput} from '../../domain/tax/taxContext';
import {setAsideRecord} from '../../domain/setAside/setAside';
import {
  taxProfileRecord,
  type openingFiguresSchema,
  type YearSettings,
} from '../../domain/taxProfile/taxProfile';
import {DEFAULT_CATEGORIES} from '../../domain/transactions/categories';
import {transactionRecord, type Transaction} from '../../domain/transactions/transaction';

export interface TaxScenario {
  today: IsoDate;
  profile: Partial<YearSettings> & {
    startDate: IsoDate;
    isStartupRateEligible?: boolean;
    inpsReductionPercent?: 0 | 35 | 50;
  };
  openingFigures?: z.input<typeof openingFiguresSchema>;
  transactions: (Partial<Transaction> & Pick<Transaction, 'type'>)[];
  invoices?: IssuedInvoice[];
  taxPayments: (Partial<RecordedRow> & {date: IsoDate})[];
  setAsideBalanceCents: number;
}

const INPS_REDUCTIONS = {0: null, 35: 'forfettario35', 50: 'firstEnrolment50'};

function createEnvelope(index: number) {
  return {id: String(index), userId: 'scenario'};
}

export function toTaxInput(scenario: TaxScenario): TaxInput {
  const {today, profile, openingFigures, invoices = []} = scenario;
  const inpsReduction = INPS_REDUCTIONS[profile.inpsReductionPercent ?? 0];
  return {
    today,
    invoices,
    profile: taxProfileRecord.schema.parse({
      ...createEnvelope(0),
      ...profile,
      partitaIva: '12345678903',
      yearSettings: [{fromYear: getYear(profile.startDate), inpsReduction, ...profile}],
      openingFigures,
    }),
    transactions: scenario.transactions.map((transaction, index) =>
      transactionRecord.schema.parse({
        ...createEnvelope(index),
        category: DEFAULT_CATEGORIES[transaction.type],
        ...transaction,
      }),
    ),
    deadlines: scenario.taxPayments.map(({date, ...row}, index) =>
      deadlineRecord.schema.parse({
        ...createEnvelope(index),
        kind: 'payment',
        date,
        paidDate: date,
        rows: [row],
      }),
    ),
    setAsides: [
      setAsideRecord.schema.parse({
        ...createEnvelope(0),
        kind: 'opening',
        date: today,
        amountCents: scenario.setAsideBalanceCents,
      }),
    ],
  };
}

export function summarizePosition({schedule, calendar, setAside, currentYear}: TaxPosition) {
  return {
    estimates: schedule.estimates.map(({taxYear, taxCents, inpsCents}) => ({
      taxYear,
      taxCents,
      inpsCents,
    })),
    deadlines: calendar
      .map(({date, total}) => ({date, amountCents: total.amountCents}))
      .filter(deadline => deadline.amountCents > 0),
    targetCents: setAside.target.amountCents,
    nextYearAccontiCents: setAside.nextYear.acconti.amountCents,
    monthlySavingCents: setAside.monthlySaving.amountCents,
    netIncomeCents: currentYear.netIncome.amountCents,
  };
}
