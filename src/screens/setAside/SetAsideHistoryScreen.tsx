import {useTranslation} from 'react-i18next';
import {ListTotal} from '../../components/breakdown/ListTotal';
import {IconButton} from '../../components/common/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {RecordList} from '../../components/layout/RecordList';
import {StackScreen} from '../../components/layout/StackScreen';
import {HistoryRow} from '../../components/setAside/HistoryRow';
import type {HistoryProps} from '../../components/setAside/RecentHistory';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

interface Props extends HistoryProps {
  balanceCents: number;
  refresh: PullToRefresh;
  onLogTransfer: () => void;
  onBack: () => void;
}

export function SetAsideHistoryScreen({
  records,
  syncStates,
  actions,
  balanceCents,
  refresh,
  onLogTransfer,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const addAction = {
    label: t('setAside.logTransfer'),
    icon: 'plus',
    onPress: onLogTransfer,
  } as const;
  return (
    <StackScreen title={t('setAside.history.screenTitle')} layout="fill" onBack={onBack}>
      {records.length === 0 ? (
        <EmptyState
          icon="inbox"
          title={t('setAside.history.emptyTitle')}
          message={t('setAside.history.emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <RecordList
            {...refresh}
            data={records}
            extraData={syncStates}
            keyExtractor={record => record.id}
            ListHeaderComponent={
              <ListTotal amountCents={balanceCents} caption={t('breakdown.labels.balance')} />
            }
            renderItem={({item}) => (
              <HistoryRow record={item} syncState={syncStates.get(item.id)} actions={actions} />
            )}
          />
          <IconButton variant="floating" {...addAction} />
        </>
      )}
    </StackScreen>
  );
}
