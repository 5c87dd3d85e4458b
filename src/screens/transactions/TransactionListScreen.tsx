import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {IsoDate} from '../../../domain/dates/isoDate';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {Transaction} from '../../../domain/transactions/transaction';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {RecordList} from '../../components/layout/RecordList';
import {ListTabScreen} from '../../components/layout/TabScreen';
import {
  PendingReceipts,
  type PendingReceiptsProps,
} from '../../components/receipts/PendingReceipts';
import {EmptyTransactionList} from '../../components/transactions/EmptyTransactionList';
import {GroupHeading} from '../../components/transactions/GroupHeading';
import type {ListFilters} from '../../components/transactions/ListFilters';
import {TransactionListHeader} from '../../components/transactions/TransactionListHeader';
import {
  TransactionListItem,
  type TransactionActions,
} from '../../components/transactions/TransactionListItem';
import {useTransactionList} from '../../components/transactions/useTransactionList';
import {useFormatters} from '../../hooks/useFormatters';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import {capitalize} from '../../utils/capitalize';

type ListItem = IsoDate | Transaction;

interface Props {
  transactions: readonly Transaction[];
  syncStates: ReadonlyMap<string, RecordSyncState>;
  invoiceNumbersById: ReadonlyMap<string, string | null>;
  pendingReceipts: PendingReceiptsProps;
  filters: ListFilters;
  actions: TransactionActions;
  refresh: PullToRefresh;
  onChangeFilters: (filters: Partial<ListFilters>) => void;
  onAdd: () => void;
  onCapture: () => void;
  onImport: () => void;
}

const getItemKey = (item: ListItem) => (typeof item === 'string' ? item : item.id);
const getItemType = (item: ListItem) => (typeof item === 'string' ? 'day' : 'transaction');

export function TransactionListScreen({
  transactions,
  syncStates,
  invoiceNumbersById,
  pendingReceipts,
  filters,
  actions,
  refresh,
  onChangeFilters,
  onAdd,
  onCapture,
  onImport,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {month, typeFilter, isSearching} = filters;
  const [query, setQuery] = useState('');
  const {items, totals, activeMonths, hasQuery, showMoreResults} = useTransactionList(
    transactions,
    filters,
    query,
  );
  const list = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [month, typeFilter, isSearching, query]);

  function renderItem({item}: {item: ListItem}) {
    if (typeof item === 'string') {
      const format = isSearching ? 'weekdayLong' : 'weekdayDayMonth';
      return <GroupHeading title={capitalize(formatDate(item, format))} />;
    }
    return (
      <TransactionListItem
        transaction={item}
        invoiceNumber={item.invoiceId && invoiceNumbersById.get(item.invoiceId)}
        syncState={syncStates.get(item.id)}
        actions={actions}
      />
    );
  }

  const showsReceipts =
    !isSearching && typeFilter !== 'income' && pendingReceipts.receipts.length > 0;

  return (
    <ListTabScreen
      header={
        <TransactionListHeader
          filters={filters}
          query={query}
          totals={totals}
          activeMonths={activeMonths}
          onChangeFilters={onChangeFilters}
          onChangeQuery={setQuery}
          onCapture={onCapture}
        />
      }>
      <RecordList
        {...refresh}
        ref={list}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        onEndReached={showMoreResults}
        ListHeaderComponent={showsReceipts ? <PendingReceipts {...pendingReceipts} /> : null}
        ListEmptyComponent={
          <EmptyTransactionList
            filters={filters}
            hasQuery={hasQuery}
            activeMonths={activeMonths}
            onSelectMonth={selectedMonth => onChangeFilters({month: selectedMonth})}
            onAdd={onAdd}
          />
        }
        ListFooterComponentStyle={items.length > 0 ? styles.footer : undefined}
        ListFooterComponent={
          isSearching ? null : (
            <Button
              variant="link"
              icon="download"
              label={t('transactions.list.import')}
              onPress={onImport}
            />
          )
        }
      />
      {!isSearching && transactions.length > 0 && (
        <IconButton variant="floating" icon="plus" label={t('transactions.add')} onPress={onAdd} />
      )}
    </ListTabScreen>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: 12},
});
