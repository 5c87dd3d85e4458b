import {createPosition} from '../../test/factories/tax';
import type {SetAsidePlan} from '../setAside/setAsidePlan';
import {getMonthlyTransferCents} from './transferLimit';

function createPlan(targetCents: number, pendingCents: number): SetAsidePlan {
  const plan = createPosition().setAside;
  const target = {...plan.target, amountCents: targetCents};
  return {...plan, target, pendingCents, remainingThisMonthCents: 60_000};
}

test('subtracts pending transfers from the monthly amount', () => {
  expect(getMonthlyTransferCents(createPlan(500_000, 20_000))).toBe(40_000);
});

test('suggests nothing when pending transfers exceed the monthly amount', () => {
  expect(getMonthlyTransferCents(createPlan(500_000, 70_000))).toBe(0);
});

test('caps the monthly amount at the transfer limit', () => {
  expect(getMonthlyTransferCents(createPlan(30_000, 20_000))).toBe(10_000);
});
