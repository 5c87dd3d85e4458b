import type {IsoDate} from '../../dates/isoDate';
import type {Regime, YearSettings} from '../../taxProfile/taxProfile';
import {getYearSettings} from '../../taxProfile/yearSettings';
import {getTaxParameters, type TaxParameters} from '../parameters';
import type {TaxContext} from '../taxContext';
import {computeRevenueLimits} from './revenueLimits';

export type RegimeChangeReason = 'aboveExitLimit' | 'priorYearAboveLimit';

/** What applies to this user in one tax year. */
export interface YearRules {
  taxYear: number;
  startDate: IsoDate;
  settings: YearSettings;
  parameters: TaxParameters;
  /** The regime of the estimate. It differs from `settings.regime` for `regimeChangeReason`. */
  regime: Regime;
  regimeChangeReason: RegimeChangeReason | null;
}

function findRegimeChangeReason(
  context: TaxContext,
  settings: YearSettings,
  taxYear: number,
): RegimeChangeReason | null {
  if (settings.regime === 'ordinario') {
    return null;
  }
  if (computeRevenueLimits(context, taxYear).state === 'aboveExitLimit') {
    return 'aboveExitLimit';
  }
  const isRegimeConfirmed = settings.fromYear === taxYear && settings.isRegimeConfirmed;
  return !isRegimeConfirmed && computeRevenueLimits(context, taxYear - 1).state !== 'within'
    ? 'priorYearAboveLimit'
    : null;
}

export function getYearRules(context: TaxContext, taxYear: number): YearRules {
  const settings = getYearSettings(context.profile, taxYear);
  const regimeChangeReason = findRegimeChangeReason(context, settings, taxYear);
  return {
    taxYear,
    startDate: context.profile.startDate,
    settings,
    parameters: getTaxParameters(taxYear),
    regime: regimeChangeReason ? 'ordinario' : settings.regime,
    regimeChangeReason,
  };
}
