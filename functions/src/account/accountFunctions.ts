import {onSchedule} from 'firebase-functions/scheduler';
import {
  cancelDeletionContract,
  confirmExportContract,
  createExportContract,
  getDeletionStatusContract,
  requestDeletionContract,
} from '../../../domain/account/contracts';
import {FUNCTIONS_REGION} from '../../../domain/callableContract';
import {createCallable, createPublicCallable} from '../core/callable';
import {createDownloadFunction, PACKAGE_RUNTIME_OPTIONS} from '../packages/downloads';
import {cancelDeletion, getDeletionStatus, requestDeletion} from './deletion/deletionHandlers';
import {processDeletions} from './deletion/processDeletions';
import {purgeExpiredDocuments} from './deletion/purgeExpiredDocuments';
import {
  confirmExport,
  createExport,
  serveExport,
  type ExportDependencies,
} from './export/exportHandlers';

const HOURLY_JOB = {
  schedule: 'every 60 minutes',
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  timeoutSeconds: 1800,
} as const;

export function createAccountFunctions(getDependencies: () => ExportDependencies) {
  return {
    createExport: createCallable(
      getDependencies,
      createExportContract,
      createExport,
      PACKAGE_RUNTIME_OPTIONS,
    ),
    serveExport: createDownloadFunction(async request => serveExport(getDependencies(), request)),
    confirmExport: createCallable(getDependencies, confirmExportContract, confirmExport),
    requestDeletion: createCallable(getDependencies, requestDeletionContract, requestDeletion),
    cancelDeletion: createCallable(getDependencies, cancelDeletionContract, cancelDeletion),
    getDeletionStatus: createPublicCallable(getDeletionStatusContract, ({userId}) =>
      getDeletionStatus(getDependencies(), userId),
    ),
    processDeletions: onSchedule(HOURLY_JOB, () => processDeletions(getDependencies())),
    purgeExpiredDocuments: onSchedule(HOURLY_JOB, () => purgeExpiredDocuments(getDependencies())),
  };
}
