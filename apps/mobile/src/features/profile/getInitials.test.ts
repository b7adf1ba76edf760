import { expect, it } from 'vitest';
import { getInitials } from './getInitials';

it.each([
  ['Alex Sample', 'AS'],
  ['Alex', 'A'],
  [' Álex de la  Muestra ', 'ÁM'],
  ['𠮷田 Sample', '𠮷S'],
])('abbreviates "%s" as "%s"', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
