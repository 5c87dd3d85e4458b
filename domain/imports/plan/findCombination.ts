import type {CashFlow} from './matchPayments';

/** The search is exponential in this number. */
const MAX_COMBINED_COUNT = 10;

/** Returns some of `flows` that add up to exactly `cashCents`, preferring the first ones. */
export function findCombination<Flow extends CashFlow>(
  flows: readonly Flow[],
  cashCents: number,
  index = 0,
): Flow[] | null {
  if (cashCents === 0) {
    return [];
  }
  const flow = flows[index];
  if (!flow || cashCents < 0 || index === MAX_COMBINED_COUNT) {
    return null;
  }
  const rest = findCombination(flows, cashCents - flow.cashCents, index + 1);
  return rest ? [flow, ...rest] : findCombination(flows, cashCents, index + 1);
}
