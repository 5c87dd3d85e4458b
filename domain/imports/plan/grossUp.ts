import {getYear} from '../../dates/isoDate';
import {multiplyCents} from '../../money/cents';
import type {TaxProfile} from '../../taxProfile/taxProfile';
import {getYearSettings} from '../../taxProfile/yearSettings';
import type {GrossUpRates, RowItem} from './importPlan';

export const VAT_RATES = [0.22, 0.1, 0.05, 0.04, 0];
/** For professionals, agents without and with staff, and contractors of a condominio. */
export const WITHHOLDING_RATES = [0.2, 0.115, 0.046, 0.04, 0];
export const STANDARD_RATES: GrossUpRates = {vatRate: 0.22, withholdingRate: 0.2};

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
