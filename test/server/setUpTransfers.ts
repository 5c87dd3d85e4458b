import {randomUUID} from 'node:crypto';
import {createFakeTransferGateway} from '../../dev/functions/fakeTransferGateway';
import type {User} from '../../domain/account/user';
import type {TransferSettings} from '../../domain/billing/transferSettings';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import type {SetAside} from '../../domain/setAside/setAside';
import type {Transaction} from '../../domain/transactions/transaction';
import {openCollection} from '../../functions/src/core/records';
import {setUpBackend} from './setUpBackend';

export interface SaverOverrides {
  user?: Partial<User>;
  settings?: Partial<TransferSettings>;
}

/** A backend with the fake transfer gateway, whose calls are recorded. */
export function setUpTransfers() {
  const backend = setUpBackend();
  const {firestore} = backend.dependencies;
  const transferGateway = {submitTransfer: jest.fn(createFakeTransferGateway().submitTransfer)};

  /**
   * Creates a Premium first-year forfettario with billing and the rule on. An income of €10,000
   * costs them €390 of tax (7,800 × 5%) and €2,033 of INPS (7,800 × 26.07%): €2,423 in all.
   */
  async function createSaver({user, settings}: SaverOverrides = {}) {
    const userId = await backend.createUser({plan: 'premium', billingEnabled: true, ...user});
    const transactions = openCollection(firestore, userId, 'transactions');
    const setAsides = openCollection(firestore, userId, 'setAsides');
    await openCollection(firestore, userId, 'taxProfile').setRecord({
      id: SINGLETON_ID,
      partitaIva: '12345678903',
      startDate: '2026-01-01',
      yearSettings: [{fromYear: 2026, regime: 'forfettario', inpsFund: 'separata'}],
    });
    await openCollection(firestore, userId, 'transferSettings').setRecord({
      id: SINGLETON_ID,
      savingsIban: 'IT60X0542811101000000123456',
      accountHolder: 'Mario Rossi',
      isRuleEnabled: true,
      ...settings,
    });

    async function addIncome(overrides: Partial<Transaction> = {}): Promise<Transaction> {
      const income = {
        id: randomUUID(),
        type: 'income',
        date: '2026-10-15',
        amountCents: 1_000_000,
        category: 'services',
      } as const;
      await transactions.setRecord({...income, ...overrides});
      return transactions.getRecord(income.id);
    }

    /** Stores an automatic transfer without the gateway, and returns its id. */
    async function addTransfer(overrides: Partial<SetAside>): Promise<string> {
      const transfer = {
        id: randomUUID(),
        kind: 'transfer',
        source: 'auto',
        date: '2026-10-01',
        amountCents: 50_000,
      } as const;
      await setAsides.setRecord({...transfer, ...overrides});
      return transfer.id;
    }

    return {userId, transactions, setAsides, addIncome, addTransfer};
  }

  beforeEach(() => {
    transferGateway.submitTransfer.mockClear();
  });

  return {...backend, dependencies: {...backend.dependencies, transferGateway}, createSaver};
}
