import {shallow} from 'zustand/vanilla/shallow';
import type {Transaction} from '../../domain/transactions/transaction';

/** Returns a function that calls `computeResult` again only after a field of `sources` changes. */
export function memoizeBySources<Sources extends {transactions: readonly Transaction[]}, Result>(
  computeResult: (sources: Sources) => Result,
): (sources: Sources) => Result {
  // Weakly keyed by one of the sources, so that nothing stays in memory after its user signs out.
  const entries = new WeakMap<object, {sources: Sources; result: Result}>();
  return sources => {
    let entry = entries.get(sources.transactions);
    if (!entry || !shallow(entry.sources, sources)) {
      entry = {sources, result: computeResult(sources)};
      entries.set(sources.transactions, entry);
    }
    return entry.result;
  };
}
