import { expect, it } from 'vitest';
import { formatFocusAreas } from '.';

it.each([
  [[], 'Movement routine'],
  [['shoulders'], 'Shoulders'],
  [['lowBack', 'hips'], 'Hips and low back'],
  [['hips', 'knees', 'ankles'], 'Hips, knees and ankles'],
  [['hips', 'lowBack', 'knees', 'ankles', 'shoulders'], 'Full body'],
])('formats the focus areas %j as "%s"', (focusAreas, expectedTitle) => {
  expect(formatFocusAreas(focusAreas)).toBe(expectedTitle);
});
