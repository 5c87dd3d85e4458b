import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  filterInvoiceItems,
  type InvoiceFilter,
  type InvoiceListItem,
} from '../../../domain/invoices/invoiceList';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {Column} from '../../components/common/Stack';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {PremiumGate} from '../../components/feedback/PremiumGate';
import {SearchBox} from '../../components/form/SearchBox';
import {InvoiceFilterChips} from '../../components/invoices/InvoiceFilterChips';
import {InvoiceRow} from '../../components/invoices/InvoiceRow';
import {OutstandingPanel} from '../../components/invoices/OutstandingPanel';
import {RecordList} from '../../components/layout/RecordList';
import {ListTabScreen, TabScreen} from '../../components/layout/TabScreen';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import type {RefusalActions} from '../../hooks/useRefusalActions';

interface Props {
  sectionTabs: ReactNode;
  items: readonly InvoiceListItem[];
  isPremium: boolean;
  syncStates: ReadonlyMap<string, RecordSyncState>;
  refusalActions: RefusalActions;
  refresh: PullToRefresh;
  onAdd: () => void;
  onOpen: (invoiceId: string) => void;
  onUpgrade: () => void;
}

export function InvoiceListScreen(props: Props) {
  return props.items.length === 0 ? <EmptyInvoiceList {...props} /> : <InvoiceList {...props} />;
}

function EmptyInvoiceList({sectionTabs, isPremium, refresh, onAdd, onUpgrade}: Props) {
  const {t} = useTranslation();
  return (
    <TabScreen header={sectionTabs} refresh={refresh}>
      {isPremium ? (
        <EmptyState
          icon="file-text"
          title={t('invoices.list.emptyTitle')}
          message={t('invoices.list.emptyMessage')}
          action={{label: t('invoices.list.add'), icon: 'plus', onPress: onAdd}}
        />
      ) : (
        <>
          <PremiumGate feature="invoicing" onUpgrade={onUpgrade} />
          <Button
            variant="secondary"
            icon="edit-2"
            label={t('invoices.list.addDraft')}
            onPress={onAdd}
          />
        </>
      )}
    </TabScreen>
  );
}

function InvoiceList({
  sectionTabs,
  items,
  isPremium,
  syncStates,
  refusalActions,
  refresh,
  onAdd,
  onOpen,
  onUpgrade,
}: Props) {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<InvoiceFilter>('all');
  const [query, setQuery] = useState('');
  const visibleItems = useMemo(
    () => filterInvoiceItems(items, filter, query),
    [items, filter, query],
  );

  function clearFilters() {
    setFilter('all');
    setQuery('');
  }

  const listHeader = (
    <Column gap={10} style={styles.listHeader}>
      {!isPremium && (
        <Notice
          icon="star"
          title={t('common.premium.invoicing.title')}
          message={t('invoices.list.freeMessage')}
          action={{label: t('common.premium.action'), onPress: onUpgrade}}
        />
      )}
      <SearchBox label={t('invoices.list.search')} query={query} onChange={setQuery} />
      <InvoiceFilterChips filter={filter} onChange={setFilter} />
    </Column>
  );
  return (
    <ListTabScreen
      header={
        <>
          {sectionTabs}
          <OutstandingPanel items={items} />
        </>
      }>
      <RecordList
        {...refresh}
        data={visibleItems}
        keyExtractor={item => item.invoice.id}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('invoices.list.noMatch')}>
            <Button variant="link" label={t('invoices.list.showAll')} onPress={clearFilters} />
          </EmptyState>
        }
        renderItem={({item}) => (
          <InvoiceRow
            item={item}
            syncState={syncStates.get(item.invoice.id)}
            refusalActions={refusalActions}
            onOpen={onOpen}
          />
        )}
      />
      <IconButton variant="floating" icon="plus" label={t('invoices.list.add')} onPress={onAdd} />
    </ListTabScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: {paddingTop: 4, paddingBottom: 12},
});
