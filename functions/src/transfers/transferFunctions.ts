import {onDocumentCreated} from 'firebase-functions/firestore';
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
import {retryTransfer} from './retryTransfer';
import {startTransfer} from './startTransfer';
import type {TransferDependencies} from './TransferGateway';

export function createTransferFunctions(getDependencies: () => TransferDependencies) {
  return {
    startTransfer: createCallable(getDependencies, startTransferContract, startTransfer),
    retryTransfer: createCallable(getDependencies, retryTransferContract, retryTransfer),
    confirmTransfer: createCallable(getDependencies, confirmTransferContract, confirmTransfer),
    cancelTransfer: createCallable(getDependencies, cancelTransferContract, cancelTransfer),
    setAsideIncome: onDocumentCreated(
      {document: 'users/{userId}/transactions/{id}', region: FUNCTIONS_REGION, retry: true},
      event => handleTransactionCreated(getDependencies(), event.data?.data()),
    ),
  };
}
