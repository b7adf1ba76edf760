import { expect, it } from 'vitest';
import {
  createRepScript,
  listStatuses,
  ONE_REP,
  recordFrames,
  removeBody,
  removeRepeats,
  REST,
  trackFrames,
} from '../../test/recordings';
import { countReps, createTracker, getExercise, getTrackerStatus } from '..';

const squat = getExercise('squat');
const ninety90 = getExercise('ninety90');
const squatStatuses = listStatuses(squat, recordFrames(squat, ONE_REP));

it('passes through each phase once in a rep', () => {
  expect(removeRepeats(squatStatuses.map(({ phase }) => phase))).toEqual([
    'start',
    'moving',
    'target',
    'returning',
    'start',
  ]);
});

it('cues the return once the target has been held', () => {
  expect(removeRepeats(squatStatuses.map(({ cue }) => cue.text))).toEqual([
    'Sit back and down',
    'Good. Stand tall',
    'Sit back and down',
  ]);
});

it('keeps the gauge inside its target zone past the target', () => {
  expect(Math.max(...squatStatuses.map(({ gaugeFraction }) => gaugeFraction))).toBe(0.94);
});

it('leaves the gauge below its target zone in a shallow rep', () => {
  const { reps } = countReps(squat, recordFrames(squat, [...REST, ...createRepScript(0.5)]));

  expect(reps[0].peakGaugeFraction).toBeCloseTo(0.5, 1);
});

it('tracks the side nearest the camera', () => {
  const frames = recordFrames({ ...squat, isPerSide: true }, REST, { side: 'left' });

  expect(listStatuses(squat, frames).at(-1)).toMatchObject({
    nearSide: 'left',
    trackedLandmarks: ['leftHip', 'leftKnee', 'leftAnkle'],
  });
});

it('reports a member who has left the frame', () => {
  const frames = removeBody(recordFrames(squat, ONE_REP), { startMs: 1000 });

  expect(listStatuses(squat, frames).at(-1).isInFrame).toBe(false);
});

it('describes the prompted stage while the member rests', () => {
  const tracker = trackFrames(createTracker(ninety90, { side: 'right' }), recordFrames(ninety90, REST));

  expect(getTrackerStatus(tracker, 2)).toMatchObject({
    cue: { text: 'Lift your rear knee' },
    trackedLandmarks: ['leftHip', 'leftKnee', 'leftAnkle'],
  });
});

it('follows the stage that is lifted, whichever is prompted', () => {
  const frames = recordFrames(ninety90, [...REST, [1, 1000]], { stageIndex: 1 });
  const tracker = trackFrames(createTracker(ninety90, { side: 'right' }), frames);

  expect(getTrackerStatus(tracker, 2).stageIndex).toBe(1);
});
