import {buildPayment} from '../../domain/calendar/payments';
import {addMonths, buildDate, getYear} from '../../domain/dates/isoDate';
import {roundToEuro} from '../../domain/money/cents';
import {parseRecord} from '../../domain/records/collections';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {computeTaxPosition} from '../../domain/tax/computeTaxPosition';
import type {TaxInput} from '../../domain/tax/taxContext';
import {buildTransactions} from './buildTransactions';
import type {SampleBusiness} from './businesses';
import type {SeededAccount} from './createAccount';

/** The shares of the required amount that were set aside in each of the last three months. */
const TRANSFER_SHARES = [0.2, 0.25, 0.3];

/** Returns `input` with every past deadline paid on its due date, in order. */
function payOverdueDeadlines(input: TaxInput): TaxInput {
  const position = computeTaxPosition(input);
  const entry = position.calendar.find(({date, rows}) => date < input.today && rows.length > 0);
  if (!entry) {
    return input;
  }
  const {payment} = buildPayment(position, entry, {
    paidDate: entry.date,
    isPaidFromElsewhere: true,
  });
  return payOverdueDeadlines({...input, deadlines: [...input.deadlines, payment]});
}

/** Writes the tax profile, transactions, tax payments and transfers of `business`. */
export async function seedBusiness(
  {userId, today, saveRecords}: SeededAccount,
  business: SampleBusiness,
) {
  const startYear = getYear(today) - business.finishedYearCount;
  const startDate = buildDate(startYear, 1, 1);
  const profile = parseRecord('taxProfile', {
    id: SINGLETON_ID,
    userId,
    partitaIva: business.partitaIva,
    startDate,
    yearSettings: [{...business.settings, fromYear: startYear}],
  });
  const transactions = buildTransactions(business, startDate, today).map(transaction =>
    parseRecord('transactions', {...transaction, userId}),
  );
  const input = payOverdueDeadlines({
    profile,
    transactions,
    deadlines: [],
    setAsides: [],
    invoices: [],
    today,
  });
  const requiredCents = computeTaxPosition(input).setAside.required.amountCents;
  const transfers = TRANSFER_SHARES.map((share, index) => ({
    id: `transfer-${index}`,
    kind: 'transfer' as const,
    date: addMonths(today, -1 - index),
    amountCents: roundToEuro(requiredCents * share),
  })).filter(transfer => transfer.amountCents > 0);

  await Promise.all([
    saveRecords('taxProfile', [profile]),
    saveRecords('transactions', transactions),
    saveRecords('deadlines', input.deadlines),
    saveRecords('setAsides', transfers),
  ]);
}
