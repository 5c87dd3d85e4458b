import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {StackScreen} from '../../components/layout/StackScreen';

/** Replaces a screen whose invoice was deleted, or changed status, while it was open. */
export function MissingInvoiceScreen({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('invoices.editor.titles.invoice')} onBack={onBack}>
      <EmptyState
        icon="file-text"
        title={t('invoices.detail.missing')}
        action={{label: t('common.close'), onPress: onBack}}
      />
    </StackScreen>
  );
}
