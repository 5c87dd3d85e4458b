import type {SeededAccount} from '../../../dev/seed/createAccount';
import type {RecordInput} from '../../../domain/records/collections';
import {buildTaxProfile} from '../../factories/tax';

/** Saves one income, collected on the account's `today`. */
export function seedIncome(
  {today, saveRecords}: SeededAccount,
  amountCents: number,
  fields: Partial<RecordInput<'transactions'>> = {},
) {
  return saveRecords('transactions', [
    {
      id: 'income',
      type: 'income',
      category: 'services',
      counterparty: 'Studio Aurora',
      date: today,
      amountCents,
      ...fields,
    },
  ]);
}

/** Replaces the account's tax profile. */
export function seedTaxProfile(
  {userId, saveRecords}: SeededAccount,
  fields: Parameters<typeof buildTaxProfile>[0],
) {
  const profile = {...buildTaxProfile(fields), userId};
  return saveRecords('taxProfile', [profile]);
}
