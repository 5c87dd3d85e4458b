import {getQuarter, type IsoDate} from '../dates/isoDate';
import {explainPayment} from '../calendar/deadlineIndex';
import type {Calculation} from './calculation/calculation';
import {CalculationBuilder} from './calculation/CalculationBuilder';
import type {TaxPosition} from './computeTaxPosition';
import {explainOpenAmount, listRowPayments} from './schedule/resolveRow';
import {isQuarterRunning} from './schedule/taxRow';
import type {VatQuarter} from './schedule/vatQuarter';
import type {TaxContext} from './taxContext';

export interface VatQuarterSummary extends Pick<VatQuarter, 'taxYear' | 'quarter'> {
  dueDate: IsoDate;
  state: 'paid' | 'due' | 'overdue' | 'running' | 'creditCarried' | 'debitCarried' | 'nothingDue';
  /** What was paid for a paid quarter, otherwise what remains to pay. */
  amount: Calculation;
  /** The magnitude of the credit or debit that moves to the next quarter. */
  carriedCents: number;
}

function getSettlement(
  context: TaxContext,
  vatQuarter: VatQuarter,
): Pick<VatQuarterSummary, 'state' | 'amount'> {
  const {
    rows: [row],
    payable,
    dueDate,
    carriedForwardCents,
  } = vatQuarter;
  if (row && row.openCents > 0) {
    const unpaidState = dueDate < context.today ? 'overdue' : 'due';
    return {
      state: row.isEstimate ? 'running' : unpaidState,
      amount: explainOpenAmount(context, row),
    };
  }
  if (row && row.paidCents > 0) {
    const payments = listRowPayments(context, row.key).map(explainPayment);
    return {
      state: 'paid',
      amount: new CalculationBuilder(payable.params).addResults(payments).build('row'),
    };
  }
  if (isQuarterRunning(context, vatQuarter.taxYear, vatQuarter.quarter)) {
    return {state: 'running', amount: row?.amount ?? payable};
  }
  if (carriedForwardCents !== 0) {
    return {state: carriedForwardCents < 0 ? 'creditCarried' : 'debitCarried', amount: payable};
  }
  return {state: 'nothingDue', amount: row?.amount ?? payable};
}

function carriesCreditInto(year: number, {taxYear, quarter, carriedForwardCents}: VatQuarter) {
  return taxYear === year - 1 && quarter === 4 && carriedForwardCents < 0;
}

/**
 * Summarizes this year's quarters since setup, up to the running one. An earlier quarter is listed
 * if it is unpaid, or if this year began with its credit.
 */
export function listVatQuarters({context, schedule}: TaxPosition): VatQuarterSummary[] {
  return schedule.vatQuarters
    .filter(({levy, isSettledBeforeSetup}) => levy === 'vat' && !isSettledBeforeSetup)
    .filter(vatQuarter =>
      vatQuarter.taxYear === context.currentYear
        ? vatQuarter.quarter <= getQuarter(context.today)
        : vatQuarter.rows.some(row => row.openCents > 0) ||
          carriesCreditInto(context.currentYear, vatQuarter),
    )
    .map(vatQuarter => ({
      taxYear: vatQuarter.taxYear,
      quarter: vatQuarter.quarter,
      dueDate: vatQuarter.dueDate,
      carriedCents: Math.abs(vatQuarter.carriedForwardCents),
      ...getSettlement(context, vatQuarter),
    }));
}
