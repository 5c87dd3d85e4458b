import {useTranslation} from 'react-i18next';
import type {User} from '../../../domain/account/user';
import type {StoreName} from '../../../domain/billing/subscription';
import {Notice} from '../feedback/Notice';

interface Props {
  user: User | null;
  onManage: (store: StoreName) => void;
}

/** Renders only while the store can still charge `user`. */
export function SubscriptionReminder({user, onManage}: Props) {
  const {t} = useTranslation();
  if (!user?.subscription?.isAutoRenewing) {
    return null;
  }
  const {store} = user.subscription;
  return (
    <Notice
      tone="warning"
      icon="credit-card"
      title={t('account.deletion.subscriptionTitle')}
      message={t('account.deletion.subscriptionMessage')}
      action={{label: t('account.deletion.subscriptionAction'), onPress: () => onManage(store)}}
    />
  );
}
