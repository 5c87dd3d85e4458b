import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';

/** Open to every plan: the switch also adds a guide step, and transfers check the plan themselves. */
export async function setBillingEnabled(
  {firestore}: CoreDependencies,
  userId: string,
  {billingEnabled}: {billingEnabled: boolean},
): Promise<null> {
  await openCollection(firestore, userId, 'account').updateRecord(SINGLETON_ID, {billingEnabled});
  return null;
}
