import {buildPosition} from '../../test/factories/tax';
import type {SetAsidePlan} from '../setAside/setAsidePlan';
import {getMonthlyTransferCents} from './transferLimit';

function buildPlan(targetCents: number, pendingCents: number): SetAsidePlan {
  const plan = buildPosition().setAside;
  const target = {...plan.target, amountCents: targetCents};
  return {...plan, target, pendingCents, remainingThisMonthCents: 60_000};
}

test('subtracts pending transfers from the monthly amount', () => {
  expect(getMonthlyTransferCents(buildPlan(500_000, 20_000))).toBe(40_000);
});

test('suggests nothing when pending transfers exceed the monthly amount', () => {
  expect(getMonthlyTransferCents(buildPlan(500_000, 70_000))).toBe(0);
});

test('caps the monthly amount at the transfer limit', () => {
  expect(getMonthlyTransferCents(buildPlan(30_000, 20_000))).toBe(10_000);
});
