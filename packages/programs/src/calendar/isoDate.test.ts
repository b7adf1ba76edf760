import { expect, it } from 'vitest';
import { addDays, getWeekRange, listDates } from './isoDate';

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('adds to %s %i days to get %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it.each(['2027-01-11', '2027-01-14', '2027-01-17'])('puts %s in the week from Monday to Sunday', (date) => {
  expect(getWeekRange(date)).toEqual({ startDate: '2027-01-11', endDate: '2027-01-17' });
});

it('lists each date once across a daylight-saving change', () => {
  expect(listDates({ startDate: '2027-03-13', endDate: '2027-03-15' })).toEqual([
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
  ]);
});

it('lists no date for a range that ends before it starts', () => {
  expect(listDates({ startDate: '2027-03-13', endDate: '2027-03-01' })).toEqual([]);
});
