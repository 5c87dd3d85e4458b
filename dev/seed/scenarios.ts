import type {CoreDependencies} from '../../functions/src/core/dependencies';
import {ARTIGIANO, FORFETTARIO, NEW_FORFETTARIO, ORDINARIO} from './businesses';
import {createAccount, type AccountOptions} from './createAccount';
import {seedBusiness} from './seedBusiness';

const SCENARIOS = {
  /** Signed up, with no tax profile yet. */
  withoutProfile: {business: null, plan: 'free'},
  /** A forfettario who started on 1 January and has no records. */
  empty: {business: NEW_FORFETTARIO, plan: 'free'},
  forfettario: {business: FORFETTARIO, plan: 'premium'},
  ordinario: {business: ORDINARIO, plan: 'premium'},
  artigiano: {business: ARTIGIANO, plan: 'free'},
} as const;

export type ScenarioName = keyof typeof SCENARIOS;

export async function seedScenario(
  dependencies: CoreDependencies,
  name: ScenarioName,
  options: AccountOptions,
) {
  const {business, plan} = SCENARIOS[name];
  const account = await createAccount(dependencies, {
    plan,
    billingEnabled: plan === 'premium',
    ...options,
  });
  if (business) {
    await seedBusiness(account, business);
  }
  return account;
}
