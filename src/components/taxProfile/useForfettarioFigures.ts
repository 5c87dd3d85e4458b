import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns this year's rates and limit of regime forfettario, formatted for use in a text. */
export function useForfettarioFigures({schedule}: TaxPosition) {
  const {formatPercent, formatWholeEuros} = useFormatters();
  const {forfettario} = schedule.currentEstimate.parameters;
  return {
    startupRate: formatPercent(forfettario.startupRate),
    standardRate: formatPercent(forfettario.standardRate),
    limit: formatWholeEuros(forfettario.revenueLimitCents),
  };
}
