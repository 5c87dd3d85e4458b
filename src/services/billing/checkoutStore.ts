import {createStore} from 'zustand/vanilla';
import type {CheckoutProgress} from '../../../domain/billing/CheckoutProgress';
import {verifyPurchaseContract} from '../../../domain/billing/contracts';
import type {ProductId} from '../../../domain/billing/products';
import type {Purchase} from '../../../domain/billing/subscription';
import {AppError, getErrorDetails} from '../../../domain/errors/AppError';
import type {ErrorCode} from '../../../domain/errors/errorCodes';
import type {Services} from '../Services';
import type {Repository} from '../sync/repository';

/** Verifying again cannot change these answers. Every other failure is retried. */
const REFUSAL_CODES: ErrorCode[] = ['purchaseInvalid', 'purchaseAlreadyBound'];

const FINAL_STATUSES: CheckoutProgress['status'][] = [
  'activated',
  'cancelled',
  'nothingToRestore',
  'failed',
];

/** No action rejects: a failure becomes `progress`. */
interface CheckoutState {
  progress: CheckoutProgress;
  /** The paid purchases whose verification or finishing was interrupted. */
  interruptedPurchases: Purchase[];
  purchaseProduct: (productId: ProductId) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Verifies `purchase` on the server, and then finishes it in the store. */
  completePurchase: (purchase: Purchase) => Promise<void>;
  /** Retries `interruptedPurchases`, and asks the store for those of earlier runs. */
  resumePurchases: () => Promise<void>;
  /** Clears a final result. A purchase that is still under way stays visible. */
  dismissResult: () => void;
}

function selectRestoreResult(results: CheckoutProgress[]): CheckoutProgress {
  return (
    results.find(({status}) => status === 'activated') ??
    results.find(({status}) => status !== 'idle') ?? {status: 'nothingToRestore'}
  );
}

export function createCheckoutStore(
  {purchases, crashReporter}: Pick<Services, 'purchases' | 'crashReporter'>,
  {callFunction}: Pick<Repository, 'callFunction'>,
) {
  /** By token. The store can report a purchase again while it is being verified. */
  const activeAttempts = new Map<string, Promise<CheckoutProgress>>();

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof AppError)) {
      crashReporter.reportError(error);
    }
  }

  return createStore<CheckoutState>((set, get) => {
    function setInterrupted(purchase: Purchase, isInterrupted: boolean): void {
      const otherPurchases = get().interruptedPurchases.filter(
        ({purchaseToken}) => purchaseToken !== purchase.purchaseToken,
      );
      set({interruptedPurchases: isInterrupted ? [...otherPurchases, purchase] : otherPurchases});
    }

    async function finishPurchase(purchase: Purchase): Promise<void> {
      try {
        await purchases.finishPurchase(purchase);
        setInterrupted(purchase, false);
      } catch (error) {
        reportUnexpectedError(error);
        setInterrupted(purchase, true);
      }
    }

    async function verifyAndFinish(purchase: Purchase): Promise<CheckoutProgress> {
      try {
        const {plan} = await callFunction(verifyPurchaseContract, purchase);
        await finishPurchase(purchase);
        return plan === 'premium' ? {status: 'activated'} : {status: 'idle'};
      } catch (thrownError) {
        reportUnexpectedError(thrownError);
        const error = getErrorDetails(thrownError);
        // A refused purchase stays unfinished, so that its own account can still complete it.
        const isRefused = REFUSAL_CODES.includes(error.code);
        setInterrupted(purchase, !isRefused);
        if (isRefused) {
          return {status: 'failed', error};
        }
        return {status: error.code === 'purchasePending' ? 'pending' : 'unverified'};
      }
    }

    function attemptCompletion(purchase: Purchase): Promise<CheckoutProgress> {
      const {purchaseToken} = purchase;
      const attempt =
        activeAttempts.get(purchaseToken) ??
        verifyAndFinish(purchase).finally(() => activeAttempts.delete(purchaseToken));
      activeAttempts.set(purchaseToken, attempt);
      return attempt;
    }

    async function trackRequest(
      status: 'purchasing' | 'restoring',
      request: () => Promise<CheckoutProgress>,
    ): Promise<void> {
      if (get().progress.status === status) {
        return;
      }
      set({progress: {status}});
      try {
        set({progress: await request()});
      } catch (error) {
        reportUnexpectedError(error);
        set({progress: {status: 'failed', error: getErrorDetails(error)}});
      }
    }

    return {
      progress: {status: 'idle'},
      interruptedPurchases: [],

      purchaseProduct: productId =>
        trackRequest('purchasing', async () => {
          const result = await purchases.purchaseProduct(productId);
          if (result.status !== 'purchased') {
            return result;
          }
          set({progress: {status: 'verifying'}});
          return attemptCompletion(result.purchase);
        }),

      restorePurchases: () =>
        trackRequest('restoring', async () => {
          const ownedPurchases = await purchases.restorePurchases();
          return selectRestoreResult(await Promise.all(ownedPurchases.map(attemptCompletion)));
        }),

      async completePurchase(purchase) {
        set({progress: await attemptCompletion(purchase)});
      },

      async resumePurchases() {
        const {interruptedPurchases, completePurchase} = get();
        await Promise.all([
          ...interruptedPurchases.map(completePurchase),
          purchases.replayUnfinishedPurchases().catch(reportUnexpectedError),
        ]);
      },

      dismissResult() {
        if (FINAL_STATUSES.includes(get().progress.status)) {
          set({progress: {status: 'idle'}});
        }
      },
    };
  });
}

export type CheckoutStore = ReturnType<typeof createCheckoutStore>;
