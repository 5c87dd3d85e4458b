import {useTranslation} from 'react-i18next';
import type {IsoMonth} from '../../../domain/dates/isoDate';
import {useFormatters} from '../../hooks/useFormatters';
import {capitalize} from '../../utils/capitalize';
import {Button} from '../common/Button';
import {EmptyState} from '../feedback/EmptyState';
import type {ListFilters} from './ListFilters';

interface Props {
  filters: ListFilters;
  hasQuery: boolean;
  /** The months that have transactions, oldest first. */
  activeMonths: readonly IsoMonth[];
  onSelectMonth: (month: IsoMonth) => void;
  onAdd: () => void;
}

export function EmptyTransactionList({
  filters,
  hasQuery,
  activeMonths,
  onSelectMonth,
  onAdd,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  if (filters.isSearching) {
    const reason = hasQuery ? 'results' : 'query';
    return (
      <EmptyState
        icon="search"
        title={t(`transactions.list.empty.${reason}.title`)}
        message={t(`transactions.list.empty.${reason}.message`)}
      />
    );
  }
  if (activeMonths.length === 0) {
    return (
      <EmptyState
        icon="list"
        title={t('transactions.list.empty.account.title')}
        message={t('transactions.list.empty.account.message')}
        action={{label: t('transactions.add'), icon: 'plus', onPress: onAdd}}
      />
    );
  }
  const month = formatDate(filters.month, 'monthYear');
  const earlierMonth = activeMonths.filter(activeMonth => activeMonth < filters.month).at(-1);
  return (
    <EmptyState
      icon="calendar"
      title={capitalize(t(`transactions.list.empty.${filters.typeFilter}`, {month}))}
      message={t('transactions.list.empty.monthMessage')}>
      {earlierMonth !== undefined && (
        <Button
          variant="secondary"
          label={t('transactions.list.showMonth', {month: formatDate(earlierMonth, 'monthYear')})}
          onPress={() => onSelectMonth(earlierMonth)}
        />
      )}
    </EmptyState>
  );
}
