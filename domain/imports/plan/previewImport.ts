import {AppError} from '../../errors/AppError';
import {sumCents} from '../../money/cents';
import type {TaxPosition} from '../../tax/computeTaxPosition';
import {sumTransactions} from '../../transactions/transactionAmounts';
import {importChangesSchema, type ImportChanges} from '../importChanges';
import {applyImportRecords, buildImportRecords} from './buildImportRecords';
import {computePosition} from './computePosition';
import type {ImportContext, PlanItem} from './importPlan';

export interface ImportPreview {
  includedCount: number;
  transactionCount: number;
  invoiceCount: number;
  /** The existing transactions that are amended or replaced. */
  updatedCount: number;
  paidDeadlineCount: number;
  /** The change in the user's totals: with VAT, before ritenute and less refunds. */
  incomeCents: number;
  expenseCents: number;
  /** The part of the new income that the opening figures already counted. */
  replacedOpeningCents: number;
  targetBeforeCents: number;
  targetAfterCents: number;
  targetChangeCents: number;
  /** The credits whose VAT and ritenuta come from `setRates`. */
  idsUsingRates: ReadonlySet<string>;
  /** Those of them that have no rates yet. They count at face value, and block the confirmation. */
  idsMissingRates: string[];
}

function sumOpeningRevenue({context}: TaxPosition): number {
  return sumCents([...context.openingRemainders.values()], ({revenueCents}) => revenueCents);
}

/** Returns the figures of the review screen. */
export function previewImport(items: readonly PlanItem[], context: ImportContext): ImportPreview {
  const records = buildImportRecords(items, context);
  const contextAfter = applyImportRecords(context, records);
  const positionBefore = computePosition(context);
  const positionAfter = computePosition(contextAfter);
  const totalsBefore = sumTransactions(context.transactions);
  const totalsAfter = sumTransactions(contextAfter.transactions);
  const targetBeforeCents = positionBefore.setAside.target.amountCents;
  const targetAfterCents = positionAfter.setAside.target.amountCents;
  return {
    includedCount: items.filter(item => item.action !== 'exclude').length,
    transactionCount: records.transactions.length,
    invoiceCount: records.invoices.length,
    updatedCount: records.amendments.length + records.removedTransactionIds.length,
    paidDeadlineCount: records.deadlines.length,
    incomeCents: totalsAfter.incomeCents - totalsBefore.incomeCents,
    expenseCents: totalsAfter.expenseCents - totalsBefore.expenseCents,
    replacedOpeningCents: sumOpeningRevenue(positionBefore) - sumOpeningRevenue(positionAfter),
    targetBeforeCents,
    targetAfterCents,
    targetChangeCents: targetAfterCents - targetBeforeCents,
    idsUsingRates: records.idsUsingRates,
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
