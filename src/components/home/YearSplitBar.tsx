import type {YearSummary} from '../../../domain/tax/yearSummary';
import type {ColorName} from '../../styles/theme';
import {SplitBar} from '../charts/SplitBar';

export function YearSplitBar({
  summary,
  emptyColor,
}: {
  summary: YearSummary;
  emptyColor?: ColorName;
}) {
  return (
    <SplitBar
      emptyColor={emptyColor}
      centsByPart={{
        yours: summary.netIncome.amountCents,
        tax: summary.taxAndInps?.amountCents,
        expenses: summary.expenses.amountCents,
      }}
    />
  );
}
