import { expect, it } from 'vitest';
import { createRepScript, listOutcomes, ONE_REP, overridePeakPose, recordFrames, REST } from '../../test/recordings';
import { calculateMedianRanges, countReps, getAssessmentType } from '..';

function measureRanges(typeId, script, options = {}) {
  const type = getAssessmentType(typeId);
  const { reps } = countReps(type, recordFrames(type, script, options), { side: options.side ?? 'right' });
  const ranges = calculateMedianRanges(reps.flatMap((rep) => rep.ranges));
  return Object.fromEntries(ranges.map(({ rangeId, degrees }) => [rangeId, degrees]));
}

const DEMONSTRATED_RANGES = [
  ['overheadSquatRange', 0, { kneeFlexion: 114, hipFlexion: 111 }],
  ['forwardBendRange', 0, { hipFlexion: 116 }],
  ['straightLegRaiseRange', 0, { hipFlexion: 61 }],
  ['shoulderFlexionRange', 0, { shoulderFlexion: 171 }],
  ['ankleLungeRange', 0, { shinTilt: 30 }],
  ['seatedHipRotationRange', 0, { internalRotation: 35 }],
  ['seatedHipRotationRange', 1, { externalRotation: 40 }],
];

it.each(['left', 'right'].flatMap((side) => DEMONSTRATED_RANGES.map((row) => [side, ...row])))(
  'measures the %s side in the demonstration of %s, stage %i',
  (side, typeId, stageIndex, expectedRanges) => {
    expect(measureRanges(typeId, ONE_REP, { side, stageIndex })).toEqual(expectedRanges);
  },
);

it('measures a limited range instead of rejecting it', () => {
  expect(measureRanges('forwardBendRange', [...REST, ...createRepScript(0.4)])).toEqual({ hipFlexion: 43 });
});

it('takes the median of three attempts', () => {
  const script = [...REST, ...[0.5, 1, 0.8].flatMap((depth) => createRepScript(depth))];

  expect(measureRanges('seatedHipRotationRange', script)).toEqual({ internalRotation: 28 });
});

it('ignores an overshoot of one frame', () => {
  const script = [...REST, [0.8, 1000], [0.8, 310], [1, 0], [1, 50], [0.8, 0], [0.8, 330], [0, 1000], ...REST];

  expect(measureRanges('seatedHipRotationRange', script)).toEqual({ internalRotation: 28 });
});

it('rejects an ankle lunge in which the heel lifts', () => {
  const type = getAssessmentType('ankleLungeRange');
  const frames = recordFrames(overridePeakPose(type, { rightLeg: [92, -55, 60] }), ONE_REP);

  expect(listOutcomes(type, frames)).toEqual(['heelLift']);
});
