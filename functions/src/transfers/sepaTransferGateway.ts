import type {TransferGateway} from './TransferGateway';

/**
 * The production gateway. It contacts no bank: the user copies the transfer's details into their
 * banking app, and the transfer stays pending until they confirm it.
 */
export function createSepaTransferGateway(): TransferGateway {
  return {
    async submitTransfer() {
      return {status: 'pending'};
    },
  };
}
