import {buildExpense, buildIncome, buildTaxInput, buildTaxProfile} from '../../test/factories/tax';
import type {Calculation, Step} from './calculation/calculation';
import {computeTaxPosition} from './computeTaxPosition';
import {listStepRecords, sumStepRecords} from './stepRecords';
import {explainMonth} from './yearSummary';

function listNestedSteps({steps}: Calculation): Step[] {
  return steps.flatMap(step =>
    step.source?.kind === 'calculation' ? listNestedSteps(step.source.calculation) : [step],
  );
}

const input = buildTaxInput({
  profile: buildTaxProfile({regime: 'ordinario'}),
  invoices: [
    {id: 'taxable', date: '2026-02-01', vatCents: 2_200_00, hasBollo: false},
    {id: 'exempt', date: '2026-03-01', vatCents: 0, hasBollo: true},
  ],
  transactions: [
    buildIncome('2026-02-10', 12_200_00, {
      vatCents: 2_200_00,
      withholdingCents: 2_000_00,
      invoiceId: 'taxable',
    }),
    buildIncome('2026-03-10', 24_400_00, {vatCents: 4_400_00}),
    buildExpense('2026-03-11', 122_00, {vatCents: 22_00, category: 'phone'}),
    buildExpense('2026-03-12', 100_00, {isForeignService: true, category: 'phone'}),
    buildExpense('2026-03-13', 2_440_00, {vatCents: 440_00, category: 'equipment'}),
  ],
});
const {context, currentYear, setAside} = computeTaxPosition(input);
const yearSteps = [currentYear.netIncome, setAside.target].flatMap(listNestedSteps);

test.each([
  ['recordedRevenue', [20_000_00, 10_000_00]],
  ['recordedWithholding', [2_000_00]],
  ['recordedExpenses', [2_440_00, 122_00, 122_00]],
  ['recoverableVat', [440_00, 11_00, 11_00]],
  ['categoryCost', [111_00, 111_00]],
  ['categoryDepreciation', [200_00]],
  ['incomeVat', [4_400_00]],
  ['inputVat', [440_00, 11_00, 11_00]],
  ['reverseChargeVat', [22_00]],
  ['invoiceVat', [2_200_00]],
  ['bolloInvoices', [2_00]],
])('lists what each record contributes to %s, newest first', (label, expectedCents) => {
  const step = yearSteps.find(candidate => candidate.label === label);
  const records = step && listStepRecords(input, context, step);

  expect(records?.map(record => record.amountCents)).toEqual(expectedCents);
});

test('limits the records of a month to that month', () => {
  const steps = currentYear.months.flatMap(month => explainMonth(month).revenue.steps);

  expect(steps.map(step => sumStepRecords(listStepRecords(input, context, step)))).toEqual([
    10_000_00, 20_000_00,
  ]);
});
