// Worked examples from INPS circulars, F24 forms, guides and other projects' tests, in euro.
import {
  buildExpense,
  buildIncome,
  buildPaidDeadline,
  buildPosition,
  buildTaxProfile,
  getEstimate,
} from '../../test/factories/tax';
import publishedYears from '../../test/fixtures/tax/publishedYears.json';
import type {Topic} from '../calendar/topics';
import {buildDate} from '../dates/isoDate';
import type {YearSettings} from '../taxProfile/taxProfile';
import type {Calculation, Step} from './calculation/calculation';
import type {Label} from './calculation/labels';

type Inputs = (typeof publishedYears)[number]['inputs'];

const REDUCTIONS: Record<number, YearSettings['inpsReduction']> = {
  35: 'forfettario35',
  50: 'firstEnrolment50',
};

const ROW_COUNTS: Record<string, number> = {nextJuneTotal: 4, nextNovemberTotal: 2};

function toCents(euro = 0): number {
  return Math.round(euro * 100);
}

function buildProfile(inputs: Inputs) {
  const {taxYear, fund = 'separata', activeMonths = 12, reductionPercent} = inputs;
  return buildTaxProfile({
    startDate: buildDate(reductionPercent === 50 ? 2025 : taxYear, 13 - activeMonths, 1),
    regime: inputs.regime === 'ordinario' ? 'ordinario' : 'forfettario',
    coefficient: inputs.coefficient,
    isStartupRateEligible: inputs.substituteRate === 0.05,
    inpsFund: fund === 'separata' ? 'separata' : 'artcom',
    artcomCategory: fund === 'commercianti' ? 'commerciante' : 'artigiano',
    inpsReduction: REDUCTIONS[reductionPercent ?? 0],
    regionalRate: inputs.regionalRate,
    municipalRate: inputs.municipalRate,
  });
}

function buildPublishedPosition(inputs: Inputs) {
  const {taxYear} = inputs;
  const date = buildDate(taxYear, 12, 1);
  const today = buildDate(taxYear + 1, 1, 10);
  const acconto = {taxYear, paymentKind: 'acconto1'} as const;
  return buildPosition({
    today,
    profile: buildProfile(inputs),
    transactions: [
      buildIncome(date, toCents(inputs.revenue), {withholdingCents: toCents(inputs.withholding)}),
      buildExpense(date, toCents(inputs.deductibleCosts)),
      buildExpense(date, toCents(inputs.hotelAndMeals), {category: 'meals'}),
      buildExpense(date, toCents(inputs.training), {category: 'training'}),
    ],
    deadlines: [
      buildPaidDeadline(date, {
        taxYear: taxYear - 1,
        levy: 'inps',
        paymentKind: 'saldo',
        amountCents: toCents(inputs.inpsPaid),
      }),
      // Dated after the year, because `inpsPaid` already includes the INPS acconti.
      buildPaidDeadline(today, {
        ...acconto,
        levy: 'inps',
        amountCents: toCents(inputs.inpsAccontiPaid),
      }),
      buildPaidDeadline(today, {
        ...acconto,
        levy: 'incomeTax',
        amountCents: toCents(inputs.taxAccontiPaid),
      }),
    ],
  });
}

function listSteps({steps}: Calculation): Step[] {
  return steps.flatMap(step =>
    step.source?.kind === 'calculation' ? [step, ...listSteps(step.source.calculation)] : [step],
  );
}

function computeFigureCents(inputs: Inputs): Record<string, number | undefined> {
  const {taxYear} = inputs;
  const position = buildPublishedPosition(inputs);
  const estimate = getEstimate(position, taxYear);
  const getRowCents = (id: string) =>
    position.schedule.rows.find(row => row.id === id)?.amount.amountCents;
  const getEntryCents = (topic: Topic) =>
    position.calendar.find(entry => entry.topics[0] === topic)?.total.amountCents;
  const getStepCents = (label: Label, category?: string) => {
    const step = listSteps(estimate.incomeTax).find(
      candidate => candidate.label === label && candidate.params.category === category,
    );
    return step && 'amountCents' in step ? Math.abs(step.amountCents) : undefined;
  };
  const inpsDeducted = Math.min(estimate.income.amountCents, estimate.inpsPaid.amountCents);
  return {
    income: estimate.income.amountCents,
    inpsDeducted,
    taxableIncome: estimate.income.amountCents - inpsDeducted,
    hotelAndMealsDeductible: getStepCents('categoryDeduction', 'meals'),
    grossIrpef: getStepCents('grossIrpef'),
    detrazione: getStepCents('detrazione'),
    tax: estimate.incomeTax.amountCents,
    regionalSurtax: estimate.regionalTax.amountCents,
    municipalSurtax: estimate.municipalTax.amountCents,
    inpsFixed: estimate.fixedInps.amountCents,
    inpsVariable: estimate.variableInps.amountCents,
    inpsDue: estimate.inpsCents,
    inpsDueExcludingMaternity: estimate.inpsCents - 7_44,
    fixedInstalment: getRowCents(`${taxYear}-inpsFixed-q1`),
    taxSaldo: getRowCents(`${taxYear}-incomeTax-saldo`),
    inpsSaldo: getRowCents(`${taxYear}-inps-saldo`),
    acconto1: getRowCents(`${taxYear + 1}-incomeTax-acconto1`),
    acconto2: getRowCents(`${taxYear + 1}-incomeTax-acconto2`),
    inpsAccontoEach: getRowCents(`${taxYear + 1}-inps-acconto1`),
    nextJuneTotal: getEntryCents('saldoAndAcconto'),
    nextNovemberTotal: getEntryCents('secondAcconto'),
  };
}

describe.each(publishedYears)('$name', ({inputs, expected, rounding}) => {
  const figureCents = computeFigureCents(inputs);

  test.each(Object.entries<number>(expected))('%s is €%d', (figure, expectedEuro) => {
    // A source that works in cents differs from the return's rounding by up to €1 a row.
    const toleranceCents = rounding === 'cent' ? 1_00 * (ROW_COUNTS[figure] ?? 1) : 0;
    const differenceCents = Math.abs((figureCents[figure] ?? NaN) - toCents(expectedEuro));
    expect(differenceCents).toBeLessThanOrEqual(toleranceCents);
  });
});
