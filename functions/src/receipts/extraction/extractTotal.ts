import type {LabelKind} from './amountLabels';
import {parseAmountRow, type AmountRow} from './amountRows';
import type {Row} from './groupRows';
import {matchesKeyword} from './keywords';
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
const MIN_VOTE_MARGIN = 2;

const REVERSAL_KEYWORDS = ['EMESSO PER ANNULLAMENTO', 'EMESSO PER ANNULLO', 'EMESSO PER RESO'];

function listAmounts(rows: readonly (AmountRow | undefined)[]): number[] {
  return rows.map(row => row?.amountCents ?? 0).filter(amountCents => amountCents !== 0);
}

/**
 * Curled paper, and layouts that print a value below its label, leave the total alone on an
 * adjacent row. The label's own row then holds nothing, or the smaller last item or VAT.
 */
function attachDetachedTotal(row: AmountRow, index: number, rows: AmountRow[]): AmountRow {
  if (row.kind !== 'grandTotal' && row.kind !== 'total' && row.kind !== 'price') {
    return row;
  }
  const detachedRows = [rows[index - 1], rows[index + 1]].filter(other => !other?.hasLabel);
  return {...row, amountCents: Math.max(0, ...listAmounts([row, ...detachedRows]))};
}

function sumPayments(rows: AmountRow[]): number {
  // A footer can repeat a payment, and some printers show the change as a negative amount.
  const getCents = (kind: LabelKind) =>
    Math.abs(listAmounts(rows.filter(row => row.kind === kind))[0] ?? 0);
  return getCents('cash') + getCents('card') + getCents('uncollected') - getCents('change');
}

function sumItems(rows: AmountRow[]): number {
  const totalIndex = rows.findIndex(row => row.kind === 'grandTotal' || row.kind === 'total');
  const itemRows = rows.filter((row, index) => index < totalIndex && row.hasLabel && !row.kind);
  return listAmounts(itemRows).reduce((sum, amountCents) => sum + amountCents, 0);
}

/** A label can repeat, as before and after a discount, so a matching sum selects its amount. */
function selectAmount(rows: AmountRow[], kind: LabelKind, sums: Vote<number>[]): number {
  const amounts = listAmounts(rows.filter(row => row.kind === kind));
  return sums.find(sum => amounts.includes(sum.value))?.value ?? Math.max(0, ...amounts);
}

function listVotes(rows: AmountRow[]): Vote<number>[] {
  const sums = [
    {value: sumPayments(rows), weight: PAYMENT_WEIGHT},
    {value: sumItems(rows), weight: ITEM_SUM_WEIGHT},
  ];
  const labelled = LABEL_WEIGHTS.map(([kind, weight]) => ({
    value: selectAmount(rows, kind, sums),
    weight,
  }));
  // A sum is wrong as soon as one row is missed, so it counts only if another vote agrees.
  const confirmedSums = sums.filter(sum =>
    [...labelled, ...sums].some(other => other !== sum && other.value === sum.value),
  );
  return [...labelled, ...confirmedSums].filter(({value}) => value > 0);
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
  if (rows.some(row => matchesKeyword(row.text, REVERSAL_KEYWORDS))) {
    return null;
  }
  const amountRows = rows.map(parseAmountRow).map(attachDetachedTotal);
  return selectByVote(undoCashRounding(listVotes(amountRows)), MIN_VOTE_MARGIN);
}
