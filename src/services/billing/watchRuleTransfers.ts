import {isNewIncome} from '../../../domain/billing/transferRule';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {SetAside} from '../../../domain/setAside/setAside';
import {selectRecord} from '../../stores/recordSelectors';
import type {RecordsState} from '../../stores/recordsStore';
import type {Repository} from '../sync/repository';

/** They add up to a minute, which covers a cold start. The rule may also create no transfer. */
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

/** Returns the incomes without a transfer whose write has just left the outbox. */
function listSentIncomeIds(state: RecordsState, previousState: RecordsState): string[] {
  const queuedSequences = new Set(state.outbox.map(({sequence}) => sequence));
  return previousState.outbox
    .filter(
      ({record, sequence}) =>
        record.collection === 'transactions' && !queuedSequences.has(sequence),
    )
    .map(({record}) => record.id)
    .filter(id => {
      const transaction = selectRecord(state, 'transactions', id);
      return transaction && isNewIncome(transaction) && !findTransfer(state, id);
    });
}

/**
 * The server creates the rule's transfer some time after an income reaches it. This pulls until the
 * transfer settles, and calls `listener` with each new status. Returns the function that stops it.
 */
export function watchRuleTransfers(
  {store, pullChanges}: Pick<Repository, 'store' | 'pullChanges'>,
  listener: (transfer: SetAside) => void,
): () => void {
  /** The last reported status by income id, or null before the transfer exists. */
  const awaitedStatuses = new Map<string, SetAside['status'] | null>();
  let remainingDelaysMs: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportChanges() {
    awaitedStatuses.forEach((reportedStatus, incomeId) => {
      const transfer = findTransfer(store.getState(), incomeId);
      if (!transfer || transfer.status === reportedStatus) {
        return;
      }
      listener(transfer);
      if (transfer.status === 'pending') {
        awaitedStatuses.set(incomeId, 'pending');
      } else {
        awaitedStatuses.delete(incomeId);
      }
    });
  }

  function schedulePoll() {
    clearTimeout(timer);
    const delayMs = remainingDelaysMs.shift();
    if (delayMs === undefined) {
      awaitedStatuses.clear();
    } else if (awaitedStatuses.size > 0) {
      timer = setTimeout(async () => {
        await pullChanges(['setAsides']);
        reportChanges();
        schedulePoll();
      }, delayMs);
    }
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.outbox === previousState.outbox || !isRuleActive(state)) {
      return;
    }
    for (const incomeId of listSentIncomeIds(state, previousState)) {
      awaitedStatuses.set(incomeId, null);
      remainingDelaysMs = [...POLL_DELAYS_MS];
      schedulePoll();
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    awaitedStatuses.clear();
  };
}
