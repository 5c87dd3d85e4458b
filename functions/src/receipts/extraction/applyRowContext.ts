import {isTotal, listAmounts, sumAmounts, type AmountRow} from './amountRows';
import {inferTotalRow} from './inferTotalRow';

const SMALLEST_BANKNOTE_CENTS = 5_00;

/**
 * Curled paper, and layouts that print a value below its label, leave the total alone on an
 * adjacent row. The label's own row then holds nothing, or the smaller last item or VAT.
 */
function attachDetachedTotal(row: AmountRow, index: number, rows: AmountRow[]): AmountRow {
  if (!isTotal(row)) {
    return row;
  }
  // An item whose label was missed is also alone on its row, so the amount must be a likely total.
  const likelyAmounts = [Math.max(...listAmounts(rows)), inferTotalRow(rows)?.amountCents];
  const detachedAmounts = listAmounts(
    [rows[index - 1], rows[index + 1]].filter(other => !other?.hasLabel && !other?.kind),
  ).filter(amountCents => likelyAmounts.includes(amountCents));
  return {...row, amountCents: Math.max(0, row.amountCents ?? 0, ...detachedAmounts)};
}

/** A total is not final if the discounts or charges below it account for the next total. */
function ignoreAdjustedTotal(row: AmountRow, index: number, rows: AmountRow[]): AmountRow {
  const laterRows = rows.slice(index + 1);
  const nextTotal = laterRows.find(isTotal);
  const isAdjustable = row.kind === 'total' || row.kind === 'subtotal';
  if (!isAdjustable || !row.amountCents || !nextTotal?.amountCents) {
    return row;
  }
  // Only magnitudes are compared, because a discount is often printed without its sign.
  const adjustmentCents = Math.abs(sumAmounts(laterRows.slice(0, laterRows.indexOf(nextTotal))));
  const differenceCents = Math.abs(nextTotal.amountCents - row.amountCents);
  return differenceCents > 0 && differenceCents === adjustmentCents
    ? {...row, kind: 'ignored'}
    : row;
}

/** The change can have any label, but it equals the banknotes above it less the amount due. */
function classifyChange(row: AmountRow, index: number, rows: AmountRow[]): AmountRow {
  const tenderedRow = rows[index - 1];
  if (row.kind !== null || !row.amountCents || !tenderedRow?.amountCents || isTotal(tenderedRow)) {
    return row;
  }
  const tenderedCents = tenderedRow.amountCents;
  const dueCents = Math.max(...listAmounts(rows.slice(0, index - 1)));
  const isChange =
    row.amountCents > 0 &&
    tenderedCents % SMALLEST_BANKNOTE_CENTS === 0 &&
    tenderedCents - dueCents === row.amountCents;
  return isChange ? {...row, kind: 'change'} : row;
}

/** The cash tendered precedes the change, also where a ticket machine labels it `PAGATO`. */
function classifyTenderedCash(row: AmountRow, index: number, rows: AmountRow[]): AmountRow {
  const nextRow = rows[index + 1];
  const precedesChange = nextRow?.kind === 'change' && Boolean(nextRow.amountCents);
  const hasCashRow = rows.some(({kind}) => kind === 'cash');
  const canBeCash = row.kind === 'paid' || row.kind === null;
  return canBeCash && precedesChange && !hasCashRow ? {...row, kind: 'cash'} : row;
}

/** A voucher or gift card can have any label, but it equals the total less the amount paid. */
function classifyVoucher(row: AmountRow, index: number, rows: AmountRow[]): AmountRow {
  const totalCents = rows.slice(0, index).findLast(isTotal)?.amountCents;
  const paidCents = rows.find(({kind}) => kind === 'paid')?.amountCents;
  if (row.kind !== null || !totalCents || !paidCents) {
    return row;
  }
  return row.amountCents === totalCents - paidCents ? {...row, kind: 'uncollected'} : row;
}

/** Corrects the rows whose amount or kind depends on the rows around them. */
export function applyRowContext(rows: AmountRow[]): AmountRow[] {
  return rows
    .map(classifyChange)
    .map(classifyTenderedCash)
    .map(attachDetachedTotal)
    .map(ignoreAdjustedTotal)
    .map(classifyVoucher);
}
