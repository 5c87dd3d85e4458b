import {roundHalfUp, roundToEuro} from '../../money/cents';
import type {Calculation, Rounding, Step, StepOperation, StepSource} from './calculation';
import type {Label, LabelParams} from './labels';
import type {Rule} from './rules';

const ROUNDING_FUNCTIONS: Record<Rounding, (amountCents: number) => number> = {
  cent: roundHalfUp,
  euro: roundToEuro,
  euroUp: amountCents => Math.ceil(amountCents / 100) * 100,
};

export function citeRule(rule: Rule): StepSource {
  return {kind: 'rule', rule};
}

/** Computes an amount and records each operation, so that the two cannot disagree. */
export class CalculationBuilder {
  private readonly sharedParams: LabelParams;
  private readonly steps: Step[] = [];
  private runningCents = 0;

  /** `sharedParams` go to the result and to every step. */
  constructor(sharedParams: LabelParams = {}) {
    this.sharedParams = sharedParams;
  }

  getRunningCents(): number {
    return roundHalfUp(this.runningCents);
  }

  /** Records `calculation` as the first step, even if it is zero. */
  startWith(calculation: Calculation) {
    const {label, amountCents, params} = calculation;
    this.runningCents = amountCents;
    return this.recordStep(
      {kind: 'add', amountCents},
      label,
      {kind: 'calculation', calculation},
      params,
    );
  }

  /** Adding or subtracting zero records no step. */
  addAmount(label: Label, amountCents: number, source: StepSource | null, params?: LabelParams) {
    if (amountCents === 0) {
      return this;
    }
    this.runningCents += amountCents;
    return this.recordStep({kind: 'add', amountCents}, label, source, params);
  }

  subtractAmount(label: Label, cents: number, source: StepSource | null, params?: LabelParams) {
    return this.addAmount(label, -cents, source, params);
  }

  addResult(calculation: Calculation) {
    const {label, amountCents, params} = calculation;
    return this.addAmount(label, amountCents, {kind: 'calculation', calculation}, params);
  }

  /** Adds every result that is not zero. */
  addResults(calculations: readonly Calculation[]) {
    calculations
      .filter(calculation => calculation.amountCents !== 0)
      .forEach(calculation => this.addResult(calculation));
    return this;
  }

  subtractResult(calculation: Calculation) {
    const {label, amountCents, params} = calculation;
    return this.subtractAmount(label, amountCents, {kind: 'calculation', calculation}, params);
  }

  multiplyBy(label: Label, rate: number, rule: Rule, params?: LabelParams) {
    this.runningCents *= rate;
    return this.recordStep({kind: 'multiply', rate}, label, citeRule(rule), params);
  }

  divideBy(label: Label, divisor: number) {
    this.runningCents /= divisor;
    return this.recordStep({kind: 'divide', divisor}, label, null);
  }

  replaceWith(label: Label, amountCents: number, source: StepSource | null, params?: LabelParams) {
    this.runningCents = amountCents;
    return this.recordStep({kind: 'replace', amountCents}, label, source, params);
  }

  floorAtZero() {
    return this.runningCents < 0 ? this.replaceWith('neverNegative', 0, null) : this;
  }

  capAt(label: Label, maxCents: number, rule: Rule, params?: LabelParams) {
    return this.runningCents > maxCents
      ? this.replaceWith(label, maxCents, citeRule(rule), params)
      : this;
  }

  /** Replaces an amount within ±`thresholdCents`, inclusive, with zero. */
  dropUpTo(label: Label, thresholdCents: number, rule: Rule) {
    const magnitudeCents = Math.abs(this.getRunningCents());
    return magnitudeCents > 0 && magnitudeCents <= thresholdCents
      ? this.replaceWith(label, 0, citeRule(rule), {thresholdCents})
      : this;
  }

  showSubtotal(label: Label) {
    return this.recordStep({kind: 'subtotal', amountCents: this.getRunningCents()}, label, null);
  }

  build(label: Label, rounding: Rounding = 'cent'): Calculation {
    return {
      label,
      params: this.sharedParams,
      steps: [...this.steps],
      rounding,
      amountCents: ROUNDING_FUNCTIONS[rounding](this.runningCents),
      sections: [],
    };
  }

  private recordStep(
    operation: StepOperation,
    label: Label,
    source: StepSource | null,
    params?: LabelParams,
  ) {
    const stepParams = params ? {...this.sharedParams, ...params} : this.sharedParams;
    this.steps.push({label, source, params: stepParams, ...operation});
    return this;
  }
}

/** Rounds a sum of cents to the euro, as each row of the tax return is. */
export function roundResultToEuro(calculation: Calculation): Calculation {
  return {...calculation, rounding: 'euro', amountCents: roundToEuro(calculation.amountCents)};
}
