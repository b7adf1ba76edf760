import { expect, it } from 'vitest';
import {
  listOutcomes,
  listStatuses,
  ONE_REP,
  overrideLandmarks,
  recordFrames,
  removeBody,
  removeRepeats,
  scaleFrames,
} from '../../test/recordings';
import { getExercise } from '..';

const squat = getExercise('squat');

function recordPose(exerciseId, progress = 0) {
  return recordFrames(getExercise(exerciseId), [
    [progress, 0],
    [progress, 2000],
  ]);
}

function hideLeftSide(frames) {
  return overrideLandmarks(frames, (_, name) => /^left(Elbow|Knee|Ankle)/.test(name) && { visibility: 0.2 });
}

function cropAnkles(frames) {
  return overrideLandmarks(frames, (_, name) => name.endsWith('Ankle') && { y: 1.3, visibility: 0.9 });
}

it.each([
  ['nobody is in the frame', 'stepIntoView', 'squat', removeBody(recordPose('squat'))],
  ['the body fills over 90% of the frame', 'stepBack', 'squat', scaleFrames(recordPose('squat'), 1.15)],
  ['confident ankles are below the frame', 'stepBack', 'squat', cropAnkles(recordPose('squat'))],
  ['the body fills under 55% of the frame', 'stepCloser', 'squat', scaleFrames(recordPose('squat'), 0.6)],
  [
    'a lying body fills under 55% of the width',
    'stepCloser',
    'gluteBridge',
    scaleFrames(recordPose('gluteBridge'), 0.6),
  ],
  ['a bird dog would reach outside the frame', 'stepBack', 'birdDog', scaleFrames(recordPose('birdDog'), 1.3)],
  ['the member faces the camera for a squat', 'turnSideways', 'squat', recordPose('standingHipAbduction')],
  ['the member is side-on for a side leg lift', 'faceCamera', 'standingHipAbduction', recordPose('squat')],
  ['the prescribed side is hidden', 'turnAround', 'standingMarch', hideLeftSide(recordPose('standingMarch'))],
  ['the member is already squatting', 'getIntoPosition', 'squat', recordPose('squat', 1)],
  ['the other leg is in front', 'getIntoPosition', 'splitSquat', recordPose('splitSquat')],
  ['the other leg is in front for 90/90', 'getIntoPosition', 'ninety90', recordPose('ninety90')],
  ['the member stands in position', null, 'squat', recordPose('squat')],
  ['the member already holds a wall sit', null, 'wallSit', scaleFrames(recordPose('wallSit', 1), 0.8)],
])('when %s, the hint is %s', (_, expectedHint, exerciseId, frames) => {
  expect(listStatuses(getExercise(exerciseId), frames, { side: 'left' }).at(-1).hint).toBe(expectedHint);
});

it.each([
  ['too close', (frames) => scaleFrames(frames, 1.15)],
  ['too far away', (frames) => scaleFrames(frames, 0.6)],
  ['cropped at the ankles', cropAnkles],
])('counts no rep of a member who is %s', (_, transformFrames) => {
  expect(listOutcomes(squat, transformFrames(recordFrames(squat, ONE_REP)))).toEqual([]);
});

it('shows no hint while a squat shrinks the body', () => {
  const statuses = listStatuses(squat, scaleFrames(recordFrames(squat, ONE_REP), 0.72));

  expect(removeRepeats(statuses.map(({ hint }) => hint))).toEqual(['stepIntoView', null]);
});

it('does not flicker when a joint is hidden on alternate frames', () => {
  const hideKnees = (_, name, { timestampMs }) =>
    name.endsWith('Knee') && timestampMs % 200 < 100 && { visibility: 0.5 };
  const statuses = listStatuses(squat, overrideLandmarks(recordPose('squat'), hideKnees, { startMs: 500 }));

  expect(removeRepeats(statuses.map(({ hint }) => hint))).toEqual(['stepIntoView', null]);
});

it('marks only the distance check as failed for a member who is side-on and too close', () => {
  const { checks } = listStatuses(squat, scaleFrames(recordPose('squat'), 1.15)).at(-1);

  expect(checks).toEqual({ view: 'passed', distance: 'failed', startPose: 'pending' });
});
