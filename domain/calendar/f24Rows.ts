import type {IsoDate} from '../dates/isoDate';
import type {Calculation} from '../tax/calculation/calculation';
import {CalculationBuilder, citeRule} from '../tax/calculation/CalculationBuilder';
import {getYearRules} from '../tax/estimate/yearRules';
import type {Schedule} from '../tax/schedule/computeSchedule';
import {sumOffsets} from '../tax/schedule/credits';
import {explainOpenAmount} from '../tax/schedule/resolveRow';
import type {TaxRow} from '../tax/schedule/taxRow';
import type {TaxContext} from '../tax/taxContext';
import {getF24Fields, type F24Fields} from './f24Fields';
import {getRowId, type RowKey} from './rowKey';

export interface F24Row {
  id: string;
  key: RowKey;
  /** Negative for a credit, which goes in the form's "importi a credito" column. */
  amount: Calculation;
  fields: F24Fields | null;
}

export function isCreditRow(row: F24Row): boolean {
  return row.amount.amountCents < 0;
}

export function createF24Row(
  context: TaxContext,
  {estimates}: Schedule,
  key: RowKey,
  amount: Calculation,
): F24Row {
  const rules =
    estimates.find(({taxYear}) => taxYear === key.taxYear) ?? getYearRules(context, key.taxYear);
  const paymentYear = key.paymentKind === 'saldo' ? key.taxYear + 1 : key.taxYear;
  const instalmentCount = context.deadlines.instalmentPlans.get(paymentYear)?.instalmentCount ?? 1;
  return {id: getRowId(key), key, amount, fields: getF24Fields(key, rules, instalmentCount)};
}

/** Returns the rows of the F24 that pays `debits`: each debit in full, then the credits it uses. */
export function buildF24Rows(
  context: TaxContext,
  schedule: Schedule,
  debits: readonly TaxRow[],
): F24Row[] {
  const offsets = schedule.offsets.filter(offset => debits.includes(offset.debit));
  const credits = [...new Set(offsets.map(offset => offset.credit))];
  const debitRows = debits.map(debit =>
    createF24Row(context, schedule, debit.key, explainOpenAmount(context, debit)),
  );
  const creditRows = credits.map(credit => {
    const usedCents = sumOffsets(offsets.filter(offset => offset.credit === credit));
    const amount = new CalculationBuilder(credit.amount.params)
      .addResult(explainOpenAmount(context, credit))
      .addAmount('creditNotUsedHere', -credit.openCents - usedCents, citeRule('credits'))
      .build('row');
    return createF24Row(context, schedule, credit.key, amount);
  });
  return [...debitRows, ...creditRows];
}

export function sumF24Rows(rows: readonly F24Row[], date: IsoDate): Calculation {
  return new CalculationBuilder({date})
    .addResults(rows.map(row => row.amount))
    .build('deadlineTotal');
}
