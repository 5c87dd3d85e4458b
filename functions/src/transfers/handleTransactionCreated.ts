import {parseRecord} from '../../../domain/records/collections';
import {ignorePermanentErrors} from './ignorePermanentErrors';
import {setAsideIncome} from './setAsideIncome';
import type {TransferDependencies} from './TransferGateway';

export function handleTransactionCreated(
  dependencies: TransferDependencies,
  documentData: unknown,
): Promise<void> {
  return ignorePermanentErrors(() =>
    setAsideIncome(dependencies, parseRecord('transactions', documentData)),
  );
}
