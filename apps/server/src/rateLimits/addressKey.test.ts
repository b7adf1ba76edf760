import { expect, it } from 'vitest';
import { getAddressKey } from './addressKey';

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:198.51.100.1', '::ffff:198.51.100.2'],
])('gives %s and %s different keys', (firstAddress, secondAddress) => {
  expect(getAddressKey(firstAddress)).not.toBe(getAddressKey(secondAddress));
});
