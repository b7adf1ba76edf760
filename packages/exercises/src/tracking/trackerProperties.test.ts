import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listOutcomes, listStatuses, ONE_REP, overrideLandmarks, recordFrames } from '../../test/recordings';
import { ASSESSMENT_TYPES, countReps, EXERCISES } from '..';

const MOVEMENTS = [...EXERCISES, ...ASSESSMENT_TYPES];
const SEED = 20_270_108;

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

it.each(MOVEMENTS)('counts nothing for a member who keeps still in the start pose of $id', (movement) => {
  const stillFrames = recordFrames(movement, [[0, 6000]]);
  const pixelOffsets = fc.infiniteStream(fc.noBias(fc.integer({ min: -4, max: 4 })));

  fc.assert(
    fc.property(pixelOffsets, (offsets) => {
      const frames = overrideLandmarks(stillFrames, ({ x, y }, _, { frameWidth, frameHeight }) => ({
        x: x + offsets.next().value / frameWidth,
        y: y + offsets.next().value / frameHeight,
      }));

      expect(listOutcomes(movement, frames)).toEqual([]);
    }),
    { seed: SEED, numRuns: 3 },
  );
});

const anyNumber = fc.oneof(fc.double(), fc.double({ min: -1, max: 2 }), fc.constantFrom(0, NaN, Infinity));
const anyLandmark = fc.record(
  { x: anyNumber, y: anyNumber, z: anyNumber, visibility: anyNumber },
  { requiredKeys: [] },
);
const anyDegrees = fc.option(fc.constantFrom(0, 90, 100, 165, 360));
const anyOptions = fc.record({
  side: fc.constantFrom('left', 'right', null),
  holdSeconds: fc.constantFrom(null, 0, 1),
  range: fc.option(fc.record({ startDegrees: anyDegrees, targetDegrees: anyDegrees, limitDegrees: anyDegrees })),
});

function createCorruptFrameArbitrary(frame) {
  const landmarks = fc
    .tuple(fc.subarray([...frame.landmarks.keys()]), anyLandmark)
    .map(([indices, overrides]) =>
      frame.landmarks.map((landmark, index) => (indices.includes(index) ? { ...landmark, ...overrides } : landmark)),
    );
  const overrides = fc.oneof(
    fc.record({ landmarks: fc.oneof(landmarks, fc.constantFrom(null, [])) }),
    fc.record({ timestampMs: anyNumber, frameWidth: anyNumber, frameHeight: anyNumber }, { requiredKeys: [] }),
  );
  return overrides.map((fields) => ({ ...frame, ...fields }));
}

it.each(MOVEMENTS)('reports only finite numbers for corrupt frames of $id', (movement) => {
  const frameArbitraries = recordFrames(movement, ONE_REP, { frameRate: 10 }).map((frame) =>
    fc.oneof(
      { arbitrary: fc.constant(frame), weight: 6 },
      { arbitrary: createCorruptFrameArbitrary(frame), weight: 1 },
    ),
  );

  fc.assert(
    fc.property(fc.tuple(...frameArbitraries), anyOptions, (frames, options) => {
      const outputs = [countReps(movement, frames, options), listStatuses(movement, frames, options)];

      expect(listNumbers(outputs).filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
    { seed: SEED, numRuns: 10 },
  );
});
