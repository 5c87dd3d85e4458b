import {createSetAside} from '../../test/factories/tax';
import type {SetAside} from '../setAside/setAside';
import {groupTransfers} from './groupTransfers';

function createTransfer(status: SetAside['status'], amountCents = 10_000) {
  return createSetAside('2026-10-01', amountCents, {source: 'auto', status});
}

test('omits manual transfers', () => {
  expect(groupTransfers([createSetAside('2026-10-01', 10_000)])).toEqual({open: [], recent: []});
});

test('lists pending and failed transfers as open', () => {
  const history = [createTransfer('pending'), createTransfer('done'), createTransfer('failed')];

  expect(groupTransfers(history).open).toMatchObject([{status: 'pending'}, {status: 'failed'}]);
});

test('keeps the five latest transfers that are done', () => {
  const history = [6, 5, 4, 3, 2, 1].map(amountCents => createTransfer('done', amountCents));

  expect(groupTransfers(history).recent.map(({amountCents}) => amountCents)).toEqual([
    6, 5, 4, 3, 2,
  ]);
});
