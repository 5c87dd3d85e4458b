import {useTranslation} from 'react-i18next';
import type {ItemAction, PlanItem} from '../../../domain/imports/plan/importPlan';
import {
  canLink,
  isRefund,
  usesCategory,
  usesPaidDate,
} from '../../../domain/imports/plan/itemActions';
import type {ItemField} from '../../../domain/imports/plan/reviewList';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ListRow} from '../common/ListRow';
import {Column} from '../common/Stack';
import {Notice} from '../feedback/Notice';
import {ChoiceChips} from '../form/ChoiceChips';
import {SwitchRow} from '../form/SwitchRow';
import {getCategoryOption} from '../transactions/categoryOptions';
import {useItemText} from './useItemText';

const PLAIN_ACTIONS = [
  ['add', 'add'],
  ['exclude', 'exclude'],
] as const;
const LINKABLE_ACTIONS = [
  ['link', 'link'],
  ['add', 'addUnlinked'],
  ['exclude', 'exclude'],
] as const;

interface Props {
  item: PlanItem;
  usesRates: boolean;
  onActionChange: (action: ItemAction) => void;
  onRefundChange: (isRefunded: boolean) => void;
  onEdit: (field: ItemField) => void;
  onSelectSimilar: () => void;
}

export function ItemDetails({
  item,
  usesRates,
  onActionChange,
  onRefundChange,
  onEdit,
  onSelectSimilar,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {describeSuggestion, describePaidDate, describeRates} = useItemText();
  const {counterparty, description, suggestion} = item;
  const category = getCategoryOption(item.category, t);
  const actionOptions = (canLink(item) ? LINKABLE_ACTIONS : PLAIN_ACTIONS).map(([value, key]) => ({
    value,
    label: t(`imports.item.actions.${key}`),
  }));
  return (
    <>
      <Column gap={2}>
        <AmountText variant="amount" amountCents={item.cashCents} />
        {counterparty !== '' && <AppText>{counterparty}</AppText>}
        {description !== '' && description !== counterparty && (
          <AppText variant="detail">{description}</AppText>
        )}
        <AppText variant="caption" color="secondary">
          {formatDate(item.date)} · {item.fileName}
        </AppText>
      </Column>
      {suggestion && <Notice message={describeSuggestion(suggestion, 'message')} />}
      <ChoiceChips
        label={t('imports.item.actionLabel')}
        options={actionOptions}
        value={item.action}
        onChange={onActionChange}
      />
      <Column>
        {usesCategory(item) && (
          <ListRow
            icon={category.icon}
            tone={category.tone}
            title={t('imports.item.category')}
            subtitle={category.label}
            onPress={() => onEdit('category')}
          />
        )}
        {usesPaidDate(item) && (
          <ListRow
            icon="calendar"
            title={t('imports.paidDate.label')}
            subtitle={describePaidDate(item)}
            onPress={() => onEdit('paidDate')}
          />
        )}
        {item.kind === 'row' && usesRates && (
          <ListRow
            icon="percent"
            tone="blue"
            title={t('imports.rates.title')}
            subtitle={describeRates(item.rates)}
            onPress={() => onEdit('rates')}
          />
        )}
        {item.kind === 'row' && item.cashCents > 0 && item.action === 'add' && (
          <SwitchRow
            label={t('imports.item.refundSwitch')}
            hint={t('imports.item.refundHint')}
            value={isRefund(item)}
            onChange={onRefundChange}
          />
        )}
        <Button
          variant="link"
          icon="check-square"
          label={t('imports.item.selectSimilar')}
          onPress={onSelectSimilar}
        />
      </Column>
    </>
  );
}
