import {AppError} from '../../errors/AppError';
import {sumTransactions} from '../../transactions/transactionAmounts';
import {importChangesSchema, type ImportChanges} from '../importChanges';
import {applyImportRecords, buildImportRecords} from './buildImportRecords';
import {computePosition} from './computePosition';
import type {ImportContext, PlanItem} from './importPlan';

export interface ImportPreview {
  includedCount: number;
  transactionCount: number;
  invoiceCount: number;
  /** The totals of the new transactions: with VAT, before ritenute and less refunds. */
  incomeCents: number;
  expenseCents: number;
  targetBeforeCents: number;
  targetAfterCents: number;
  targetChangeCents: number;
  /** The credits that need `setRates`. They count at face value, and block the confirmation. */
  idsMissingRates: string[];
}

/** Returns the figures of the review screen. */
export function previewImport(items: readonly PlanItem[], context: ImportContext): ImportPreview {
  const records = buildImportRecords(items, context);
  const targetBeforeCents = computePosition(context).setAside.target.amountCents;
  const targetAfterCents = computePosition(applyImportRecords(context, records)).setAside.target
    .amountCents;
  return {
    includedCount: items.filter(item => item.action !== 'exclude').length,
    transactionCount: records.transactions.length,
    invoiceCount: records.invoices.length,
    ...sumTransactions(records.transactions),
    targetBeforeCents,
    targetAfterCents,
    targetChangeCents: targetAfterCents - targetBeforeCents,
    idsMissingRates: records.idsMissingRates,
  };
}

/** Returns the `changes` of `commitImport`. */
export function buildImportChanges(
  items: readonly PlanItem[],
  context: ImportContext,
): ImportChanges {
  const records = buildImportRecords(items, context);
  if (records.idsMissingRates.length > 0) {
    throw new AppError(
      'importRatesRequired',
      `${records.idsMissingRates.length} credits have no rates`,
    );
  }
  return importChangesSchema.parse(records);
}
