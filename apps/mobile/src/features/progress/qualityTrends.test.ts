import { expect, it } from 'vitest';
import { createTestDaySession } from '../../../../../packages/programs/test/historyFactories';
import { listQualityTrends } from './qualityTrends';

it('weights the sessions of one day by their verified reps', () => {
  const sessions = [
    createTestDaySession('2027-01-14', { repsVerified: 6, meanQuality: 1 }),
    createTestDaySession('2027-01-14', { repsVerified: 4, meanQuality: 0.5 }),
  ];

  expect(listQualityTrends(sessions)).toMatchObject([{ points: [{ date: '2027-01-14', percent: 80 }] }]);
});

it('leaves out a day without a verified rep', () => {
  const sessions = [
    createTestDaySession('2027-01-13'),
    createTestDaySession('2027-01-14', { repsVerified: 0, meanQuality: 0 }),
  ];

  expect(listQualityTrends(sessions)).toMatchObject([{ points: [{ date: '2027-01-13' }] }]);
});

it('measures the change from the first day to the last', () => {
  const sessions = [
    createTestDaySession('2027-01-01', { meanQuality: 0.64 }),
    createTestDaySession('2027-01-14', { meanQuality: 0.86 }),
  ];

  expect(listQualityTrends(sessions)).toMatchObject([{ latestPercent: 86, change: 22 }]);
});
