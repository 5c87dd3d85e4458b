import {connectAdmin} from '../backend/connectAdmin';
import {seedScenario} from './scenarios';

export const TEST_LOGINS = [
  {
    scenario: 'forfettario',
    email: 'forfettario@example.com',
    description: 'Premium forfettario in the third year',
  },
  {
    scenario: 'ordinario',
    email: 'ordinario@example.com',
    description: 'Premium ordinario with ritenute',
  },
  {scenario: 'artigiano', email: 'artigiano@example.com', description: 'Free artigiano'},
] as const;

export async function seedTestLogins(): Promise<void> {
  const admin = connectAdmin();
  for (const {scenario, email} of TEST_LOGINS) {
    await seedScenario(admin, scenario, {email});
  }
  await admin.disconnect();
}
