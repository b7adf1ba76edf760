import { LANDMARK_NAMES } from '@fitness/pose-estimation';
import { describe, expect, it } from 'vitest';
import {
  concatenateFrames,
  createRepScript,
  listOutcomes,
  listStatuses,
  ONE_REP,
  overrideLandmarks,
  overridePeakPose,
  recordFrames,
  REST,
  scaleFrames,
  trackFrames,
} from '../../test/recordings';
import { createTracker, getExercise, getTrackerStatus, interruptTracker } from '..';
import { swapLegs } from './legSwap';

const squat = getExercise('squat');
const march = getExercise('standingMarch');

function repeatScript(script, count) {
  return Array.from({ length: count }, () => script).flat();
}

/** Two strides across the frame that end at `endOffset` from its center. */
function recordWalk(endOffset) {
  const stride = overridePeakPose(march, { rightLeg: [20, -40, 60] });
  const frames = recordFrames(
    stride,
    repeatScript(
      [
        [0, 300],
        [1, 250],
        [0, 250],
      ],
      2,
    ),
  );
  return overrideLandmarks(frames, ({ x }, _, { timestampMs }) => ({
    x: x + endOffset + (timestampMs / 1600 - 1) * 0.8,
  }));
}

it('counts nothing while the member walks in, crouches at the phone and stands in position', () => {
  const crouch = scaleFrames(recordFrames(squat, createRepScript()), 1.6);
  const frames = concatenateFrames(recordWalk(0), crouch, recordFrames(squat, REST));

  expect(listOutcomes(squat, frames)).toEqual([]);
});

it('does not begin counting while the member walks past', () => {
  const hints = listStatuses(squat, recordWalk(0.4)).map(({ hint }) => hint);

  expect(hints).not.toContain(null);
});

it('counts nothing for a step away after a set', () => {
  const step = overridePeakPose(march, { rightLeg: [20, -35, 60] });
  const frames = overrideLandmarks(
    recordFrames(step, [...REST, [1, 400], [0, 400], [0, 100]]),
    ({ x }, _, { timestampMs }) => ({ x: x + (timestampMs - 1000) / 2000 }),
    { startMs: 1000 },
  );

  expect(listOutcomes(squat, frames)).toEqual([]);
});

it('counts one rep when the angle jitters by 4° around the target threshold', () => {
  // The knee is at 114° at a depth of 0.6, and at 106° at 0.68. The target range begins at 110°.
  const jitter = repeatScript(
    [
      [0.68, 200],
      [0.6, 200],
    ],
    6,
  );
  const frames = recordFrames(squat, [...REST, [0.6, 800], ...jitter, [0, 800], ...REST]);

  expect(listOutcomes(squat, frames)).toEqual(['verified']);
});

it('starts a second exercise from zero after a first with 8 reps', () => {
  const hipHinge = getExercise('hipHinge');
  listOutcomes(squat, recordFrames(squat, [...REST, ...repeatScript(createRepScript(), 8), [1, 1000]]));

  expect(listOutcomes(hipHinge, recordFrames(hipHinge, ONE_REP))).toEqual(['verified']);
});

it('counts nothing when the skeleton jumps to someone else for 1 s', () => {
  const crouchingPerson = recordFrames(squat, [
    [1, 0],
    [1, 1000],
  ]);
  const passerby = overrideLandmarks(crouchingPerson, ({ x }) => ({ x: x + 0.3 }));
  const frames = concatenateFrames(recordFrames(squat, ONE_REP), passerby, recordFrames(squat, ONE_REP));

  expect(listOutcomes(squat, frames)).toEqual(['verified', 'verified']);
});

describe('swapped legs', () => {
  const recordSwap = (startMs, endMs) =>
    recordFrames(march, ONE_REP).map((frame) =>
      frame.timestampMs >= startMs && frame.timestampMs < endMs ? swapLegs(frame) : frame,
    );

  it.each([1200, 1400, 1800, 2200, 2600, 3000])('keep the count when they last 3 frames from %i ms', (startMs) => {
    expect(listOutcomes(march, recordSwap(startMs, startMs + 200))).toEqual(['verified']);
  });

  it('keep the count when they last through the peak', () => {
    expect(listOutcomes(march, recordSwap(1600, 2800))).toEqual(['verified']);
  });
});

describe('malformed frames', () => {
  const interval = { startMs: 500, endMs: 600 };
  const corruptions = {
    'NaN coordinates': (frames) => overrideLandmarks(frames, () => ({ x: NaN, y: NaN }), interval),
    'coincident joints': (frames) =>
      overrideLandmarks(
        frames,
        (_, name, { landmarks }) => name === 'rightKnee' && landmarks[LANDMARK_NAMES.indexOf('rightHip')],
        interval,
      ),
    'repeated timestamps': (frames) => frames.flatMap((frame) => [frame, frame]),
  };

  it.each(Object.entries(corruptions))('neither add nor lose a rep with %s', (_, corruptFrames) => {
    expect(listOutcomes(squat, corruptFrames(recordFrames(squat, ONE_REP)))).toEqual(['verified']);
  });

  it('count nothing when two joints coincide for 1 s', () => {
    const frames = overrideLandmarks(
      recordFrames(squat, [[0, 4000]]),
      (_, name, { landmarks }) =>
        name.endsWith('Knee') && landmarks[LANDMARK_NAMES.indexOf(name.replace('Knee', 'Hip'))],
      { startMs: 1000, endMs: 2000 },
    );

    expect(listOutcomes(squat, frames)).toEqual([]);
  });
});

describe('frame rate', () => {
  const script = [...ONE_REP, ...createRepScript(0.5), ...createRepScript()];

  it.each([6, 10, 15, 30])('gives the same reps at %i frames a second', (frameRate) => {
    expect(listOutcomes(squat, recordFrames(squat, script, { frameRate }))).toEqual([
      'verified',
      'tooShallow',
      'verified',
    ]);
  });

  it('counts nothing at 5 frames a second', () => {
    expect(listOutcomes(squat, recordFrames(squat, script, { frameRate: 5 }))).toEqual([]);
  });

  it('says why counting is paused at 5 frames a second', () => {
    expect(listStatuses(squat, recordFrames(squat, script, { frameRate: 5 })).at(-1).hint).toBe('lowFrameRate');
  });

  it('does not reject a rep whose peak fell between two frames', () => {
    const frames = recordFrames(squat, ONE_REP).filter(({ timestampMs }) => timestampMs < 1550 || timestampMs > 2850);

    expect(listOutcomes(squat, frames)).toEqual([]);
  });
});

describe('interruption', () => {
  const frames = recordFrames(squat, REST);
  const tracker = trackFrames(createTracker(squat), frames);

  it('repeats the position check after interruptTracker', () => {
    expect(getTrackerStatus(interruptTracker(tracker)).hint).toBe('stepIntoView');
  });

  it.each([0, 60_000])('repeats the position check when the camera restarts at %i ms', (timestampMs) => {
    expect(getTrackerStatus(trackFrames(tracker, [{ ...frames[0], timestampMs }])).hint).toBe('stepIntoView');
  });
});
