import {connectAdmin} from '../backend/connectAdmin';
import {seedAccountantRequests} from './accountant';
import {seedSubscription} from './billing';
import {seedInvoices} from './invoices';
import {seedReceipts} from './receipts';
import {seedScenario} from './scenarios';

const PREMIUM_SEEDS = [seedSubscription, seedInvoices, seedReceipts, seedAccountantRequests];

export const TEST_LOGINS = [
  {
    scenario: 'forfettario',
    email: 'forfettario@example.com',
    description: 'Premium forfettario in the third year',
    featureSeeds: PREMIUM_SEEDS,
  },
  {
    scenario: 'ordinario',
    email: 'ordinario@example.com',
    description: 'Premium ordinario with ritenute',
    featureSeeds: PREMIUM_SEEDS,
  },
  {
    scenario: 'artigiano',
    email: 'artigiano@example.com',
    description: 'Free artigiano',
    featureSeeds: [seedReceipts],
  },
] as const;

export async function seedTestLogins(): Promise<void> {
  const admin = connectAdmin();
  for (const {scenario, email, featureSeeds} of TEST_LOGINS) {
    const account = await seedScenario(admin, scenario, {email});
    for (const seedFeature of featureSeeds) {
      await seedFeature(account);
    }
  }
  await admin.disconnect();
}
