import {AppError} from '../../../../domain/errors/AppError';
import {setUpJsonServer} from '../../../../test/server/setUpJsonServer';
import {fetchPurchase} from './fetchPurchase';

const server = setUpJsonServer();

function fetchWithStatus(status: number, {purchaseId = 'purchase-1', body = {}} = {}) {
  server.setResponse(status, body);
  return fetchPurchase(`${server.getUrl()}/tokens`, purchaseId, 'access-token');
}

test('escapes the purchase id in the path', async () => {
  await fetchWithStatus(200, {purchaseId: 'a/b?c'});

  expect(server.requests).toMatchObject([{path: '/tokens/a%2Fb%3Fc'}]);
});

test.each([400, 404, 410])('treats HTTP %d as an invalid purchase', async status => {
  await expect(fetchWithStatus(status)).rejects.toMatchObject({code: 'purchaseInvalid'});
});

test.each([401, 403, 429, 500, 503])('treats HTTP %d as an outage', async status => {
  await expect(fetchWithStatus(status)).rejects.not.toBeInstanceOf(AppError);
});

test.each([
  {errorCode: 4040002},
  {errorCode: 4040004},
  {errorCode: 4040006},
  {error: {code: 404, errors: [{domain: 'global', reason: 'applicationNotFound'}]}},
])('treats HTTP 404 with %j as an outage', async body => {
  await expect(fetchWithStatus(404, {body})).rejects.not.toBeInstanceOf(AppError);
});
