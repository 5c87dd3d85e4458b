import type {ErrorCode} from '../../../domain/errors/errorCodes';
import type {SetAside} from '../../../domain/setAside/setAside';
import type {CoreDependencies} from '../core/dependencies';

export type TransferResult =
  {status: 'pending' | 'done'} | {status: 'failed'; failureCode: ErrorCode};

export interface TransferGateway {
  /**
   * Sends `amountCents` to `destinationIban`. A replay submits a pending transfer again, so money
   * must move at most once for each `paymentReference`. Throws when the outcome is unknown.
   */
  submitTransfer(transfer: SetAside): Promise<TransferResult>;
}

export interface TransferDependencies extends CoreDependencies {
  transferGateway: TransferGateway;
}
