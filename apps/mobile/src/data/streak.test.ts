import { listDates } from '@fitness/programs';
import { expect, it } from 'vitest';
import { launchSeededApp } from '../../test/data/launchSeededApp';
import { createSamplePainReport, createSampleProgram, createSampleSession } from '../../test/data/sampleRecords';

/** Every day from 4 to 13 January is adherent, except the 8th. Today is the 14th. */
function launchWithOneMissedDay() {
  const sessions = listDates({ startDate: '2027-01-04', endDate: '2027-01-13' })
    .filter((date) => date !== '2027-01-08')
    .map((programDate) => createSampleSession({ programDate }));
  return launchSeededApp({ programs: [createSampleProgram()], sessions });
}

it('counts the adherent days since the last missed day', async () => {
  const { member } = await launchWithOneMissedDay();

  expect(member.getStreak()).toBe(5);
});

it('adds today once it is adherent', async () => {
  const { member } = await launchWithOneMissedDay();

  member.saveSession(createSampleSession());

  expect(member.getStreak()).toBe(6);
});

it('continues across day boundaries', async () => {
  const { member, services } = await launchWithOneMissedDay();

  for (let dayIndex = 0; dayIndex < 5; dayIndex += 1) {
    member.saveSession(createSampleSession({ programDate: member.getToday() }));
    services.clock.advanceBy(86_400_000);
  }

  expect(member.getStreak()).toBe(10);
});

it.each([
  ["another phone's session", { sessions: [createSampleSession({ programDate: '2027-01-08' })] }, 10],
  ['an excused range', { excusedRanges: [{ startDate: '2027-01-08', endDate: '2027-01-08' }] }, 9],
  ['a pain report', { painReports: [createSamplePainReport({ programDate: '2027-01-07' })] }, 9],
])('is recalculated when %s arrives for a day that the snapshot covers', async (_, changes, expectedStreak) => {
  const { member, api } = await launchWithOneMissedDay();
  Object.assign(api.syncPage, changes);

  await member.syncNow();

  expect(member.getStreak()).toBe(expectedStreak);
});

it('ignores a snapshot that was taken while the clock was set ahead', async () => {
  const { member, services } = await launchWithOneMissedDay();
  const epochMs = services.clock.getEpochMs();
  services.clock.setEpochMs(Date.parse('2027-06-01'));
  services.appLifecycle.setValue(true);

  services.clock.setEpochMs(epochMs);

  expect(member.getStreak()).toBe(5);
});
