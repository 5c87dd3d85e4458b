import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Client} from '../../../domain/invoices/client';
import {searchClients} from '../../../domain/invoices/clients';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {IconButton} from '../../components/common/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchBox} from '../../components/form/SearchBox';
import {ClientRow} from '../../components/invoices/ClientRow';
import {NoMatchState} from '../../components/invoices/NoMatchState';
import {RecordList} from '../../components/layout/RecordList';
import {ListTabScreen, TabScreen} from '../../components/layout/TabScreen';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import type {RefusalActions} from '../../hooks/useRefusalActions';

interface Props {
  sectionTabs: ReactNode;
  clients: readonly Client[];
  syncStates: ReadonlyMap<string, RecordSyncState>;
  refusalActions: RefusalActions;
  refresh: PullToRefresh;
  onAdd: () => void;
  onOpen: (clientId: string) => void;
}

export function ClientListScreen({
  sectionTabs,
  clients,
  syncStates,
  refresh,
  onAdd,
  ...rowProps
}: Props) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const visibleClients = useMemo(() => searchClients(clients, query), [clients, query]);

  if (clients.length === 0) {
    return (
      <TabScreen header={sectionTabs} refresh={refresh}>
        <EmptyState
          icon="users"
          title={t('invoices.clients.emptyTitle')}
          message={t('invoices.clients.emptyMessage')}
          action={{label: t('invoices.clients.add'), icon: 'plus', onPress: onAdd}}
        />
      </TabScreen>
    );
  }
  return (
    <ListTabScreen
      header={
        <>
          {sectionTabs}
          <SearchBox label={t('invoices.clients.search')} query={query} onChange={setQuery} />
        </>
      }>
      <RecordList
        {...refresh}
        data={visibleClients}
        keyExtractor={client => client.id}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={NoMatchState}
        renderItem={({item}) => (
          <ClientRow {...rowProps} client={item} syncState={syncStates.get(item.id)} />
        )}
      />
      <IconButton
        variant="floating"
        icon="plus"
        label={t('invoices.clients.add')}
        onPress={onAdd}
      />
    </ListTabScreen>
  );
}
