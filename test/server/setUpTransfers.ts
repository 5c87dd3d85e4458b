import {createFakeTransferGateway} from '../../dev/functions/fakeTransferGateway';
import type {User} from '../../domain/account/user';
import type {TransferSettings} from '../../domain/billing/transferSettings';
import {createSaverRecords} from '../factories/transfers';
import {setUpBackend} from './setUpBackend';

export interface SaverOverrides {
  user?: Partial<User>;
  settings?: Partial<TransferSettings>;
}

/** A backend with the fake transfer gateway, whose calls are recorded. */
export function setUpTransfers() {
  const backend = setUpBackend();
  const transferGateway = {submitTransfer: jest.fn(createFakeTransferGateway().submitTransfer)};

  /** Creates a user who may start transfers. */
  async function createSaver({user, settings}: SaverOverrides = {}) {
    const userId = await backend.createUser({plan: 'premium', billingEnabled: true, ...user});
    return createSaverRecords(backend.dependencies.firestore, userId, settings);
  }

  beforeEach(() => {
    transferGateway.submitTransfer.mockClear();
  });

  return {...backend, dependencies: {...backend.dependencies, transferGateway}, createSaver};
}
