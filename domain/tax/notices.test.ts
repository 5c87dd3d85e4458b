import {buildPosition, buildTaxProfile} from '../../test/factories/tax';
import type {OpeningFigures} from '../taxProfile/taxProfile';
import {confirmAssumptions} from './notices';

function getNotices(
  startDate: string,
  priorYear: Partial<OpeningFigures['priorYear']>,
  today = '2027-01-08',
) {
  const profile = buildTaxProfile({startDate, openingFigures: {cutoffDate: today, priorYear}});
  return buildPosition({profile, today}).notices;
}

test('lists the blank payments of the prior year as assumptions', () => {
  expect(getNotices('2019-01-01', {revenueCents: 40_000_00}).assumptions).toEqual([
    {field: 'inpsPaidCents', taxYear: 2026, amountCents: 8_134_00},
    {field: 'taxAccontiPaidCents', taxYear: 2026, amountCents: 3_460_00},
    {field: 'inpsAccontiPaidCents', taxYear: 2026, amountCents: 6_507_00},
  ]);
});

test('takes an entered zero as a figure, not as a blank', () => {
  const payments = {inpsPaidCents: 0, taxAccontiPaidCents: 0, inpsAccontiPaidCents: 0};

  expect(getNotices('2019-01-01', {revenueCents: 40_000_00, ...payments}).assumptions).toEqual([]);
});

test('assumes no payments in the start year', () => {
  expect(getNotices('2026-01-01', {revenueCents: 40_000_00}).assumptions).toEqual([]);
});

test('asks for the prior year’s revenue when only its tax is known', () => {
  expect(getNotices('2019-01-01', {taxCents: 1_000_00}).missingRevenueYears).toEqual([2026]);
});

test('asks for this year’s revenue after a setup in October without it', () => {
  expect(getNotices('2027-01-01', {}, '2027-10-15').missingRevenueYears).toEqual([2027]);
});

test('asks a business that started in the month of setup for nothing', () => {
  expect(getNotices('2027-10-01', {}, '2027-10-15').missingRevenueYears).toEqual([]);
});

test('reports an unpaid deadline from before setup', () => {
  const notices = getNotices('2026-01-01', {revenueCents: 40_000_00}, '2027-10-15');

  expect(notices.hasUnpaidDeadlinesBeforeSetup).toBe(true);
});

describe('confirming the assumptions', () => {
  const today = '2027-01-08';
  const profile = buildTaxProfile({
    startDate: '2019-01-01',
    openingFigures: {cutoffDate: today, priorYear: {revenueCents: 40_000_00}},
  });
  const assumed = buildPosition({profile, today});
  const confirmed = buildPosition({
    profile: confirmAssumptions(profile, assumed.notices.assumptions),
    today,
  });

  test('leaves none to confirm', () => {
    expect(confirmed.notices.assumptions).toEqual([]);
  });

  test('does not change the target', () => {
    expect(confirmed.setAside.target.amountCents).toBe(assumed.setAside.target.amountCents);
  });
});
