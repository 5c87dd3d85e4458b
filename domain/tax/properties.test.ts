import fc from 'fast-check';
import {
  buildCustomDeadline,
  buildExpense,
  buildIncome,
  buildSetAside,
  buildTaxInput,
  buildTaxProfile,
  payEntry,
} from '../../test/factories/tax';
import {buildInstalmentPlan, listInstalmentCounts} from '../calendar/instalmentPlans';
import {buildOverride, listOverridableRows} from '../calendar/overrides';
import {addDays} from '../dates/isoDate';
import {multiplyCents, sumCents} from '../money/cents';
import {EXPENSE_CATEGORIES} from '../transactions/categories';
import {extractVat} from '../transactions/transactionAmounts';
import type {Calculation, Step} from './calculation/calculation';
import {computeTaxPosition, type TaxPosition} from './computeTaxPosition';
import {simulateYear} from './simulateYear';
import {splitIncome} from './splitIncome';
import type {TaxInput} from './taxContext';

function createDateArbitrary(firstDate: string, dayCount: number) {
  return fc.nat(dayCount).map(offset => addDays(firstDate, offset));
}

const dateArbitrary = createDateArbitrary('2023-06-01', 1500);
const centsArbitrary = fc.nat(30_000_00);

const transactionArbitrary = fc
  .record({
    isIncome: fc.boolean(),
    date: dateArbitrary,
    amountCents: fc.integer({min: -2_000_00, max: 30_000_00}),
    vatRate: fc.constantFrom(0, 0.22),
    withholdingRate: fc.constantFrom(0, 0.2),
    category: fc.constantFrom(...EXPENSE_CATEGORIES),
    isForeignService: fc.boolean(),
  })
  .map(({isIncome, date, amountCents, vatRate, withholdingRate, ...expenseFields}) => {
    const vatCents = extractVat(amountCents, vatRate);
    const withholdingCents = multiplyCents(amountCents - vatCents, withholdingRate);
    return isIncome
      ? buildIncome(date, amountCents, {vatCents, withholdingCents})
      : buildExpense(date, amountCents, {vatCents, ...expenseFields});
  });

const openingYearArbitrary = fc.record({
  revenueCents: fc.option(centsArbitrary),
  unpaidVatCents: fc.option(fc.nat(3_000_00)),
  vatCreditCents: fc.option(fc.nat(3_000_00)),
  lastQuarterVatCents: fc.option(fc.nat(3_000_00)),
});

const profileArbitrary = fc
  .record({
    startDate: createDateArbitrary('2022-01-01', 1400),
    regime: fc.constantFrom('forfettario', 'ordinario'),
    inpsFund: fc.constantFrom('separata', 'artcom'),
    artcomCategory: fc.constantFrom('artigiano', 'commerciante'),
    inpsReduction: fc.constantFrom(null, 'forfettario35', 'firstEnrolment50'),
    hasIsa: fc.boolean(),
    openingFigures: fc.option(
      fc.record({
        cutoffDate: createDateArbitrary('2025-01-01', 364),
        priorYear: openingYearArbitrary,
        currentYear: openingYearArbitrary,
      }),
      {freq: 2},
    ),
  })
  .map(buildTaxProfile);

const ACTIONS = ['pay', 'payHalf', 'split', 'override'] as const;

/** Applies `action` to the earliest unpaid entry. */
function applyAction(input: TaxInput, action: (typeof ACTIONS)[number]): TaxInput {
  const position = computeTaxPosition(input);
  const entry = position.calendar.find(({rows}) => rows.length > 0);
  if (!entry) {
    return input;
  }
  const halveRows = (rows: typeof entry.rows) =>
    Object.fromEntries(rows.map(row => [row.id, Math.floor((row.amount.amountCents + 1) / 2)]));
  const saveRecord = (record: TaxInput['deadlines'][number]) => ({
    ...input,
    deadlines: [...input.deadlines.filter(({id}) => id !== record.id), record],
  });
  if (action === 'split' && listInstalmentCounts(position, entry).length > 0) {
    return saveRecord(buildInstalmentPlan(position, entry, 3).record);
  }
  if (action === 'override' && !entry.custom) {
    return saveRecord(
      buildOverride(position, entry, halveRows(listOverridableRows(position, entry))),
    );
  }
  const paidDate = entry.date < input.today ? entry.date : input.today;
  const amounts = action === 'payHalf' ? halveRows(entry.rows) : {};
  return payEntry(input, entry.id, {paidDate, amounts, isFinal: false});
}

