import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { SAMPLE_PROFILE } from '../../../test/data/sampleRecords';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { pressButton, pressControl } from '../../../test/userActions';
import { getUser } from '../../database/repositories/users';

const SAVED_SCHEDULE = { pattern: [1, 0, 0], anchorDate: '2027-01-14', dayStartHour: 7, flippedDates: [] };

function renderSchedule(shiftSchedule) {
  return renderSignedInApp('/shift-schedule', { profile: { shiftSchedule } });
}

function readSchedule(services) {
  return getUser(services.databaseFile.openDatabase(), SAMPLE_PROFILE.authUid).profile.shiftSchedule;
}

it('saves a custom pattern', async () => {
  const services = await renderSchedule(null);

  await pressControl('radio', 'Custom');
  await pressButton('Add a day');
  await pressButton('Day 3, off shift');
  await pressButton('Save schedule');

  expect(readSchedule(services).pattern).toEqual([1, 0, 1, 0]);
});

it('saves overtime on a future day', async () => {
  const services = await renderSchedule(SAVED_SCHEDULE);

  await pressButton('Friday, January 15, off shift');
  await pressButton('Save schedule');

  expect(readSchedule(services).flippedDates).toEqual(['2027-01-15']);
});

it('keeps an overtime day on shift when the new pattern includes it', async () => {
  await renderSchedule({ ...SAVED_SCHEDULE, flippedDates: ['2027-01-15'] });

  await pressControl('radio', '48/96');

  expect(screen.getByLabelText('Friday, January 15, on shift')).toBeOnTheScreen();
});

it('stays open and says so when the disk is full', async () => {
  const services = await renderSchedule(null);
  services.journalFiles.writeFile = () => {
    throw new Error('No space left on device');
  };

  await pressButton('Save schedule');

  expect(screen.getByRole('alert')).toHaveTextContent(/That wasn’t saved/);
});

it('allows no trade on a past day', async () => {
  await renderSchedule(SAVED_SCHEDULE);

  expect(screen.getByLabelText('Wednesday, January 13, off shift')).toBeDisabled();
});

it('asks before leaving with unsaved changes', async () => {
  await renderSchedule(SAVED_SCHEDULE);

  await pressControl('radio', '48/96');
  await pressButton('Back');

  expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
});

it('removes the schedule after confirmation', async () => {
  const services = await renderSchedule(SAVED_SCHEDULE);

  await pressButton('I no longer work shifts');
  await pressButton('Remove schedule');

  expect(readSchedule(services)).toBeNull();
});
