import {buildExpense} from '../../test/factories/tax';
import type {Transaction} from '../transactions/transaction';
import {findLikelyDuplicate} from './findLikelyDuplicate';

const NEW_EXPENSE = {date: '2026-03-10', amountCents: 2850, counterparty: 'Trattoria del Ponte'};

type Case = [description: string, differences: Partial<Transaction>];

function isReportedAsDuplicate(differences: Partial<Transaction>): boolean {
  const {date, amountCents, counterparty} = NEW_EXPENSE;
  const existing = buildExpense(date, amountCents, {counterparty, ...differences});
  return findLikelyDuplicate(NEW_EXPENSE, [existing]) === existing;
}

test.each<Case>([
  ['an identical expense', {}],
  ['another spelling of the supplier', {counterparty: 'TRATTORIA PONTE SRL'}],
  ['an expense without a supplier', {counterparty: ''}],
  ['a bank row of the same day under another name', {importId: 'i1', counterparty: 'ROSSI SNC'}],
  ['a bank row booked four days later', {importId: 'i1', date: '2026-03-14'}],
])('reports %s', (_description, differences) => {
  expect(isReportedAsDuplicate(differences)).toBe(true);
});

test.each<Case>([
  ['another amount', {amountCents: 2851}],
  ['another supplier', {counterparty: 'Ottica Neri'}],
  ['the same purchase on the next day', {date: '2026-03-11'}],
  ['a bank row booked five days later', {importId: 'i1', date: '2026-03-15'}],
  ['a bank row booked before the purchase', {importId: 'i1', date: '2026-03-09'}],
  ['an income', {type: 'income'}],
])('does not report %s', (_description, differences) => {
  expect(isReportedAsDuplicate(differences)).toBe(false);
});
