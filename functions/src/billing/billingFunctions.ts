import {onSchedule} from 'firebase-functions/scheduler';
import {setBillingEnabledContract, verifyPurchaseContract} from '../../../domain/billing/contracts';
import {FUNCTIONS_REGION} from '../../../domain/callableContract';
import {createCallable} from '../core/callable';
import type {BillingDependencies} from './BillingGateway';
import {reverifyPurchases} from './reverifyPurchases';
import {setBillingEnabled} from './setBillingEnabled';
import {verifyPurchase} from './verifyPurchase';

export function createBillingFunctions(getDependencies: () => BillingDependencies) {
  return {
    verifyPurchase: createCallable(getDependencies, verifyPurchaseContract, verifyPurchase),
    setBillingEnabled: createCallable(
      getDependencies,
      setBillingEnabledContract,
      setBillingEnabled,
    ),
    reverifyPurchases: onSchedule(
      {schedule: 'every 60 minutes', region: FUNCTIONS_REGION, timeoutSeconds: 540},
      () => reverifyPurchases(getDependencies()),
    ),
  };
}
