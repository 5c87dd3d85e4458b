import {useTranslation} from 'react-i18next';
import type {IconName} from '../common/Icon';
import {EmptyState} from './EmptyState';

export const PAID_FEATURE_ICONS = {
  invoicing: 'send',
  automaticSetAside: 'repeat',
  accountantSharing: 'users',
} satisfies Record<string, IconName>;

export type PaidFeature = keyof typeof PAID_FEATURE_ICONS;

/** Shown to a Free user instead of a paid feature. */
export function PremiumGate({feature, onUpgrade}: {feature: PaidFeature; onUpgrade: () => void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={PAID_FEATURE_ICONS[feature]}
      title={t(`common.premium.${feature}.title`)}
      message={t(`common.premium.${feature}.message`)}
      action={{label: t('common.premium.action'), icon: 'star', onPress: onUpgrade}}
    />
  );
}
