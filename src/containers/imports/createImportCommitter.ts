import {getErrorDetails} from '../../../domain/errors/AppError';
import {
  commitImportContract,
  revertImportContract,
  type Upload,
} from '../../../domain/imports/contracts';
import type {ImportContext, PlanItem} from '../../../domain/imports/plan/importPlan';
import {buildImportChanges} from '../../../domain/imports/plan/previewImport';
import type {Repository} from '../../services/sync/repository';
import {createId} from '../../utils/createId';

/**
 * Returns the function that saves an import. A failed call may have written some or all records, so
 * a retry with the same items resumes it, and a retry with other items first reverts it.
 */
export function createImportCommitter(
  {callFunction}: Pick<Repository, 'callFunction'>,
  files: Upload[],
  context: ImportContext,
) {
  let {importId} = context;
  let attemptedItems: readonly PlanItem[] | null = null;

  async function revertAttempt() {
    try {
      await callFunction(revertImportContract, {importId});
    } catch (error) {
      // An attempt that never reached the server has no record.
      if (getErrorDetails(error).code !== 'notFound') {
        throw error;
      }
    }
  }

  return async function commitItems(items: readonly PlanItem[]) {
    const changes = buildImportChanges(items, context);
    if (attemptedItems !== null && attemptedItems !== items) {
      await revertAttempt();
      importId = createId();
    }
    attemptedItems = items;
    await callFunction(commitImportContract, {importId, files, changes});
  };
}
