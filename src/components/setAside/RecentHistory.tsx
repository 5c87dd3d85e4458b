import {useTranslation} from 'react-i18next';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {SetAside} from '../../../domain/setAside/setAside';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {SectionHeader} from '../common/SectionHeader';
import {Column} from '../common/Stack';
import {HistoryRow, type HistoryActions} from './HistoryRow';

const MAX_ROW_COUNT = 3;

export interface HistoryProps {
  records: readonly SetAside[];
  syncStates: ReadonlyMap<string, RecordSyncState>;
  actions: HistoryActions;
}

export function RecentHistory({
  records,
  syncStates,
  actions,
  onShowAll,
}: HistoryProps & {onShowAll: () => void}) {
  const {t} = useTranslation();
  const showAllAction = {label: t('setAside.history.showAll'), onPress: onShowAll};
  return (
    <>
      <SectionHeader
        title={t('setAside.history.title')}
        action={records.length > MAX_ROW_COUNT ? showAllAction : undefined}
      />
      <Column gap={8}>
        {records.slice(0, MAX_ROW_COUNT).map(record => (
          <HistoryRow
            key={record.id}
            record={record}
            syncState={syncStates.get(record.id)}
            actions={actions}
          />
        ))}
        {records.length === 0 && (
          <ListCard>
            <ListRow
              icon="inbox"
              tone="neutral"
              title={t('setAside.history.emptyTitle')}
              subtitle={t('setAside.history.emptyMessage')}
            />
          </ListCard>
        )}
      </Column>
    </>
  );
}
