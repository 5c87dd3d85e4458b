import {getNameKey} from '../../receipts/counterpartyName';
import {memoizeByText} from '../../text/memoizeByText';
import type {Transaction} from '../../transactions/transaction';
import {normalizeText} from '../normalizeText';
import type {RowItem} from './importPlan';
import {changeRowType} from './itemActions';
import {matchPayments, toCashFlow, type DateWindow} from './matchPayments';
import {listUnexplainedRows, REVENUE_PATTERN} from './rowSuggestions';

const REFUND_WINDOW: DateWindow = {daysBefore: 0, daysAfter: 90};

const REFUND_PATTERN = /\b(rimborso|storno|reso|refund(ed)?|reversal|chargeback|cashback)\b/;

/** Turns into a negative expense each credit that is called a refund, or that mirrors a purchase. */
export function markRefunds(
  rows: readonly RowItem[],
  transactions: readonly Transaction[],
): RowItem[] {
  const getKey = memoizeByText(getNameKey);
  const credits = listUnexplainedRows(rows).filter(row => row.type === 'income');
  const purchases = [
    ...listUnexplainedRows(rows).filter(row => row.type === 'expense'),
    ...transactions.filter(({type}) => type === 'expense').map(toCashFlow),
  ];
  const purchasesByCreditId = matchPayments(
    credits.map(credit => ({...credit, cashCents: -credit.cashCents})),
    purchases,
    REFUND_WINDOW,
    ({counterparty}, purchase) =>
      getKey(counterparty) !== '' && getKey(counterparty) === getKey(purchase.counterparty),
  );
  const refunds = new Set(
    credits.filter(({id, counterparty, description}) => {
      const text = normalizeText(`${counterparty} ${description}`);
      return (
        (purchasesByCreditId.has(id) || REFUND_PATTERN.test(text)) && !REVENUE_PATTERN.test(text)
      );
    }),
  );
  return rows.map(row => (refunds.has(row) ? changeRowType(row, 'expense') : row));
}
