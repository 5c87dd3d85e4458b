import {VAT_RATES} from '../../../../domain/tax/vatRates';
import {extractVat} from '../../../../domain/transactions/transactionAmounts';
import {isTotal, listAmounts, sumAmounts, sumPayments, type AmountRow} from './amountRows';

/** `rows` are all the rows of the receipt that hold an amount, and `row` is at `index`. */
type TotalCheck = (row: AmountRow, index: number, rows: AmountRow[]) => boolean;

/** Any single check also passes by coincidence on an item. */
const MIN_PASSED_CHECK_COUNT = 2;

/** The addends are the items, a subtotal and its adjustments, or the taxable amount and its VAT. */
const equalsSumAbove: TotalCheck = (row, index, rows) =>
  rows.some(
    (_, start) => start < index - 1 && sumAmounts(rows.slice(start, index)) === row.amountCents,
  );

const equalsPayments: TotalCheck = (row, index, rows) => {
  const laterRows = rows.slice(index + 1);
  const paidAmounts = listAmounts(laterRows.filter(({kind}) => kind === 'paid'));
  return [sumPayments(laterRows), ...paidAmounts].some(cents => cents === row.amountCents);
};

const precedesIncludedVat: TotalCheck = (row, index, rows) =>
  VAT_RATES.some(rate => extractVat(row.amountCents ?? 0, rate) === rows[index + 1]?.amountCents);

const isLargestCharge: TotalCheck = (row, _index, rows) =>
  row.amountCents ===
  Math.max(...listAmounts(rows.filter(({kind}) => kind !== 'cash' && kind !== 'change')));

/** Height and currency are one check, because a coupon in the footer can have both. */
const isEmphasized: TotalCheck = (row, _index, rows) => {
  const amountsWithCurrency = new Set(listAmounts(rows.filter(other => other.hasCurrency)));
  return row.isTall || (row.hasCurrency && amountsWithCurrency.size === 1);
};

const TOTAL_CHECKS = [
  equalsSumAbove,
  equalsPayments,
  precedesIncludedVat,
  isLargestCharge,
  isEmphasized,
];

/** Finds the total by arithmetic and print alone. Returns null if two amounts are equally likely. */
export function inferTotalRow(allRows: readonly AmountRow[]): AmountRow | null {
  const [best, ...others] = allRows
    .filter(row => row.amountCents)
    .map((row, index, rows) => ({
      row,
      passedCount: TOTAL_CHECKS.filter(check => check(row, index, rows)).length,
    }))
    .filter(({row}) => row.kind === null || isTotal(row))
    .filter(({passedCount}) => passedCount >= MIN_PASSED_CHECK_COUNT)
    .sort((left, right) => right.passedCount - left.passedCount);
  const secondBest = others.find(({row}) => row.amountCents !== best?.row.amountCents);
  return best && best.passedCount !== secondBest?.passedCount ? best.row : null;
}
