import {isNewIncome, isRevisable} from '../../../domain/billing/transferRule';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {SetAside} from '../../../domain/setAside/setAside';
import {selectRecord} from '../../stores/recordSelectors';
import type {RecordsState} from '../../stores/recordsStore';
import type {Repository} from '../sync/repository';

/** They add up to a minute, which covers a cold start. The rule may also change nothing. */
const POLL_DELAYS_MS = [1000, 1000, 2000, 2000, 4000, 5000, 5000, 10_000, 30_000];

function isRuleActive(state: RecordsState): boolean {
  const account = selectRecord(state, 'account', SINGLETON_ID);
  const settings = selectRecord(state, 'transferSettings', SINGLETON_ID);
  return account?.plan === 'premium' && account.billingEnabled && settings?.isRuleEnabled === true;
}

/** Also finds a cancelled transfer, since the rule never creates a second one. */
function findTransfer({tables}: RecordsState, incomeId: string): SetAside | undefined {
  return [...tables.setAsides.values()].find(({transactionId}) => transactionId === incomeId);
}

/** Returns the ids of the transactions whose write has just left the outbox. */
function listSentTransactionIds(state: RecordsState, previousState: RecordsState): string[] {
  const queuedSequences = new Set(state.outbox.map(({sequence}) => sequence));
  return previousState.outbox
    .filter(
      ({record, sequence}) =>
        record.collection === 'transactions' && !queuedSequences.has(sequence),
    )
    .map(({record}) => record.id);
}

/** Whether the server may create or revise a transfer after a write of `transactionId`. */
function canChangeTransfer(state: RecordsState, transactionId: string): boolean {
  const transfer = findTransfer(state, transactionId);
  if (transfer) {
    return isRevisable(transfer);
  }
  const transaction = selectRecord(state, 'transactions', transactionId);
  return isRuleActive(state) && transaction !== null && isNewIncome(transaction);
}

/**
 * The server creates or revises the rule's transfer some time after an income reaches it. This
 * pulls until the transfer is final, and calls `listener` with each new status or amount. Returns
 * the function that stops it.
 */
export function watchRuleTransfers(
  {store, pullChanges}: Pick<Repository, 'store' | 'pullChanges'>,
  listener: (transfer: SetAside) => void,
): () => void {
  /** The transfer as last seen by income id, or undefined before it exists. */
  const watchedTransfers = new Map<string, SetAside | undefined>();
  let remainingDelaysMs: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportChanges() {
    watchedTransfers.forEach((previous, incomeId) => {
      const transfer = findTransfer(store.getState(), incomeId);
      if (!transfer) {
        return;
      }
      const hasChanged =
        transfer.status !== previous?.status || transfer.amountCents !== previous.amountCents;
      if (hasChanged && transfer.deletedAt === null) {
        listener(transfer);
      }
      if (isRevisable(transfer)) {
        watchedTransfers.set(incomeId, transfer);
      } else {
        watchedTransfers.delete(incomeId);
      }
    });
  }

  function schedulePoll() {
    clearTimeout(timer);
    const delayMs = remainingDelaysMs.shift();
    if (delayMs === undefined) {
      watchedTransfers.clear();
    } else if (watchedTransfers.size > 0) {
      timer = setTimeout(async () => {
        await pullChanges(['setAsides']);
        reportChanges();
        schedulePoll();
      }, delayMs);
    }
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.outbox === previousState.outbox) {
      return;
    }
    for (const id of listSentTransactionIds(state, previousState)) {
      if (canChangeTransfer(state, id)) {
        watchedTransfers.set(id, findTransfer(state, id));
        remainingDelaysMs = [...POLL_DELAYS_MS];
        schedulePoll();
      }
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    watchedTransfers.clear();
  };
}
