import {memo} from 'react';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import type {Transaction} from '../../../domain/transactions/transaction';
import type {RefusalActions} from '../../hooks/useRefusalActions';
import {SwipeableCard} from './SwipeableCard';
import {TransactionRow} from './TransactionRow';

export interface TransactionActions extends RefusalActions {
  onOpen: (id: string) => void;
  onDelete: (transaction: Transaction) => void;
}

interface Props {
  transaction: Transaction;
  invoiceNumber: string | null | undefined;
  syncState: RecordSyncState | undefined;
  actions: TransactionActions;
}

export const TransactionListItem = memo(
  ({transaction, invoiceNumber, syncState, actions}: Props) => (
    <SwipeableCard
      recordId={transaction.id}
      syncState={syncState}
      refusalActions={actions}
      onPress={() => actions.onOpen(transaction.id)}
      onDelete={() => actions.onDelete(transaction)}>
      {rowProps => (
        <TransactionRow
          {...rowProps}
          transaction={transaction}
          invoiceNumber={invoiceNumber}
          isWaiting={syncState?.status === 'waiting'}
        />
      )}
    </SwipeableCard>
  ),
);
