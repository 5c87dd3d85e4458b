import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isAssumedPayment} from '../../../domain/calendar/assumedPayments';
import type {Deadline} from '../../../domain/calendar/deadline';
import {buildPaymentUndo} from '../../../domain/calendar/payments';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useOverlays} from '../../contexts/OverlayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import {useSavePayment} from './useSavePayment';

/** Returns a function that removes a payment and its withdrawal, after a confirmation. */
export function useUndoPayment() {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {requestConfirmation} = useOverlays();
  const position = useTaxPosition();
  const savePayment = useSavePayment();
  const navigation = useNavigation();
  return async (payment: Deadline) => {
    if (isAssumedPayment(payment)) {
      // It has no record to remove: the user ticks or unticks its deadline.
      navigation.navigate('TaxProfileEdit', {part: 'pastDeadlines'});
      return;
    }
    const records = buildPaymentUndo(position, payment, new Date().toISOString());
    const {withdrawal} = records;
    const isConfirmed = await requestConfirmation({
      title: t('calendar.undo.title'),
      message: withdrawal
        ? t('calendar.undo.messageWithAmount', {amount: formatAmount(withdrawal.amountCents)})
        : t('calendar.undo.message'),
      confirmLabel: t('calendar.undo.action'),
      cancelLabel: t('calendar.undo.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await savePayment(records).then(() => showToast(t('calendar.undo.done')), showErrorToast);
    }
  };
}
