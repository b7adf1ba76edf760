import { expect, it } from 'vitest';
import { applyRotation, createDefaultSchedule } from './scheduleEditing';
import { SHIFT_PRESETS } from './shiftPresets';
import { flipShiftDate, isOnShift } from './shiftStatus';

it.each(SHIFT_PRESETS)('keeps an overtime day on shift when the rotation becomes $name', ({ pattern }) => {
  const schedule = flipShiftDate(createDefaultSchedule('2027-01-14'), '2027-01-15');

  expect(isOnShift(applyRotation(schedule, { pattern }), '2027-01-15')).toBe(true);
});
