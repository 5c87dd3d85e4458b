import type {LabelKind} from './amountLabels';
import {listAmounts, parseAmountRows, sumAmounts, sumPayments, type AmountRow} from './amountRows';
import {applyRowContext} from './applyRowContext';
import {hasForeignCurrency, isReversal} from './documentKind';
import type {Row} from './groupRows';
import {inferTotalRow} from './inferTotalRow';
import {selectByVote, type Vote} from './selectByVote';

/** In descending order of authority. */
const LABEL_WEIGHTS: [LabelKind, number][] = [
  ['grandTotal', 5],
  ['total', 4],
  ['paid', 4],
  ['price', 2],
];
const PAYMENT_WEIGHT = 2;
const ITEM_SUM_WEIGHT = 1;
const SUBTOTAL_WEIGHT = 1;
const STRUCTURE_WEIGHT = 2;
const MIN_VOTE_MARGIN = 2;

function sumItems(rows: AmountRow[]): number {
  const totalIndex = rows.findIndex(row => row.kind === 'grandTotal' || row.kind === 'total');
  const itemRows = rows.filter((row, index) => index < totalIndex && row.hasLabel && !row.kind);
  return sumAmounts(itemRows);
}

/** A row with a total's label has voted already, and a misread amount must not count twice. */
function findUnlabelledTotal(rows: AmountRow[]): number {
  const row = inferTotalRow(rows);
  return row?.kind === null ? (row.amountCents ?? 0) : 0;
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
    {value: selectAmount(rows, 'subtotal', []), weight: SUBTOTAL_WEIGHT},
  ];
  const labelled = LABEL_WEIGHTS.map(([kind, weight]) => ({
    value: selectAmount(rows, kind, inferred),
    weight,
  }));
  const printed = [...labelled, {value: findUnlabelledTotal(rows), weight: STRUCTURE_WEIGHT}];
  // An inference is wrong as soon as one row is missed, so it counts only if another vote agrees.
  const confirmed = inferred.filter(vote =>
    [...printed, ...inferred].some(other => other !== vote && other.value === vote.value),
  );
  return [...printed, ...confirmed].filter(({value}) => value > 0);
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
  const amountRows = applyRowContext(parseAmountRows(rows));
  return selectByVote(undoCashRounding(listVotes(amountRows)), MIN_VOTE_MARGIN);
}
