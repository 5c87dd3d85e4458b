import {useTranslation} from 'react-i18next';
import {EmptyState} from '../feedback/EmptyState';

export function NoMatchState() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('invoices.noMatchTitle')}
      message={t('invoices.noMatchMessage')}
    />
  );
}
