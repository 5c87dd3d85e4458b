import type {TransferSettings} from '../../../domain/billing/transferSettings';
import {AppError} from '../../../domain/errors/AppError';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {CoreDependencies} from '../core/dependencies';
import {openCollection} from '../core/records';
import {requirePremium} from '../core/requirePremium';

/** Returns the settings of a user who may start transfers, and otherwise throws the reason. */
export async function requireTransferSettings(
  dependencies: CoreDependencies,
  userId: string,
): Promise<TransferSettings> {
  const user = await requirePremium(dependencies, userId);
  if (!user.billingEnabled) {
    throw new AppError('billingDisabled', 'billingEnabled must be true');
  }
  const collection = openCollection(dependencies.firestore, userId, 'transferSettings');
  const settings = await collection.findRecord(SINGLETON_ID);
  if (!settings) {
    throw new AppError('savingsAccountRequired', 'transferSettings does not exist');
  }
  return settings;
}
