import { networkOf } from '../../../server/calls/network';

test.each([
  ['a forged first entry', '192.0.2.1, 203.0.113.7', '203.0.113.7'],
  ['IPv4 written as IPv6', '::ffff:203.0.113.7', '203.0.113.7'],
  ["a subscriber's other address", '2001:db8:0:1::1', '2001:DB8:0:1:ffff::2'],
  ['nonsense', 'not an address', ''],
])('%s makes no new caller', (_, one, other) => {
  expect(networkOf(one)).toBe(networkOf(other));
});

test.each([
  ['203.0.113.7', '203.0.113.8'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%s and %s are different callers', (one, other) => {
  expect(networkOf(one)).not.toBe(networkOf(other));
});
