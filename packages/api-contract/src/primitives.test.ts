import { expect, it } from 'vitest';
import { isoDateSchema, isoDateTimeSchema, isStorableText } from './primitives';

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-1-4', false],
  ['2027', false],
])('isoDateSchema allows %s: %s', (text, expected) => {
  expect(isoDateSchema.allows(text)).toBe(expected);
});

it.each([
  ['2027-01-14T22:20:00.000Z', true],
  ['2027-01-14T14:20:00-08:00', true],
  ['2027-01-14T14:20:00', false],
  ['2027-01-14T24:00:00Z', false],
  ['2027-02-31T14:20:00Z', false],
])('isoDateTimeSchema allows %s: %s', (text, expected) => {
  expect(isoDateTimeSchema.allows(text)).toBe(expected);
});

it.each([
  ['José 🚒', true],
  ['a\0', false],
  ['a\ud83d', false],
])('isStorableText(%j) is %s', (text, expected) => {
  expect(isStorableText(text)).toBe(expected);
});
