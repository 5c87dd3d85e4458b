import {useTranslation} from 'react-i18next';
import type {YearSummary} from '../../../domain/tax/yearSummary';
import {AppText} from '../common/AppText';

export function ProvisionalRatesNote({summary: {year, estimate}}: {summary: YearSummary}) {
  const {t} = useTranslation();
  return (
    estimate?.parameters.isProvisional && (
      <AppText variant="caption" color="secondary" align="center">
        {t('home.notices.provisional', {year})}
      </AppText>
    )
  );
}
