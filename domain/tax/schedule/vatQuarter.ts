import {getQuarterDueDate, getVatDueDate, type Quarter} from '../../calendar/dueDates';
import {createRowKey} from '../../calendar/rowKey';
import type {IsoDate} from '../../dates/isoDate';
import {roundHalfUp} from '../../money/cents';
import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder, citeRule} from '../calculation/CalculationBuilder';
import type {YearRules} from '../estimate/yearRules';
import {sumLedger} from '../ledger';
import {isBeforeSetup, type TaxContext} from '../taxContext';
import {listRowPayments, resolveRow} from './resolveRow';
import {buildRow, isQuarterRunning, type TaxRow} from './taxRow';

export interface VatPeriod {
  rules: YearRules;
  quarter: Quarter;
  /** A forfettario settles no VAT, and pays only what is due under `reverseChargeVat`. */
  levy: 'vat' | 'reverseChargeVat';
  carriedInCents: number;
  accontoCents: number;
  /** True before a change to regime forfettario, which has no settlement to carry a credit into. */
  isLastSettlement: boolean;
}

export interface VatQuarter {
  taxYear: number;
  quarter: Quarter;
  levy: VatPeriod['levy'];
  dueDate: IsoDate;
  /** Output less input VAT plus the amount carried in, before the acconto and the interest. */
  balance: Calculation;
  payable: Calculation;
  /** Negative for a credit. */
  carriedForwardCents: number;
  /** True for a quarter that fell due before setup and is taken as paid. It has no rows. */
  isSettledBeforeSetup: boolean;
  rows: TaxRow[];
}

function computeBalance(context: TaxContext, {rules, quarter, carriedInCents}: VatPeriod) {
  const {ledger, openingRemainders} = context;
  const vatPeriod = {year: rules.taxYear, quarter};
  const remainder = openingRemainders.get(rules.taxYear);
  const opening = remainder?.vatQuarter === quarter ? remainder : {vatCents: 0, vatCreditCents: 0};
  // In the year of an immediate exit, only the annual return can tell which input VAT counts.
  const recoversVat = rules.regime === 'ordinario' && rules.regimeChangeReason !== 'aboveExitLimit';
  const inputVatCents = recoversVat ? sumLedger(ledger, 'inputVatCents', vatPeriod) : 0;
  return new CalculationBuilder(vatPeriod)
    .addAmount('invoiceVat', sumLedger(ledger, 'invoiceVatCents', vatPeriod), {
      kind: 'invoices',
      ...vatPeriod,
    })
    .addAmount('incomeVat', sumLedger(ledger, 'incomeVatCents', vatPeriod), {
      kind: 'transactions',
      filter: {type: 'income', vatPeriod},
    })
    .addAmount('reverseChargeVat', sumLedger(ledger, 'reverseChargeVatCents', vatPeriod), {
      kind: 'transactions',
      filter: {isForeignService: true, vatPeriod},
    })
    .subtractAmount('inputVat', inputVatCents, {
      kind: 'transactions',
      filter: {type: 'expense', vatPeriod},
    })
    .addAmount('openingRemainder', opening.vatCents, {kind: 'openingFigures'})
    .subtractAmount('openingVatCredit', opening.vatCreditCents, {kind: 'openingFigures'})
    .addAmount('vatCarriedIn', carriedInCents, citeRule('quarterlyVat'))
    .build('vatBalance');
}

function getInterestFactor({rules, levy}: VatPeriod): number {
  return levy === 'vat' ? 1 + rules.parameters.vat.quarterlyInterestRate : 1;
}

function isCarriedForward({rules, quarter, levy}: VatPeriod, netCents: number): boolean {
  const maxCarriedCents =
    levy === 'vat' && quarter <= 2 ? rules.parameters.vat.maxCarriedDebitCents : 0;
  return netCents !== 0 && netCents <= maxCarriedCents;
}

function startPayable(period: VatPeriod, balance: Calculation): CalculationBuilder {
  const builder = new CalculationBuilder(balance.params)
    .startWith(balance)
    .subtractAmount('vatAcconto', period.accontoCents, citeRule('vatAcconto'));
  if (isCarriedForward(period, builder.getRunningCents())) {
    return builder.replaceWith('vatCarriedForward', 0, citeRule('quarterlyVat'));
  }
  if (period.levy === 'reverseChargeVat') {
    return builder;
  }
  if (period.quarter === 4) {
    const {maxDroppedBalanceCents} = period.rules.parameters.vat;
    builder.dropUpTo('belowMinimum', maxDroppedBalanceCents, 'quarterlyVat');
  }
  return builder.multiplyBy('vatWithInterest', getInterestFactor(period), 'quarterlyVat');
}

/**
 * Returns the VAT that was recorded after `row` was paid. A figure between the estimate at that
 * time and the amount paid carries nothing: the records are only catching up with the real F24.
 */
function computeLateVat(context: TaxContext, period: VatPeriod, row: TaxRow, netCents: number) {
  const finalPayment = listRowPayments(context, row.key).find(payment => payment.isFinal);
  const estimateCents = finalPayment?.estimateCents ?? null;
  if (estimateCents === null) {
    return 0;
  }
  const interestFactor = getInterestFactor(period);
  const lowerCents = roundHalfUp(Math.min(estimateCents, row.paidCents) / interestFactor);
  const upperCents = roundHalfUp(Math.max(estimateCents, row.paidCents) / interestFactor);
  return netCents - Math.max(lowerCents, Math.min(upperCents, netCents));
}

function computeCarry(context: TaxContext, period: VatPeriod, rows: TaxRow[], netCents: number) {
  const closedRow = rows.find(row => row.isClosed);
  if (closedRow) {
    return computeLateVat(context, period, closedRow, netCents);
  }
  const isUnpayable = rows.some(row => row.amount.amountCents === 0);
  return isUnpayable && isCarriedForward(period, netCents) ? netCents : 0;
}

export function settleVatQuarter(context: TaxContext, period: VatPeriod): VatQuarter {
  const {quarter, levy} = period;
  const {taxYear} = period.rules;
  const key = createRowKey(taxYear, levy, `q${quarter}`);
  const dueDate =
    levy === 'vat' ? getVatDueDate(taxYear, quarter) : getQuarterDueDate(taxYear, quarter);
  const isEstimate = isQuarterRunning(context, taxYear, quarter);
  const balance = computeBalance(context, period);
  const row = buildRow({key, dueDate, isEstimate}, startPayable(period, balance));

  const isSettledBeforeSetup = isBeforeSetup(context, dueDate);
  const rows = isSettledBeforeSetup ? [] : resolveRow(context, row);
  const netCents = balance.amountCents - period.accontoCents;
  const carryCents = computeCarry(context, period, rows, netCents);
  return {
    taxYear,
    quarter,
    levy,
    dueDate,
    balance,
    payable: row.amount,
    carriedForwardCents: period.isLastSettlement ? Math.max(0, carryCents) : carryCents,
    isSettledBeforeSetup,
    rows,
  };
}
