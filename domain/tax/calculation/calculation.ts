import type {TransactionFilter} from '../../transactions/filterTransactions';
import type {Label, LabelParams} from './labels';
import type {Rule} from './rules';

/** What a tap on a step opens. */
export type StepSource =
  | {kind: 'calculation'; calculation: Calculation}
  | {kind: 'transactions'; filter: TransactionFilter}
  | {kind: 'invoices'; year: number; quarter: number}
  | {kind: 'deadline'; entryId: string}
  | {kind: 'rule'; rule: Rule}
  | {kind: 'openingFigures'}
  | {kind: 'setAsideHistory'};

/** What a step does to the running amount, which starts at zero. */
export type StepOperation =
  /** Adds a signed amount. */
  | {kind: 'add'; amountCents: number}
  | {kind: 'multiply'; rate: number}
  | {kind: 'divide'; divisor: number}
  /** Sets the running amount, because a cap, a floor, a threshold or an override applies. */
  | {kind: 'replace'; amountCents: number}
  /** Shows the running amount and leaves it unchanged. */
  | {kind: 'subtotal'; amountCents: number};

export type Step = StepOperation & {label: Label; params: LabelParams; source: StepSource | null};

export type Rounding = 'cent' | 'euro' | 'euroUp';

export interface CalculationSection {
  heading: 'tax' | 'pension' | null;
  calculation: Calculation;
}

/** An amount with the steps that produced it. */
export interface Calculation {
  label: Label;
  params: LabelParams;
  steps: Step[];
  /** Applied once, after the last step. */
  rounding: Rounding;
  amountCents: number;
  /** Sub-calculations that a breakdown shows expanded, above `steps`. */
  sections: CalculationSection[];
}

/** Returns the calculation behind `step`, or the step alone if its amount has no such source. */
export function explainStep(step: Step): Calculation {
  const {label, params, source} = step;
  const amountCents = 'amountCents' in step ? step.amountCents : 0;
  if (source?.kind === 'calculation' && source.calculation.label === label) {
    return source.calculation;
  }
  return {label, params, amountCents, steps: [step], rounding: 'cent', sections: []};
}
