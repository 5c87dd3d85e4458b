import {memo} from 'react';
import type {Client} from '../../../domain/invoices/client';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {RefusalActions} from '../../hooks/useRefusalActions';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Column} from '../common/Stack';
import {RefusalMessage, WaitingLabel} from '../feedback/SyncStatus';
import {describeClient} from './describeClient';

interface Props {
  client: Client;
  syncState: RecordSyncState | undefined;
  refusalActions: RefusalActions;
  onOpen: (clientId: string) => void;
}

function ClientRowContent({client, syncState, refusalActions, onOpen}: Props) {
  const {subtitle, ...rowProps} = describeClient(client);
  return (
    <Column gap={8}>
      <ListCard>
        <ListRow
          {...rowProps}
          subtitle={syncState?.status === 'waiting' ? <WaitingLabel /> : subtitle}
          onPress={() => onOpen(client.id)}
        />
      </ListCard>
      <RefusalMessage recordId={client.id} syncState={syncState} actions={refusalActions} />
    </Column>
  );
}

export const ClientRow = memo(ClientRowContent);
