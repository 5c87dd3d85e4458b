import {useTranslation} from 'react-i18next';
import type {Tone} from '../../styles/theme';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {TermText} from '../common/TermText';
import {PAID_FEATURE_ICONS, type PaidFeature} from '../feedback/PremiumGate';

const FEATURES: {feature: PaidFeature; tone: Tone}[] = [
  {feature: 'invoicing', tone: 'accent'},
  {feature: 'automaticSetAside', tone: 'warning'},
  {feature: 'accountantSharing', tone: 'success'},
];

interface Props {
  isUnlocked: boolean;
  onOpen: (feature: PaidFeature) => void;
}

/** What Premium includes. Once unlocked, each row opens its feature. */
export function FeatureList({isUnlocked, onOpen}: Props) {
  const {t} = useTranslation();
  return (
    <ListCard>
      {FEATURES.map(({feature, tone}) => {
        const description = t(`billing.features.${feature}.description`);
        const rowProps = {
          icon: PAID_FEATURE_ICONS[feature],
          tone,
          title: t(`billing.features.${feature}.title`),
        };
        return isUnlocked ? (
          <ListRow
            key={feature}
            {...rowProps}
            subtitle={description}
            onPress={() => onOpen(feature)}
          />
        ) : (
          <ListRow
            key={feature}
            {...rowProps}
            subtitle={
              <TermText variant="caption" color="secondary">
                {description}
              </TermText>
            }
          />
        );
      })}
    </ListCard>
  );
}
