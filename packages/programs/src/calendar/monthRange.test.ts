import { expect, it } from 'vitest';
import { getMonthRange } from './monthRange';

it.each([
  { date: '2026-12-31', startDate: '2026-12-01', endDate: '2026-12-31' },
  { date: '2027-02-01', startDate: '2027-02-01', endDate: '2027-02-28' },
  { date: '2028-02-14', startDate: '2028-02-01', endDate: '2028-02-29' },
])('the month of $date runs from $startDate to $endDate', ({ date, ...expectedRange }) => {
  expect(getMonthRange(date)).toEqual(expectedRange);
});
