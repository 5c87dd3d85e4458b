import {randomUUID} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import type {TransferSettings} from '../../domain/billing/transferSettings';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import type {SetAside} from '../../domain/setAside/setAside';
import type {Transaction} from '../../domain/transactions/transaction';
import {openCollection} from '../../functions/src/core/records';

/**
 * Makes the user a first-year forfettario with the rule on. An income of €10,000 costs them
 * €390 of tax (7,800 × 5%) and €2,033 of INPS (7,800 × 26.07%): €2,423 in all.
 */
export async function createTransferRecords(
  firestore: Firestore,
  userId: string,
  settings: Partial<TransferSettings> = {},
) {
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
    const id = randomUUID();
    await transactions.setRecord({
      id,
      type: 'income',
      date: '2026-10-15',
      amountCents: 1_000_000,
      category: 'services',
      ...overrides,
    });
    return transactions.getRecord(id);
  }

  /** Stores an automatic transfer without the gateway, and returns its id. */
  async function addTransfer(overrides: Partial<SetAside>): Promise<string> {
    const id = randomUUID();
    await setAsides.setRecord({
      id,
      kind: 'transfer',
      source: 'auto',
      date: '2026-10-01',
      amountCents: 50_000,
      ...overrides,
    });
    return id;
  }

  return {userId, transactions, setAsides, addIncome, addTransfer};
}
