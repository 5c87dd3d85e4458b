import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PlanItem} from '../../../domain/imports/plan/importPlan';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {SIZE} from '../../styles/metrics';
import {joinCaption} from '../../utils/joinCaption';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {Chip} from '../common/Chip';
import {IconCircle} from '../common/IconCircle';
import {Column, Row} from '../common/Stack';
import {Touchable} from '../common/Touchable';
import {SelectionMark} from '../form/SelectionMark';
import {getCategoryOption} from '../transactions/categoryOptions';
import {useItemText} from './useItemText';

interface Props {
  item: PlanItem;
  usesRates?: boolean;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (itemId: string) => void;
  onLongPress?: (itemId: string) => void;
}

/** An item that adds no transaction of its own shows no category. */
function useAppearance(item: PlanItem) {
  const {t} = useTranslation();
  if (item.action === 'exclude') {
    return {icon: 'minus', tone: 'neutral', label: null} as const;
  }
  if (item.kind === 'issued') {
    return {icon: 'file-text', tone: 'accent', label: null} as const;
  }
  const kind = item.action === 'link' ? item.suggestion?.kind : null;
  return kind === 'paysDeadline' || kind === 'correctsDate'
    ? ({icon: 'calendar', tone: 'warning', label: null} as const)
    : getCategoryOption(item.category, t);
}

/** An issued invoice is not money received, so its amount has neither sign nor colour. */
function ItemAmount({item}: {item: PlanItem}) {
  const {formatAmount} = useFormatters();
  const isExcluded = item.action === 'exclude';
  const isCredit = item.kind !== 'issued' && item.cashCents > 0;
  const color = isCredit ? 'success' : 'text';
  return (
    <AppText
      variant="bodyStrong"
      color={isExcluded ? 'secondary' : color}
      style={[styles.amount, isExcluded && styles.excluded]}>
      {formatAmount(item.cashCents, {hasPlusSign: isCredit})}
    </AppText>
  );
}

function PlanItemRowView({item, usesRates = false, isSelected, onPress, onLongPress}: Props) {
  const {formatDate} = useFormatters();
  const {describeKind, describeStatus} = useItemText();
  const {icon, tone, label} = useAppearance(item);
  const isNarrow = useIsNarrow();
  const details = [
    formatDate(item.date, 'medium'),
    item.kind !== 'row' && describeKind(item),
    label,
  ];
  const status = describeStatus(item, usesRates);
  return (
    <ListCard>
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        style={styles.row}
        onPress={() => onPress(item.id)}
        onLongPress={onLongPress && (() => onLongPress(item.id))}>
        <View style={styles.leading}>
          {isSelected === undefined ? (
            <IconCircle icon={icon} tone={tone} />
          ) : (
            <SelectionMark shape="square" isSelected={isSelected} />
          )}
        </View>
        <Column flex={1} gap={2}>
          <Row align="flex-start">
            <Column flex={1}>
              <AppText color={item.action === 'exclude' ? 'secondary' : 'text'} numberOfLines={2}>
                {item.counterparty || describeKind(item)}
              </AppText>
              {isNarrow && <ItemAmount item={item} />}
            </Column>
            {!isNarrow && <ItemAmount item={item} />}
          </Row>
          <AppText variant="caption" color="secondary">
            {joinCaption(details)}
          </AppText>
          {status && (
            <Row style={styles.status}>
              <Chip {...status} />
            </Row>
          )}
        </Column>
      </Touchable>
    </ListCard>
  );
}

export const PlanItemRow = memo(PlanItemRowView);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12},
  leading: {width: SIZE.iconCircle, alignItems: 'center'},
  amount: {flexShrink: 0},
  excluded: {textDecorationLine: 'line-through'},
  status: {marginTop: 3},
});
