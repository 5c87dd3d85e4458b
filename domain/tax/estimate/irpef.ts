import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder, citeRule} from '../calculation/CalculationBuilder';
import type {YearRules} from './yearRules';

export interface YearTaxes {
  /** Imposta sostitutiva or net IRPEF, before ritenute. */
  incomeTax: Calculation;
  regionalTax: Calculation;
  municipalTax: Calculation;
}

function computeGrossIrpef({taxYear: year, parameters}: YearRules, taxBase: Calculation) {
  const bracketTaxes = parameters.irpefBrackets.map(({fromCents, toCents, rate}) => {
    const bracketCents = Math.max(0, Math.min(taxBase.amountCents, toCents) - fromCents);
    return new CalculationBuilder({year, rate, thresholdCents: fromCents})
      .addAmount('bracketIncome', bracketCents, {kind: 'calculation', calculation: taxBase})
      .multiplyBy('taxRate', rate, 'irpefBrackets')
      .build('bracketTax');
  });
  const grossIrpef = new CalculationBuilder({year})
    .addResults(bracketTaxes)
    .build('grossIrpef', 'euro');
  return {...grossIrpef, sections: [{heading: null, calculation: taxBase}]};
}

/** The detrazione depends on income before the INPS deduction. */
function computeDetrazione({taxYear, parameters}: YearRules, incomeCents: number): Calculation {
  const {bands, supplement} = parameters.detrazione;
  const source = citeRule('detrazione');
  const builder = new CalculationBuilder({year: taxYear});
  const band = bands.find(({toCents}) => incomeCents <= toCents);
  if (band && band.variableCents > 0) {
    // The return truncates the ratio to four decimals.
    const ratio =
      Math.floor(((band.toCents - incomeCents) * 10_000) / (band.toCents - band.fromCents)) /
      10_000;
    builder
      .addAmount('detrazioneVariablePart', band.variableCents, source)
      .multiplyBy('detrazioneRatio', ratio, 'detrazione', {thresholdCents: band.toCents});
  }
  builder.addAmount('detrazioneFixedPart', band?.fixedCents ?? 0, source);
  if (incomeCents > supplement.fromCents && incomeCents <= supplement.toCents) {
    builder.addAmount('detrazioneSupplement', supplement.amountCents, source);
  }
  return builder.build('detrazione', 'euro');
}

export function computeOrdinarioTaxes(
  rules: YearRules,
  income: Calculation,
  taxBase: Calculation,
): YearTaxes {
  const {taxYear: year, settings, parameters} = rules;
  const irpef = new CalculationBuilder({year})
    .startWith(computeGrossIrpef(rules, taxBase))
    .subtractResult(computeDetrazione(rules, income.amountCents))
    .floorAtZero()
    .build('irpef', 'euro');

  function startAddizionale(rate: number): CalculationBuilder {
    const builder = new CalculationBuilder({year}).startWith(taxBase);
    return irpef.amountCents > parameters.addizionali.maxExemptIrpefCents
      ? builder.multiplyBy('taxRate', rate, 'addizionali')
      : builder.replaceWith('noIrpefDue', 0, citeRule('addizionali'));
  }

  return {
    incomeTax: irpef,
    regionalTax: startAddizionale(settings.regionalRate).build('regionalTax', 'euro'),
    municipalTax: startAddizionale(settings.municipalRate).build('municipalTax', 'euro'),
  };
}
