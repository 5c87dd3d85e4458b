import {getYear} from '../../dates/isoDate';
import {multiplyCents} from '../../money/cents';
import type {TaxProfile} from '../../taxProfile/taxProfile';
import {getYearSettings} from '../../taxProfile/yearSettings';
import type {GrossUpRates, RowItem} from './importPlan';

/** Under regime ordinario a bank credit includes VAT and is net of ritenuta d'acconto. */
export function needsGrossUp({type, date}: RowItem, profile: TaxProfile): boolean {
  return type === 'income' && getYearSettings(profile, getYear(date)).regime === 'ordinario';
}

/** Returns the amounts of the income whose bank credit is exactly `cashCents`. */
export function computeGrossAmounts(cashCents: number, {vatRate, withholdingRate}: GrossUpRates) {
  const cashFactor = 1 + vatRate - withholdingRate;
  const withholdingCents = multiplyCents(cashCents, withholdingRate / cashFactor);
  return {
    amountCents: cashCents + withholdingCents,
    vatCents: multiplyCents(cashCents, vatRate / cashFactor),
    withholdingCents,
  };
}