const inputArbitrary = fc
  .record({
    today: createDateArbitrary('2026-01-01', 700),
    profile: profileArbitrary,
    transactions: fc.array(transactionArbitrary, {maxLength: 40, size: 'max'}),
    invoices: fc.array(
      fc.record({
        id: fc.uuid(),
        date: dateArbitrary,
        vatCents: fc.nat(500_00),
        hasBollo: fc.boolean(),
      }),
    ),
    setAsides: fc.array(
      fc.tuple(dateArbitrary, centsArbitrary).map(args => buildSetAside(...args)),
      {maxLength: 2},
    ),
    deadlines: fc.array(
      fc.tuple(dateArbitrary, centsArbitrary).map(args => buildCustomDeadline(...args)),
      {maxLength: 1},
    ),
    actions: fc.array(fc.constantFrom(...ACTIONS), {maxLength: 12}),
  })
  .map(({actions, ...fields}) => actions.reduce(applyAction, buildTaxInput(fields)));

const samples = fc
  .sample(inputArbitrary, {seed: 20270108, numRuns: 150})
  .map(input => ({input, position: computeTaxPosition(input)}));

function listCalculations({years, calendar, setAside, schedule}: TaxPosition): Calculation[] {
  const calculations = new Set([
    ...years.map(year => year.netIncome),
    ...calendar.map(entry => entry.total),
    ...schedule.rows.map(row => row.amount),
    ...Object.values(setAside.nextYear),
    setAside.target,
    setAside.monthlySaving,
  ]);
  // Iterating a Set also visits the items that are added on the way.
  for (const {steps} of calculations) {
    for (const {source} of steps) {
      if (source?.kind === 'calculation') {
        calculations.add(source.calculation);
      }
    }
  }
  return [...calculations];
}

function applyStep(runningCents: number, step: Step): number {
  switch (step.kind) {
    case 'add':
      return runningCents + step.amountCents;
    case 'multiply':
      return runningCents * step.rate;
    case 'divide':
      return runningCents / step.divisor;
    case 'replace':
      return step.amountCents;
    case 'subtotal':
      return runningCents;
  }
}

const allCalculations = samples.flatMap(({position}) => listCalculations(position));

test('every amount is an integer', () => {
  const amounts = allCalculations
    .flatMap(calculation => [calculation, ...calculation.steps])
    .flatMap(item => ('amountCents' in item ? item.amountCents : []));

  expect(amounts.filter(amountCents => !Number.isSafeInteger(amountCents))).toEqual([]);
});

test('the steps of every breakdown arrive at its figure', () => {
  const toleranceCents = {cent: 0.501, euro: 50.001, euroUp: 99.999};

  const mismatches = allCalculations.filter(
    ({steps, amountCents, rounding}) =>
      Math.abs(steps.reduce(applyStep, 0) - amountCents) > toleranceCents[rounding],
  );

  expect(mismatches).toEqual([]);
});

test('no target, monthly saving or deadline is negative', () => {
  const figures = samples.flatMap(({position: {setAside, calendar}}) => [
    setAside.target,
    setAside.monthlySaving,
    ...calendar.map(entry => entry.total),
  ]);

  expect(figures.filter(figure => figure.amountCents < 0)).toEqual([]);
});

test('the required amount and next year’s acconti add up to the unpaid calendar', () => {
  for (const {setAside, calendar} of samples.map(sample => sample.position)) {
    expect(setAside.required.amountCents + setAside.nextYear.acconti.amountCents).toBe(
      sumCents(calendar, entry => entry.total.amountCents),
    );
  }
});

test('without deadline records, the target adjusts for at most three dropped saldi of €12', () => {
  const adjustments = samples
    .flatMap(({input}) => computeTaxPosition({...input, deadlines: []}).setAside.target.steps)
    .flatMap(step =>
      step.kind === 'add' && step.label === 'saldoAdjustment' ? step.amountCents : [],
    );

  expect(adjustments.filter(amountCents => Math.abs(amountCents) > 36_00)).toEqual([]);
});

test('the order of the records changes no amount', () => {
  const listAmounts = (position: TaxPosition) =>
    listCalculations(position).map(calculation => calculation.amountCents);

  for (const {input, position} of samples) {
    const reversedPosition = computeTaxPosition({
      ...input,
      transactions: [...input.transactions].reverse(),
      deadlines: [...input.deadlines].reverse(),
      setAsides: [...input.setAsides].reverse(),
    });

    expect(listAmounts(reversedPosition)).toEqual(listAmounts(position));
  }
});

test('the split of an income predicts the estimate after it is saved', () => {
  for (const {input, position} of samples) {
    const income = buildIncome(input.today, 2_440_00, {vatCents: 440_00});
    const saved = computeTaxPosition({...input, transactions: [...input.transactions, income]});

    expect(splitIncome(position, income).taxAndInpsCents).toBe(
      saved.schedule.currentEstimate.taxAndInps.amountCents -
        position.schedule.currentEstimate.taxAndInps.amountCents,
    );
  }
});

test('a simulated year has the requested revenue', () => {
  for (const {position} of samples) {
    expect(simulateYear(position, 50_000_00).summary.revenue.amountCents).toBe(50_000_00);
  }
});
