import {buildSetAside} from '../../test/factories/tax';
import type {SetAside} from '../setAside/setAside';
import {groupTransfers} from './groupTransfers';

function buildTransfer(status: SetAside['status'], amountCents = 10_000) {
  return buildSetAside('2026-10-01', amountCents, {source: 'auto', status});
}

test('omits manual transfers', () => {
  expect(groupTransfers([buildSetAside('2026-10-01', 10_000)])).toEqual({open: [], recent: []});
});

test('lists pending and failed transfers as open', () => {
  const history = [buildTransfer('pending'), buildTransfer('done'), buildTransfer('failed')];

  expect(groupTransfers(history).open).toMatchObject([{status: 'pending'}, {status: 'failed'}]);
});

test('keeps the five latest transfers that are done', () => {
  const history = [6, 5, 4, 3, 2, 1].map(amountCents => buildTransfer('done', amountCents));

  expect(groupTransfers(history).recent.map(({amountCents}) => amountCents)).toEqual([
    6, 5, 4, 3, 2,
  ]);
});
