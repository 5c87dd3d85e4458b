import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessibilityProps} from 'react-native';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {getSignedCents} from '../../../domain/setAside/balance';
import type {SetAside} from '../../../domain/setAside/setAside';
import {isEditableSetAside} from '../../../domain/setAside/transferForm';
import {useFormatters} from '../../hooks/useFormatters';
import type {RefusalActions} from '../../hooks/useRefusalActions';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {joinCaption} from '../../utils/joinCaption';
import {TRANSFER_STATUS_STYLES} from '../billing/transferStatusStyles';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {Chip} from '../common/Chip';
import {ListRow} from '../common/ListRow';
import {Column, Row} from '../common/Stack';
import {SwipeToDelete} from '../common/SwipeToDelete';
import {RefusalMessage, WaitingLabel} from '../feedback/SyncStatus';

const KIND_ICONS = {
  opening: {icon: 'flag', tone: 'accent'},
  transfer: {icon: 'arrow-down', tone: 'accent'},
  automatic: {icon: 'repeat', tone: 'accent'},
  withdrawal: {icon: 'arrow-up', tone: 'neutral'},
  taxPayment: {icon: 'check', tone: 'warning'},
} as const;

export interface HistoryActions extends RefusalActions {
  onOpen: (record: SetAside) => void;
  onDelete: (record: SetAside) => void;
}

interface Props {
  record: SetAside;
  syncState: RecordSyncState | undefined;
  actions: HistoryActions;
}

type CardProps = Omit<Props, 'actions'> & AccessibilityProps & {onPress?: () => void};

function HistoryCard({record, syncState, ...rowProps}: CardProps) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const isNarrow = useIsNarrow();
  const {date, note, status} = record;
  const kind = record.source === 'auto' ? 'automatic' : record.kind;
  const figures = (
    <>
      <AppText variant="bodyStrong" color={status === 'done' ? 'text' : 'secondary'}>
        {formatAmount(getSignedCents(record), {hasPlusSign: status === 'done'})}
      </AppText>
      {status !== 'done' && (
        <Chip
          label={t(`billing.transfer.statuses.${status}`)}
          tone={TRANSFER_STATUS_STYLES[status].tone}
        />
      )}
    </>
  );
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        {...KIND_ICONS[kind]}
        title={t(`setAside.history.kinds.${kind}`)}
        subtitle={
          <>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {joinCaption([formatDate(date, 'medium'), note])}
            </AppText>
            {isNarrow && (
              <Row gap={2} justify="space-between" wrap>
                {figures}
              </Row>
            )}
            {syncState?.status === 'waiting' && <WaitingLabel />}
          </>
        }
        trailing={
          !isNarrow && (
            <Column align="flex-end" gap={2}>
              {figures}
            </Column>
          )
        }
      />
    </ListCard>
  );
}

function HistoryRowView({record, syncState, actions}: Props) {
  const openRecord = () => actions.onOpen(record);
  return (
    <Column gap={6}>
      {isEditableSetAside(record) ? (
        <SwipeToDelete
          recordId={record.id}
          onPress={openRecord}
          onDelete={() => actions.onDelete(record)}>
          {rowProps => <HistoryCard record={record} syncState={syncState} {...rowProps} />}
        </SwipeToDelete>
      ) : (
        <HistoryCard record={record} syncState={syncState} onPress={openRecord} />
      )}
      <RefusalMessage recordId={record.id} syncState={syncState} actions={actions} />
    </Column>
  );
}

export const HistoryRow = memo(HistoryRowView);
