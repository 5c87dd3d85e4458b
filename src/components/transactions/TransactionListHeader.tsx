import {useTranslation} from 'react-i18next';
import type {IsoMonth} from '../../../domain/dates/isoDate';
import {IconButton} from '../common/IconButton';
import {SegmentedControl} from '../common/SegmentedControl';
import {Column, Row} from '../common/Stack';
import {SearchBox} from '../form/SearchBox';
import {TYPE_FILTERS, type ListFilters} from './ListFilters';
import {MonthButton} from './MonthButton';
import {TotalsPanel, type Totals} from './TotalsPanel';

interface Props {
  filters: ListFilters;
  query: string;
  totals: Totals;
  activeMonths: readonly IsoMonth[];
  onChangeFilters: (filters: Partial<ListFilters>) => void;
  onChangeQuery: (query: string) => void;
  onCapture: () => void;
}

function SearchBar({query, onChangeQuery, onChangeFilters}: Props) {
  const {t} = useTranslation();
  return (
    <Row>
      <IconButton
        variant="header"
        icon="arrow-left"
        label={t('transactions.list.closeSearch')}
        onPress={() => onChangeFilters({isSearching: false})}
      />
      <Column flex={1}>
        <SearchBox
          label={t('transactions.list.search')}
          query={query}
          autoFocus
          onChange={onChangeQuery}
        />
      </Column>
    </Row>
  );
}

function MonthSummary({
  filters,
  totals,
  activeMonths,
  onChangeFilters,
  onChangeQuery,
  onCapture,
}: Props) {
  const {t} = useTranslation();

  function openSearch() {
    onChangeQuery('');
    onChangeFilters({isSearching: true});
  }

  return (
    <>
      <Row>
        <MonthButton
          selectedMonth={filters.month}
          activeMonths={activeMonths}
          onSelect={month => onChangeFilters({month})}
        />
        <IconButton
          variant="header"
          icon="search"
          label={t('transactions.list.search')}
          onPress={openSearch}
        />
        <IconButton
          variant="header"
          icon="camera"
          label={t('receipts.capture.action')}
          onPress={onCapture}
        />
      </Row>
      <TotalsPanel {...totals} />
    </>
  );
}

export function TransactionListHeader(props: Props) {
  const {t} = useTranslation();
  const {filters, onChangeFilters} = props;
  return (
    <>
      {filters.isSearching ? <SearchBar {...props} /> : <MonthSummary {...props} />}
      <SegmentedControl
        surface="header"
        options={TYPE_FILTERS.map(value => ({
          value,
          label: t(`transactions.list.filters.${value}`),
        }))}
        value={filters.typeFilter}
        onChange={typeFilter => onChangeFilters({typeFilter})}
      />
    </>
  );
}
