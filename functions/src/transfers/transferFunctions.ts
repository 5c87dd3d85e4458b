import {onDocumentCreated, onDocumentUpdated} from 'firebase-functions/firestore';
import {
  cancelTransferContract,
  confirmTransferContract,
  retryTransferContract,
  startTransferContract,
} from '../../../domain/billing/contracts';
import {FUNCTIONS_REGION} from '../../../domain/callableContract';
import {createCallable} from '../core/callable';
import {cancelTransfer} from './cancelTransfer';
import {confirmTransfer} from './confirmTransfer';
import {handleTransactionCreated} from './handleTransactionCreated';
import {handleTransactionUpdated} from './handleTransactionUpdated';
import {retryTransfer} from './retryTransfer';
import {startTransfer} from './startTransfer';
import type {TransferDependencies} from './TransferGateway';

const TRIGGER_OPTIONS = {
  document: 'users/{userId}/transactions/{id}',
  region: FUNCTIONS_REGION,
  retry: true,
};

export function createTransferFunctions(getDependencies: () => TransferDependencies) {
  return {
    startTransfer: createCallable(getDependencies, startTransferContract, startTransfer),
    retryTransfer: createCallable(getDependencies, retryTransferContract, retryTransfer),
    confirmTransfer: createCallable(getDependencies, confirmTransferContract, confirmTransfer),
    cancelTransfer: createCallable(getDependencies, cancelTransferContract, cancelTransfer),
    setAsideIncome: onDocumentCreated(TRIGGER_OPTIONS, ({data}) =>
      handleTransactionCreated(getDependencies(), data?.data()),
    ),
    reviseIncomeTransfer: onDocumentUpdated(TRIGGER_OPTIONS, ({data}) =>
      handleTransactionUpdated(getDependencies(), data?.before.data(), data?.after.data()),
    ),
  };
}
