import {useTranslation} from 'react-i18next';
import type {Period} from '../../../domain/taxProfile/yearSettings';
import {AppText} from '../common/AppText';

/** The subtitle of a settings row: one value, or one line per period if it changed over the years. */
export function PeriodList({periods}: {periods: readonly Period[]}) {
  const {t} = useTranslation();

  function formatYears({fromYear, toYear}: Period): string {
    if (toYear === null) {
      return t('taxProfile.summary.fromYear', {year: fromYear});
    }
    return fromYear === toYear ? String(fromYear) : `${fromYear}–${toYear}`;
  }

  return periods.map(period => (
    <AppText key={period.fromYear} variant="caption" color="secondary">
      {periods.length > 1 && <AppText variant="captionStrong">{formatYears(period)}: </AppText>}
      {period.description}
    </AppText>
  ));
}
