import {buildRequest, buildSentRequest, buildTaxPractice} from '../../test/factories/accountant';
import {listRequestsByStatus, suggestRecipient} from './requestList';

test('lists open, then sent, then closed requests', () => {
  const closed = buildSentRequest({closedAt: '2026-10-20T10:00:00.000Z'});
  const sent = buildSentRequest();
  const open = buildRequest();

  expect(listRequestsByStatus([closed, sent, open])).toEqual([
    'open',
    open,
    'sent',
    sent,
    'closed',
    closed,
  ]);
});

test('suggests the address of the tax practice', () => {
  expect(suggestRecipient([buildRequest()], buildTaxPractice())).toBe('practice@example.com');
});

test('suggests the latest recipient when there is no tax practice', () => {
  const latest = buildRequest({
    recipientEmail: 'new@example.com',
    createdAt: '2026-11-01T10:00:00.000Z',
  });

  expect(suggestRecipient([buildRequest(), latest], null)).toBe('new@example.com');
});
