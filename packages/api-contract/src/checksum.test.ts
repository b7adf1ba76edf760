import { expect, it } from 'vitest';
import { calculateAssessmentChecksum, hasValidChecksum } from './checksum';

const ASSESSMENT = {
  id: 'a1',
  taskId: 't1',
  typeId: 'forwardBendRange',
  createdAt: '2027-01-14T18:00:00.000Z',
  metrics: [{ rangeId: 'hipFlexion', side: null, degrees: 82.5 }],
  // From sha256sum. Installed phones calculate this value, so it must never change.
  checksum: '86cb1d167486ea90e32d70b26840ed4a4c6d231a46efd1eb7df333c4371e9b2b',
};

it('is the SHA-256 of the JSON with sorted keys', () => {
  expect(calculateAssessmentChecksum(ASSESSMENT)).toBe(ASSESSMENT.checksum);
});

it('ignores the fields that only the phone stores', () => {
  expect(hasValidChecksum({ ...ASSESSMENT, syncState: 'pending' })).toBe(true);
});

it('detects a changed measurement', () => {
  expect(hasValidChecksum({ ...ASSESSMENT, metrics: [{ ...ASSESSMENT.metrics[0], degrees: 83 }] })).toBe(false);
});
