import type {TransferGateway} from '../../functions/src/transfers/TransferGateway';

/** The savings IBAN selects the outcome of a transfer. Any other IBAN settles at once. */
export const FAKE_TRANSFER_IBANS = {
  pending: 'IT29V0542811101000000000001',
  failed: 'IT06W0542811101000000000002',
};

export function createFakeTransferGateway(): TransferGateway {
  return {
    async submitTransfer({destinationIban}) {
      switch (destinationIban) {
        case FAKE_TRANSFER_IBANS.pending:
          return {status: 'pending'};
        case FAKE_TRANSFER_IBANS.failed:
          return {status: 'failed', failureCode: 'transferDeclined'};
        default:
          return {status: 'done'};
      }
    },
  };
}
