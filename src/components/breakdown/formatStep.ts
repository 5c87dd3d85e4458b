import type {Calculation, Step} from '../../../domain/tax/calculation/calculation';
import type {AmountFormat} from '../../../domain/money/formatAmount';
import type {Formatters} from '../../hooks/useFormatters';

function hasCents({amountCents, steps, sections}: Calculation): boolean {
  return (
    amountCents % 100 !== 0 ||
    steps.some(step => 'amountCents' in step && step.amountCents % 100 !== 0) ||
    sections.some(section => hasCents(section.calculation))
  );
}

/** Omits the decimals only if every amount of `calculation` is a whole euro. */
export function getPrecision(calculation: Calculation): AmountFormat['precision'] {
  return hasCents(calculation) ? 'cent' : 'euro';
}

export function formatStep(
  step: Step,
  {formatAmount, formatPercent}: Formatters,
  format: AmountFormat,
): string {
  switch (step.kind) {
    case 'add':
      return formatAmount(step.amountCents, format);
    case 'multiply':
      return `× ${formatPercent(step.rate)}`;
    case 'divide':
      return `÷ ${step.divisor}`;
    case 'replace':
    case 'subtotal':
      return `= ${formatAmount(step.amountCents, {precision: format.precision})}`;
  }
}
