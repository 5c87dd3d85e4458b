import {hasChangedFigures} from '../../../domain/billing/transferRule';
import {parseRecord} from '../../../domain/records/collections';
import type {CoreDependencies} from '../core/dependencies';
import {ignorePermanentErrors} from './ignorePermanentErrors';
import {reviseIncomeTransfer} from './reviseIncomeTransfer';

export function handleTransactionUpdated(
  dependencies: CoreDependencies,
  dataBefore: unknown,
  dataAfter: unknown,
): Promise<void> {
  return ignorePermanentErrors(async () => {
    const before = parseRecord('transactions', dataBefore);
    const after = parseRecord('transactions', dataAfter);
    // Undoing an import updates thousands of transactions, none of which has a transfer.
    if (after.importId === null && hasChangedFigures(before, after)) {
      await reviseIncomeTransfer(dependencies, after);
    }
  });
}
