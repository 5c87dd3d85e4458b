import type {Deadline} from '../calendar/deadline';
import {indexDeadlines, type DeadlineIndex} from '../calendar/deadlineIndex';
import {getYear, listYears, type IsoDate} from '../dates/isoDate';
import type {SetAside} from '../setAside/setAside';
import type {OpeningFigures, TaxProfile} from '../taxProfile/taxProfile';
import type {Transaction} from '../transactions/transaction';
import {buildLedger, type IssuedInvoice, type Ledger} from './ledger';
import {computeOpeningRemainders, type OpeningRemainder} from './openingRemainders';
import {FIRST_TAX_YEAR} from './parameters';

/** The user's records, in any order. Deleted records are ignored. */
export interface TaxInput {
  profile: TaxProfile;
  transactions: readonly Transaction[];
  deadlines: readonly Deadline[];
  setAsides: readonly SetAside[];
  invoices: readonly IssuedInvoice[];
  today: IsoDate;
}

/** Income that is not recorded, for a simulation. Its amounts may be negative. */
export interface HypotheticalIncome {
  taxYear: number;
  revenueCents: number;
  withholdingCents: number;
}

/** The records, totalled and indexed for the formulas. */
export interface TaxContext {
  profile: TaxProfile;
  today: IsoDate;
  /** The first tax year that has an estimate and rows. */
  firstYear: number;
  currentYear: number;
  ledger: Ledger;
  openingRemainders: Map<number, OpeningRemainder>;
  deadlines: DeadlineIndex;
  setAsides: SetAside[];
  hypotheticalIncome: HypotheticalIncome | null;
}

function omitDeleted<Item extends {deletedAt: string | null}>(records: readonly Item[]): Item[] {
  return records.filter(record => record.deletedAt === null);
}

export function createTaxContext(input: TaxInput): TaxContext {
  const {profile, transactions, invoices, today} = input;
  const {openingFigures, startDate} = profile;
  const currentYear = getYear(today);
  const openingYear = openingFigures ? getYear(openingFigures.cutoffDate) - 1 : FIRST_TAX_YEAR;
  return {
    profile,
    today,
    firstYear: Math.min(currentYear, Math.max(FIRST_TAX_YEAR, getYear(startDate), openingYear)),
    currentYear,
    ledger: buildLedger(transactions, invoices),
    openingRemainders: computeOpeningRemainders(openingFigures, transactions, invoices),
    deadlines: indexDeadlines(omitDeleted(input.deadlines)),
    setAsides: omitDeleted(input.setAsides),
    hypotheticalIncome: null,
  };
}

/** Returns the context as it would be after saving `records`. */
export function addDeadlines(context: TaxContext, records: readonly Deadline[]): TaxContext {
  const ids = new Set(records.map(record => record.id));
  const keptRecords = context.deadlines.records.filter(record => !ids.has(record.id));
  return {...context, deadlines: indexDeadlines([...keptRecords, ...records])};
}

/** Returns the opening figures of `taxYear` if it is the year before setup, otherwise null. */
export function getPriorYearFigures(
  {profile: {openingFigures}}: TaxContext,
  taxYear: number,
): OpeningFigures['priorYear'] | null {
  return openingFigures && getYear(openingFigures.cutoffDate) - 1 === taxYear
    ? openingFigures.priorYear
    : null;
}

export function isBeforeSetup({profile: {openingFigures}}: TaxContext, date: IsoDate): boolean {
  return openingFigures !== null && date < openingFigures.cutoffDate;
}

/** Returns the tax years before the current one that have an estimate, in ascending order. */
export function listFinishedYears({firstYear, currentYear}: TaxContext): number[] {
  return listYears(firstYear, currentYear - 1);
}
