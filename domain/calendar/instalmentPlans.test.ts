import {buildPosition, buildSecondYearInput, getEntry, payEntry} from '../../test/factories/tax';
import {sumCents} from '../money/cents';
import {listInstalmentTerms} from '../tax/schedule/instalments';
import {buildInstalmentPlan, listInstalmentCounts} from './instalmentPlans';

const JUNE = '2027-06-30';

const input = buildSecondYearInput();
const position = buildPosition(input);
const plan = buildInstalmentPlan(position, getEntry(position, JUNE), 3);
const splitInput = {...input, deadlines: [plan.record]};

test('matches the dates and rates of the return’s instructions', () => {
  expect(listInstalmentTerms('2026-06-30')).toEqual([
    {dueDate: '2026-06-30', interestRate: 0},
    {dueDate: '2026-07-16', interestRate: 0.0018},
    {dueDate: '2026-08-20', interestRate: 0.0051},
    {dueDate: '2026-09-16', interestRate: 0.0084},
    {dueDate: '2026-10-16', interestRate: 0.0117},
    {dueDate: '2026-11-16', interestRate: 0.015},
    {dueDate: '2026-12-16', interestRate: 0.0183},
  ]);
});

test('continues in August after an extension to 20 July', () => {
  expect(listInstalmentTerms('2026-07-20')[1]).toEqual({
    dueDate: '2026-08-20',
    interestRate: 0.0029,
  });
});

test('loses no cent of the principal', () => {
  expect(sumCents(plan.instalments, item => item.total.amountCents - item.interestCents)).toBe(
    13_727_54,
  );
});

test('gives an instalment its codes, and its interest rows of at least €1.03', () => {
  const {rows} = getEntry(buildPosition(splitInput), '2027-07-16');

  expect(
    rows.map(({fields, amount}) => [fields?.code, fields?.instalmentCode, amount.amountCents]),
  ).toEqual([
    ['1792', '0203', 520_00],
    ['PXXR', null, 2_711_33],
    ['DPPI', null, 4_88],
    ['1790', '0203', 260_00],
    ['PXXR', null, 1_084_51],
    ['DPPI', null, 1_95],
  ]);
});

test('refuses to split the November acconto', () => {
  expect(() => buildInstalmentPlan(position, getEntry(position, '2027-11-30'), 2)).toThrow(
    expect.objectContaining({code: 'instalmentsUnavailable'}),
  );
});

test('allows no change after an instalment was paid', () => {
  const paidPosition = buildPosition(payEntry(splitInput, JUNE));

  expect(listInstalmentCounts(paidPosition, getEntry(paidPosition, JUNE))).toEqual([]);
});

test('still counts a paid instalment after the plan is removed', () => {
  const deadlines = payEntry(splitInput, JUNE).deadlines.filter(({kind}) => kind === 'payment');

  expect(getEntry(buildPosition({...input, deadlines}), JUNE).total.amountCents).toBe(9_151_70);
});
