import {getCallerAddress} from './getCallerAddress';

function buildRequest(forwardedFor?: string) {
  return {headers: {'x-forwarded-for': forwardedFor}, socket: {remoteAddress: '127.0.0.1'}};
}

test('uses the socket address when there is no proxy', () => {
  expect(getCallerAddress(buildRequest())).toBe('127.0.0.1');
});

test('ignores the X-Forwarded-For entries that the client sent', () => {
  expect(getCallerAddress(buildRequest('192.0.2.1, 203.0.113.7'))).toBe('203.0.113.7');
});

test.each([
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:db8::6', '2001:db8:0:0::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
])('reduces %s to its network', (address, expected) => {
  expect(getCallerAddress(buildRequest(address))).toBe(expected);
});

test('keeps an IPv4-mapped address whole', () => {
  expect(getCallerAddress(buildRequest('::ffff:203.0.113.7'))).toBe('::ffff:203.0.113.7');
});
