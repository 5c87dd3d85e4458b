import {useTranslation} from 'react-i18next';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {Notice} from '../feedback/Notice';
import {useForfettarioFigures} from './useForfettarioFigures';

/** Renders only if a revenue limit moved this year out of regime forfettario. */
export function RegimeChangeNotice({position}: {position: TaxPosition}) {
  const {t} = useTranslation();
  const {exitLimit} = useForfettarioFigures(position);
  const {regimeChangeReason, taxYear} = position.schedule.currentEstimate;
  return (
    regimeChangeReason && (
      <Notice
        tone="warning"
        message={t(`taxProfile.regimeChange.${regimeChangeReason}`, {year: taxYear, exitLimit})}
      />
    )
  );
}
