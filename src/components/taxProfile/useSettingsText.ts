import {useTranslation} from 'react-i18next';
import type {Activity} from '../../../domain/taxProfile/activity';
import {getFund} from '../../../domain/taxProfile/fund';
import {findOccupation} from '../../../domain/taxProfile/occupations';
import type {YearSettings} from '../../../domain/taxProfile/taxProfile';
import {useFormatters} from '../../hooks/useFormatters';
import {joinCaption} from '../../utils/joinCaption';

/** Describes a year's settings in the interface language. */
export function useSettingsText() {
  const {t} = useTranslation();
  const {locale, formatPercent} = useFormatters();

  function getActivityName({occupationId, atecoCode}: Activity): string {
    const codeName = atecoCode && t('taxProfile.activity.code', {code: atecoCode});
    return (
      findOccupation(occupationId)?.name[locale] ?? codeName ?? t('taxProfile.activity.unlisted')
    );
  }

  function describeActivity(settings: YearSettings): string {
    return joinCaption([
      getActivityName(settings),
      settings.regime === 'forfettario' && formatPercent(settings.coefficient),
      t(`taxProfile.summary.split.${settings.hasIsa ? 'isa' : 'standard'}`),
    ]);
  }

  function describePension(settings: YearSettings): string {
    const {regime, inpsFund, inpsReduction, hasOtherPensionCover} = settings;
    const fundName = t(`taxProfile.pension.funds.${getFund(settings)}.label`);
    if (inpsFund === 'separata') {
      return joinCaption([fundName, hasOtherPensionCover && t('taxProfile.summary.otherCover')]);
    }
    const isInForce = inpsReduction !== 'forfettario35' || regime === 'forfettario';
    return joinCaption([
      fundName,
      isInForce && inpsReduction && t(`taxProfile.pension.reductions.${inpsReduction}.label`),
    ]);
  }

  return {
    getActivityName,
    describeActivity,
    describePension,
    describeRegime: ({regime}: YearSettings) => t(`taxProfile.regime.${regime}.name`),
    describeAddizionali: ({regionalRate, municipalRate}: YearSettings) =>
      t('taxProfile.summary.addizionali', {
        regional: formatPercent(regionalRate),
        municipal: formatPercent(municipalRate),
      }),
  };
}
