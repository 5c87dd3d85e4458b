import {
  addMonths,
  buildDate,
  getIsoMonth,
  getMonth,
  getYear,
  type IsoDate,
} from '../../domain/dates/isoDate';
import {multiplyCents} from '../../domain/money/cents';
import type {RecordInput} from '../../domain/records/collections';
import type {SampleBusiness} from './businesses';

/** Fees grow by this share each year, so that every finished year leaves a saldo. */
const YEARLY_GROWTH = 0.15;

/** Builds the transactions of `business` from `startDate` through `today`. */
export function buildTransactions(business: SampleBusiness, startDate: IsoDate, today: IsoDate) {
  const {fees, expenses, vatRate, withholdingRate} = business;
  const transactions: RecordInput<'transactions'>[] = [];

  function addVat(netCents: number) {
    const vatCents = multiplyCents(netCents, vatRate);
    return {amountCents: netCents + vatCents, vatCents};
  }

  for (let monthIndex = 0; addMonths(startDate, monthIndex) <= today; monthIndex++) {
    const month = getIsoMonth(addMonths(startDate, monthIndex));
    const isRecent = addMonths(startDate, monthIndex + 2) > today;
    const getPastDate = (day: number) => {
      const date = buildDate(getYear(month), getMonth(month), day);
      return date < today ? date : today;
    };

    const fee = fees[monthIndex % fees.length];
    if (fee) {
      const netCents = multiplyCents(fee.netCents, 1 + YEARLY_GROWTH * Math.floor(monthIndex / 12));
      transactions.push({
        id: `income-${month}`,
        type: 'income',
        date: getPastDate(5),
        category: 'services',
        counterparty: fee.client,
        withholdingCents: multiplyCents(netCents, withholdingRate),
        ...addVat(netCents),
      });
    }
    expenses.forEach(({supplier, category, netCents}, index) => {
      if (isRecent || (index + monthIndex) % expenses.length < 2) {
        transactions.push({
          id: `expense-${month}-${index}`,
          type: 'expense',
          date: getPastDate(2 + index * 5),
          category,
          counterparty: supplier,
          ...addVat(netCents),
        });
      }
    });
  }
  return transactions;
}
