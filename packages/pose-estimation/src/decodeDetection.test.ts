import { expect, it } from 'vitest';
import { decodeDetection } from './decodeDetection';

const SQUARE_FRAME = { width: 224, height: 224 };

/** Offsets are in pixels of the detector's input, from the anchor's centre. */
function createOutputs(detections) {
  const regressors = new Float32Array(2254 * 12);
  const scoreLogits = new Float32Array(2254).fill(-10);
  for (const { anchorIndex = 0, scoreLogit = 5, hipOffset = [0, 0], topOffset = [0, -40] } of detections) {
    regressors.set([0, 0, 20, 20, ...hipOffset, ...topOffset], anchorIndex * 12);
    scoreLogits[anchorIndex] = scoreLogit;
  }
  return [regressors, scoreLogits];
}

it('finds no body when every score is below 0.5', () => {
  expect(decodeDetection(createOutputs([{ scoreLogit: -0.1 }]), SQUARE_FRAME)).toBeNull();
});

it.each([
  { anchorIndex: 0, x: 4, y: 4 },
  { anchorIndex: 3, x: 12, y: 4 },
  { anchorIndex: 1567, x: 220, y: 220 },
  { anchorIndex: 1568, x: 8, y: 8 },
  { anchorIndex: 1960, x: 16, y: 16 },
  { anchorIndex: 2253, x: 208, y: 208 },
])('centres anchor $anchorIndex at ($x, $y)', ({ anchorIndex, x, y }) => {
  const region = decodeDetection(createOutputs([{ anchorIndex }]), SQUARE_FRAME);

  expect(region).toMatchObject({ centerX: expect.closeTo(x), centerY: expect.closeTo(y) });
});

it('removes the letterbox of a portrait frame', () => {
  const region = decodeDetection(createOutputs([{ hipOffset: [108, 52] }]), { width: 480, height: 640 });

  expect(region).toMatchObject({ centerX: expect.closeTo(240), centerY: expect.closeTo(160) });
});

it('rotates the region with a lying body', () => {
  const region = decodeDetection(createOutputs([{ topOffset: [40, 0] }]), SQUARE_FRAME);

  expect(region).toMatchObject({ size: expect.closeTo(100), rotationRadians: expect.closeTo(Math.PI / 2) });
});

it('weights overlapping detections by score', () => {
  const outputs = createOutputs([
    { anchorIndex: 0, scoreLogit: 20, hipOffset: [0, 0] },
    { anchorIndex: 1, scoreLogit: 0, hipOffset: [30, 0] },
  ]);

  expect(decodeDetection(outputs, SQUARE_FRAME).centerX).toBeCloseTo(14);
});

it('ignores a second person with a lower score', () => {
  const outputs = createOutputs([
    { anchorIndex: 0, scoreLogit: 1 },
    { anchorIndex: 1567, scoreLogit: 2 },
  ]);

  expect(decodeDetection(outputs, SQUARE_FRAME).centerX).toBeCloseTo(220);
});

it('names the tensor lengths when the outputs belong to another model', () => {
  expect(() => decodeDetection([new Float32Array(17)], SQUARE_FRAME)).toThrow(
    'Expected a model output of length 27048, received lengths 17',
  );
});
