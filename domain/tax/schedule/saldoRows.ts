import {explainPayment} from '../../calendar/deadlineIndex';
import {getSaldoDueDate} from '../../calendar/dueDates';
import {createRowKey, RETURN_LEVIES, type ReturnLevy, type RowKey} from '../../calendar/rowKey';
import {sumCents} from '../../money/cents';
import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import type {YearEstimate} from '../estimate/estimateYear';
import {findOpeningPayment, type OpeningPaymentField} from '../estimate/openingPayment';
import {getTaxParameters} from '../parameters';
import {getPriorYearFigures, type TaxContext} from '../taxContext';
import {buildAccontoRows} from './accontoRows';
import {explainOpenAmount} from './resolveRow';
import {buildRow, type ScheduledRow, type TaxRow} from './taxRow';

/** What a year owes for one levy, and what prepays it. */
export interface Settlement {
  taxYear: number;
  levy: ReturnLevy;
  liability: Calculation;
  withholding: Calculation | null;
  /** The paid amount where paid, otherwise the scheduled one. */
  acconti: Calculation;
}

export const OPENING_ACCONTI_FIELDS: Record<ReturnLevy, OpeningPaymentField | null> = {
  incomeTax: 'taxAccontiPaidCents',
  regionalTax: null,
  municipalTax: null,
  inps: 'inpsAccontiPaidCents',
};

export function getLiabilityAfterWithholding({liability, withholding}: Settlement): number {
  return Math.max(0, liability.amountCents - (withholding?.amountCents ?? 0));
}

export function isAccontoOf(key: RowKey, {taxYear, levy}: Pick<RowKey, 'taxYear' | 'levy'>) {
  return (
    key.taxYear === taxYear && key.levy === levy && key.paymentKind !== 'saldo' && !key.isInterest
  );
}

function computeAcconti(
  context: TaxContext,
  subject: Pick<Settlement, 'taxYear' | 'levy'>,
  accontoRows: readonly TaxRow[],
  assumedRows: readonly ScheduledRow[],
): Calculation {
  const {taxYear, levy} = subject;
  const builder = new CalculationBuilder({year: taxYear, levy});
  const assumedCents = sumCents(
    assumedRows.filter(row => isAccontoOf(row.key, subject)),
    row => row.amount.amountCents,
  );
  const opening = findOpeningPayment(context, taxYear, OPENING_ACCONTI_FIELDS[levy], assumedCents);
  if (opening) {
    builder.addAmount(opening.label, opening.amountCents, {kind: 'openingFigures'});
  } else {
    const payments = context.deadlines.paidRows.filter(row => isAccontoOf(row, subject));
    const openRows = accontoRows.filter(row => isAccontoOf(row.key, subject) && row.openCents > 0);
    builder
      .addResults(payments.map(explainPayment))
      .addResults(openRows.map(row => explainOpenAmount(context, row)));
  }
  return builder.build('acconti', 'euro');
}

export function listSettlements(
  context: TaxContext,
  estimate: YearEstimate,
  accontoRows: readonly TaxRow[],
): Settlement[] {
  const {taxYear} = estimate;
  // Blank opening figures assume that the year before had the same figures.
  const assumedRows = getPriorYearFigures(context, taxYear)
    ? buildAccontoRows(context, taxYear, estimate)
    : [];
  return RETURN_LEVIES.map(levy => ({
    taxYear,
    levy,
    liability: levy === 'inps' ? estimate.variableInps : estimate[levy],
    withholding: levy === 'incomeTax' ? estimate.withholding : null,
    acconti: computeAcconti(context, {taxYear, levy}, accontoRows, assumedRows),
  }));
}

export function buildSaldoRow(context: TaxContext, settlement: Settlement): ScheduledRow {
  const {taxYear, levy, liability, withholding, acconti} = settlement;
  const builder = new CalculationBuilder({year: taxYear}).startWith(liability);
  if (withholding) {
    builder.subtractResult(withholding);
  }
  builder.subtractResult(acconti);
  if (levy !== 'inps') {
    builder.dropUpTo('belowMinimum', getTaxParameters(taxYear).f24.maxDroppedSaldoCents, 'saldo');
  }
  const key = createRowKey(taxYear, levy, 'saldo');
  const dueDate = getSaldoDueDate(context, taxYear + 1);
  return buildRow({key, dueDate, isEstimate: taxYear === context.currentYear}, builder);
}
