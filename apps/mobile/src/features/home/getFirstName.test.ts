import { expect, it } from 'vitest';
import { getFirstName } from './getFirstName';

it.each([
  ['Alex Sample', 'Alex'],
  ['Alex', 'Alex'],
  ['A. Sample', 'A. Sample'],
  ['Sample, Alex', 'Sample, Alex'],
])('for "%s" returns "%s"', (displayName, expectedName) => {
  expect(getFirstName(displayName)).toBe(expectedName);
});
