import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Offer} from '../../../domain/billing/offers';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {Row} from '../common/Stack';
import {Touchable} from '../common/Touchable';
import {Skeleton} from '../feedback/Skeleton';
import {SelectionMark} from '../form/SelectionMark';

const CARD_HEIGHT = 108;

interface Props {
  offer: Offer;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function OfferCard({offer, isSelected, disabled, onSelect}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled && !isSelected}
      style={[styles.cell, styles.card, isSelected && styles.selected]}
      onPress={onSelect}>
      <Row justify="space-between">
        <AppText variant="bodyStrong">{t(`billing.plan.periods.${offer.period}`)}</AppText>
        <SelectionMark shape="circle" isSelected={isSelected} />
      </Row>
      <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
        {offer.localizedPrice}
      </AppText>
      <Row gap={4} justify="space-between" wrap style={styles.footer}>
        <AppText variant="caption" color="secondary">
          {t(`billing.checkout.priceUnits.${offer.period}`)}
        </AppText>
        {offer.discountPercent !== null && (
          <Chip tone="success" label={`−${offer.discountPercent}%`} />
        )}
      </Row>
    </Touchable>
  );
}

export function OfferCardSkeleton() {
  return (
    <View style={useStyles().cell}>
      <Skeleton height={CARD_HEIGHT} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    cell: {flex: 1},
    card: {
      gap: 2,
      minHeight: CARD_HEIGHT,
      paddingHorizontal: 12,
      paddingVertical: 11,
      borderWidth: 2,
      borderColor: colors.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    selected: {borderColor: colors.progress},
    footer: {minHeight: 22, alignContent: 'center'},
  }),
);
