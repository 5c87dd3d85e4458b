import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Invoice} from '../../../domain/invoices/invoice';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Notice} from '../feedback/Notice';
import {SendDeadlineNotice} from './SendDeadlineNotice';

/** The button appears where the editor's Send was, so a double tap there would skip the preview. */
const ENABLE_DELAY_MS = 600;

/** What the user must provide before an invoice can be sent. */
export type SendPrerequisite = 'content' | 'premium' | 'issuer';

interface Props {
  invoice: Invoice;
  prerequisite: SendPrerequisite | null;
  isOnline: boolean;
  onResolve: (prerequisite: SendPrerequisite) => void;
  onSend: () => Promise<void>;
}

export function SendFooter({invoice, prerequisite, isOnline, onResolve, onSend}: Props) {
  const {t} = useTranslation();
  const send = useAsyncAction(onSend);
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(prerequisite === null), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [prerequisite]);

  if (prerequisite) {
    const {label, ...noticeProps} = {
      content: {message: t('invoices.preview.incomplete'), label: t('invoices.detail.editDraft')},
      premium: {
        title: t('common.premium.invoicing.title'),
        message: t('invoices.preview.draftKept'),
        label: t('common.premium.action'),
      },
      issuer: {message: t('invoices.issuer.firstMessage'), label: t('common.continue')},
    }[prerequisite];
    return (
      <>
        <Notice {...noticeProps} />
        <Button label={label} onPress={() => onResolve(prerequisite)} />
      </>
    );
  }
  return (
    <>
      <SendDeadlineNotice invoice={invoice} />
      <AppText variant="caption" color="secondary" align="center">
        {t(isOnline ? 'invoices.preview.finalHint' : 'invoices.preview.offlineHint')}
      </AppText>
      <ErrorMessage error={send.error} />
      <Button
        icon="send"
        label={t('invoices.preview.send')}
        disabled={!isEnabled}
        isLoading={send.isRunning}
        onPress={send.run}
      />
    </>
  );
}
