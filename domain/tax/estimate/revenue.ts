import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import type {Label} from '../calculation/labels';
import {sumLedger} from '../ledger';
import type {TaxContext} from '../taxContext';

function sumIncomeField(
  {ledger, openingRemainders, hypotheticalIncome}: TaxContext,
  year: number,
  field: 'revenueCents' | 'withholdingCents',
  recordedLabel: Label,
): CalculationBuilder {
  const openingCents = openingRemainders.get(year)?.[field] ?? 0;
  const hypotheticalCents = hypotheticalIncome?.taxYear === year ? hypotheticalIncome[field] : 0;
  return new CalculationBuilder({year})
    .addAmount(recordedLabel, sumLedger(ledger, field, {year}), {
      kind: 'transactions',
      filter: {type: 'income', year},
    })
    .addAmount('openingRemainder', openingCents, {kind: 'openingFigures'})
    .addAmount('hypotheticalAmount', hypotheticalCents, null);
}

/** Revenue counts in the year of collection, net of VAT and before ritenute. */
export function computeRevenue(context: TaxContext, year: number): Calculation {
  return sumIncomeField(context, year, 'revenueCents', 'recordedRevenue').build('revenue');
}

export function computeWithholding(context: TaxContext, year: number): Calculation {
  const builder = sumIncomeField(context, year, 'withholdingCents', 'recordedWithholding');
  return builder.floorAtZero().build('withholding', 'euro');
}
