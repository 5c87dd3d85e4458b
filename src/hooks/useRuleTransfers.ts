import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {SetAside} from '../../domain/setAside/setAside';
import {TRANSFER_STATUS_STYLES} from '../components/billing/transferStatusStyles';
import {showToast} from '../components/feedback/toasts';
import {useRepository} from '../contexts/SessionContext';
import {watchRuleTransfers} from '../services/billing/watchRuleTransfers';
import {useFormatters} from './useFormatters';

/** Fetches and announces the transfer that the rule creates for a saved income. Mount it once. */
export function useRuleTransfers(): void {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const navigation = useNavigation();
  const repository = useRepository();

  const announceTransfer = useEffectEvent(({id, status, amountCents}: SetAside) =>
    showToast(
      t(`billing.transfer.toasts.${status}`, {amount: formatAmount(amountCents)}),
      {
        label: t('billing.transfer.view'),
        onPress: () => navigation.navigate('AutomaticTransfer', {setAsideId: id}),
      },
      status === 'done' ? undefined : TRANSFER_STATUS_STYLES[status].icon,
    ),
  );

  useEffect(
    () => watchRuleTransfers(repository, transfer => announceTransfer(transfer)),
    [repository],
  );
}
