import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {getBillingPeriod} from '../../../domain/billing/products';
import type {Subscription} from '../../../domain/billing/subscription';
import {useTheme} from '../../contexts/ThemeContext';
import {ListCard} from '../common/Card';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

interface Props {
  subscription: Subscription | null;
  isRestoring: boolean;
  onManage: () => void;
  onRestore: () => void;
}

export function ManagementCard({subscription, isRestoring, onManage, onRestore}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ListCard>
      {subscription && (
        <ListRow
          icon="credit-card"
          tone="neutral"
          title={t('billing.plan.manage')}
          subtitle={[
            t(`billing.plan.periods.${getBillingPeriod(subscription.productId)}`),
            t(`billing.plan.stores.${subscription.store}`),
          ].join(' · ')}
          trailing={<Icon name="external-link" size={18} color="controlBorder" />}
          onPress={onManage}
        />
      )}
      <ListRow
        icon="refresh-cw"
        tone="neutral"
        title={t('billing.checkout.restore')}
        aria-busy={isRestoring}
        trailing={isRestoring && <ActivityIndicator aria-hidden color={colors.accent} />}
        onPress={onRestore}
      />
    </ListCard>
  );
}
