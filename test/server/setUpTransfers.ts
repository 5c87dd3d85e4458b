import {createFakeTransferGateway} from '../../dev/functions/fakeTransferGateway';
import type {User} from '../../domain/account/user';
import type {TransferSettings} from '../../domain/billing/transferSettings';
import {createTransferRecords} from '../factories/transfers';
import {setUpBackend} from './setUpBackend';

export interface TransferAccountOverrides {
  user?: Partial<User>;
  settings?: Partial<TransferSettings>;
}

/** A backend with the fake transfer gateway, whose calls are recorded. */
export function setUpTransfers() {
  const backend = setUpBackend();
  const transferGateway = {submitTransfer: jest.fn(createFakeTransferGateway().submitTransfer)};

  /** Creates a user who may start transfers. */
  async function createTransferAccount({user, settings}: TransferAccountOverrides = {}) {
    const userId = await backend.createUser({plan: 'premium', billingEnabled: true, ...user});
    return createTransferRecords(backend.dependencies.firestore, userId, settings);
  }

  beforeEach(() => {
    transferGateway.submitTransfer.mockClear();
  });

  return {
    ...backend,
    dependencies: {...backend.dependencies, transferGateway},
    createTransferAccount,
  };
}
