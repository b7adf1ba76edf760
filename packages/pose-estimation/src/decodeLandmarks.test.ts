import { expect, it } from 'vitest';
import { decodeLandmarks } from './decodeLandmarks';

const IDENTITY_REGION = { centerX: 128, centerY: 128, size: 256, rotationRadians: 0 };

function createOutputs({ noseValues = [64, 32, 0, 0], poseProbability = 1, nosePeak = null }) {
  const values = new Float32Array(195);
  values.set(noseValues);
  const heatmap = new Float32Array(64 * 64 * 39).fill(-30);
  if (nosePeak) heatmap[(nosePeak.row * 64 + nosePeak.column) * 39] = nosePeak.logit;
  return [values, Float32Array.of(poseProbability), heatmap];
}

it('finds no body when the pose probability is below 0.5', () => {
  expect(decodeLandmarks(createOutputs({ poseProbability: 0.49 }), IDENTITY_REGION)).toBeNull();
});

it('projects a landmark through a scaled and rotated region', () => {
  const region = { centerX: 300, centerY: 200, size: 512, rotationRadians: Math.PI / 2 };

  const [nose] = decodeLandmarks(createOutputs({ noseValues: [128, 64, -10, 0] }), region).landmarks;

  expect(nose).toEqual({ x: expect.closeTo(428), y: expect.closeTo(200), z: -20, visibility: 0.5 });
});

it('moves a landmark to a nearby heatmap peak', () => {
  const outputs = createOutputs({ noseValues: [64, 32], nosePeak: { column: 18, row: 7, logit: 3 } });

  const [nose] = decodeLandmarks(outputs, IDENTITY_REGION).landmarks;

  expect(nose).toMatchObject({ x: expect.closeTo(72), y: expect.closeTo(28) });
});

it.each([
  { name: 'below 0.5', nosePeak: { column: 18, row: 7, logit: -0.1 } },
  { name: 'outside the 7 × 7 window', nosePeak: { column: 20, row: 8, logit: 3 } },
])('ignores a heatmap peak $name', ({ nosePeak }) => {
  const [nose] = decodeLandmarks(createOutputs({ noseValues: [64, 32], nosePeak }), IDENTITY_REGION).landmarks;

  expect(nose).toMatchObject({ x: 64, y: 32 });
});
