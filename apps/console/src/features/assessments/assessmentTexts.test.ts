import { expect, it } from 'vitest';
import { formatAssessmentMetrics, formatDegreesChange } from './assessmentTexts';

it('writes one line per range, with the change of each side', () => {
  const lines = formatAssessmentMetrics([
    { rangeId: 'hipFlexion', side: 'left', degrees: 74, baselineDegrees: 66 },
    { rangeId: 'kneeFlexion', side: null, degrees: 110, baselineDegrees: null },
    { rangeId: 'hipFlexion', side: 'right', degrees: 70, baselineDegrees: 73 },
  ]);

  expect(lines).toEqual(['Hip flexion: left 74° (+8°), right 70° (−3°)', 'Knee flexion: 110°']);
});

it('calculates the change from the rounded values', () => {
  expect(formatDegreesChange(34.6, 34.4)).toBe('+1°');
});
