import {parseReceiptContract} from '../../../domain/receipts/contracts';
import {createCallable} from '../core/callable';
import {parseReceipt, type ReceiptDependencies} from './parseReceipt';

/** One recognition occupies both cores and about half of the memory. */
const RECOGNITION_OPTIONS = {memory: '1GiB', cpu: 2, concurrency: 1} as const;

export function createReceiptFunctions(getDependencies: () => ReceiptDependencies) {
  return {
    parseReceipt: createCallable(
      getDependencies,
      parseReceiptContract,
      parseReceipt,
      RECOGNITION_OPTIONS,
    ),
  };
}
