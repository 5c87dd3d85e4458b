import {getYear} from '../../dates/isoDate';
import {DEFAULT_WITHHOLDING_TYPE, WITHHOLDING_TYPES} from '../../invoices/withholding';
import {multiplyCents} from '../../money/cents';
import {STANDARD_VAT_RATE} from '../../tax/vatRates';
import type {TaxProfile} from '../../taxProfile/taxProfile';
import {getYearSettings} from '../../taxProfile/yearSettings';
import type {GrossUpRates, RowItem} from './importPlan';

/** In descending order, ending with no ritenuta. */
export const WITHHOLDING_RATES = [...WITHHOLDING_TYPES.map(({rate}) => rate), 0].sort(
  (left, right) => right - left,
);
export const STANDARD_RATES: GrossUpRates = {
  vatRate: STANDARD_VAT_RATE,
  withholdingRate: DEFAULT_WITHHOLDING_TYPE.rate,
};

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
