import {useTranslation} from 'react-i18next';
import {Notice} from '../feedback/Notice';

export function CoverageNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="neutral"
      title={t('taxProfile.coverage.title')}
      message={t('taxProfile.coverage.message')}
    />
  );
}
