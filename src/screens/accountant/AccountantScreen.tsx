import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AccountantRequest} from '../../../domain/accountant/accountantRequest';
import {getRequestStatus, listRequestsByStatus} from '../../../domain/accountant/requestList';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {
  PracticeSection,
  type PracticeSectionProps,
} from '../../components/accountant/PracticeSection';
import {RequestRow} from '../../components/accountant/RequestRow';
import {AppText} from '../../components/common/AppText';
import {IconButton} from '../../components/common/IconButton';
import {SectionHeader} from '../../components/common/SectionHeader';
import {Column, Row} from '../../components/common/Stack';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {PremiumGate} from '../../components/feedback/PremiumGate';
import {HeaderPanel} from '../../components/layout/HeaderPanel';
import {RecordList} from '../../components/layout/RecordList';
import {ListTabScreen} from '../../components/layout/TabScreen';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import type {RefusalActions} from '../../hooks/useRefusalActions';

interface Props {
  sectionTabs: ReactNode;
  requests: readonly AccountantRequest[];
  syncStates: ReadonlyMap<string, RecordSyncState>;
  practiceSection: PracticeSectionProps;
  nowMs: number;
  isPremium: boolean;
  refresh: PullToRefresh;
  refusalActions: RefusalActions;
  onAdd: () => void;
  onOpen: (requestId: string) => void;
  onUpgrade: () => void;
}

function OpenCountPanel({openCount, onAdd}: {openCount: number; onAdd: () => void}) {
  const {t} = useTranslation();
  return (
    <HeaderPanel>
      <Row>
        <Column flex={1}>
          <AppText variant="label" color="onHeaderSecondary">
            {t('accountant.toSend')}
          </AppText>
          <AppText variant="amount" color="onHeader">
            {openCount > 0
              ? t('accountant.toSendCount', {count: openCount})
              : t('accountant.nothingToSend')}
          </AppText>
        </Column>
        <IconButton
          variant="headerPrimary"
          icon="plus"
          label={t('accountant.newRequest')}
          onPress={onAdd}
        />
      </Row>
    </HeaderPanel>
  );
}

export function AccountantScreen({
  sectionTabs,
  requests,
  syncStates,
  practiceSection,
  isPremium,
  refresh,
  onAdd,
  onUpgrade,
  ...rowProps
}: Props) {
  const {t} = useTranslation();
  const openRequests = requests.filter(request => getRequestStatus(request) === 'open');
  const openCount = openRequests.length + practiceSection.packages.length;
  const header = (
    <>
      {sectionTabs}
      {isPremium && <OpenCountPanel openCount={openCount} onAdd={onAdd} />}
    </>
  );
  const listHeader = (
    <Column gap={8}>
      {!isPremium && requests.length > 0 && (
        <Notice
          icon="lock"
          message={t('accountant.lockedNotice')}
          action={{label: t('common.premium.action'), onPress: onUpgrade}}
        />
      )}
      <PracticeSection {...practiceSection} isPremium={isPremium} />
    </Column>
  );
  const emptyState = isPremium ? (
    <EmptyState
      icon="users"
      title={t('accountant.emptyTitle')}
      message={t('accountant.emptyMessage')}
      action={{label: t('accountant.newRequest'), icon: 'plus', onPress: onAdd}}
    />
  ) : (
    <PremiumGate feature="accountantSharing" onUpgrade={onUpgrade} />
  );
  return (
    <ListTabScreen header={header}>
      <RecordList
        {...refresh}
        data={listRequestsByStatus(requests)}
        keyExtractor={item => (typeof item === 'string' ? `status:${item}` : item.id)}
        getItemType={item => typeof item}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={openCount === 0 ? emptyState : null}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`accountant.statuses.${item}`)} />
          ) : (
            <RequestRow {...rowProps} request={item} syncState={syncStates.get(item.id)} />
          )
        }
      />
    </ListTabScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: {paddingBottom: 10},
});
