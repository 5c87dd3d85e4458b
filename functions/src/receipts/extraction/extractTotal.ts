import type {LabelKind} from './amountLabels';
import {listAmounts, parseAmountRow, sumAmounts, type AmountRow} from './amountRows';
import {applyRowContext} from './applyRowContext';
import {hasForeignCurrency, isReversal} from './documentKind';
import type {Row} from './groupRows';
import {selectByVote, type Vote} from './selectByVote';

/** In descending order of authority. */
const LABEL_WEIGHTS: [LabelKind, number][] = [
  ['grandTotal', 5],
  ['total', 4],
  ['paid', 4],
  ['price', 2],
  ['subtotal', 1],
];
const PAYMENT_WEIGHT = 2;
const ITEM_SUM_WEIGHT = 1;
const POSITION_WEIGHT = 1;
const MIN_VOTE_MARGIN = 2;

function sumPayments(rows: AmountRow[]): number {
  // A footer can repeat a payment, and some printers show the change as a negative amount.
  const getCents = (kind: LabelKind) =>
    Math.abs(listAmounts(rows.filter(row => row.kind === kind))[0] ?? 0);
  return getCents('cash') + getCents('card') + getCents('uncollected') - getCents('change');
}

/** The total is printed directly above the payments, which identifies it if its label is misread. */
function findAmountAbovePayments(rows: AmountRow[]): number {
  const row = rows[rows.findIndex(({kind}) => kind === 'cash' || kind === 'card') - 1];
  return row?.kind === null ? (row.amountCents ?? 0) : 0;
}

function sumItems(rows: AmountRow[]): number {
  const totalIndex = rows.findIndex(row => row.kind === 'grandTotal' || row.kind === 'total');
  const itemRows = rows.filter((row, index) => index < totalIndex && row.hasLabel && !row.kind);
  return sumAmounts(itemRows);
}

/** A label can repeat with different amounts, so a matching inference selects one. */
function selectAmount(rows: AmountRow[], kind: LabelKind, inferred: Vote<number>[]): number {
  const amounts = listAmounts(rows.filter(row => row.kind === kind));
  return inferred.find(vote => amounts.includes(vote.value))?.value ?? Math.max(0, ...amounts);
}

function listVotes(rows: AmountRow[]): Vote<number>[] {
  const inferred = [
    {value: sumPayments(rows), weight: PAYMENT_WEIGHT},
    {value: sumItems(rows), weight: ITEM_SUM_WEIGHT},
    {value: findAmountAbovePayments(rows), weight: POSITION_WEIGHT},
  ];
  const labelled = LABEL_WEIGHTS.map(([kind, weight]) => ({
    value: selectAmount(rows, kind, inferred),
    weight,
  }));
  // An inference is wrong as soon as one row is missed, so it counts only if another vote agrees.
  const confirmed = inferred.filter(vote =>
    [...labelled, ...inferred].some(other => other !== vote && other.value === vote.value),
  );
  return [...labelled, ...confirmed].filter(({value}) => value > 0);
}

/** Cash payments are rounded to five cents, so a rounded amount supports the exact one. */
function undoCashRounding(votes: Vote<number>[]): Vote<number>[] {
  const exactCents = votes[0]?.value ?? 0;
  const roundedCents = Math.round(exactCents / 5) * 5;
  return votes.map(vote => (vote.value === roundedCents ? {...vote, value: exactCents} : vote));
}

/**
 * A receipt states its total several times: under a label, as the sum of its items and as the sum
 * of its payments. Returns the amount on which these agree, or null if none clearly prevails.
 */
export function extractTotal(rows: readonly Row[]): number | null {
  if (isReversal(rows) || hasForeignCurrency(rows)) {
    return null;
  }
  const amountRows = applyRowContext(rows.map(parseAmountRow));
  return selectByVote(undoCashRounding(listVotes(amountRows)), MIN_VOTE_MARGIN);
}
