import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allocateInputTensors, writeDetectorInput, writeLandmarkInput } from './modelInput';
import { projectToFrame } from './region';

const WHITE = [255, 255, 255, 255];
const CENTER_REGION = { centerX: 128, centerY: 64, size: 64, rotationRadians: 0 };

function createFrame(getChannels, { rowStride = 256, channelOrder = 'rgba' } = {}) {
  const bytes = new Uint8Array(rowStride * 128 * 4);
  for (let y = 0; y < 128; y++) {
    for (let x = 0; x < 256; x++) bytes.set(getChannels(x, y), (y * rowStride + x) * 4);
  }
  return { timestampMs: 0, width: 256, height: 128, pixels: new Uint32Array(bytes.buffer), rowStride, channelOrder };
}

/** Red and green encode the pixel's own position. */
function getPositionChannels(x, y) {
  return [x, y, 255, 255];
}

function createLandmarkInput(frame, region) {
  const tensor = allocateInputTensors().landmark.fill(NaN);
  writeLandmarkInput(frame, region, tensor);
  return tensor;
}

function readPixel(tensor, column, row) {
  const offset = (row * Math.sqrt(tensor.length / 3) + column) * 3;
  return Array.from(tensor.subarray(offset, offset + 3), (value) => Number(value.toFixed(4)));
}

describe('writeDetectorInput', () => {
  it('letterboxes the frame with black, in -1..1', () => {
    const tensor = allocateInputTensors().detector;

    writeDetectorInput(
      createFrame(() => WHITE),
      tensor,
    );

    expect([55, 56, 167, 168].map((row) => readPixel(tensor, 0, row)[0])).toEqual([-1, 1, 1, -1]);
  });
});

describe('writeLandmarkInput', () => {
  it.each([
    { channelOrder: 'rgba', channels: [255, 102, 51, 255] },
    { channelOrder: 'bgra', channels: [51, 102, 255, 255] },
  ])('converts $channelOrder to RGB in 0..1', ({ channelOrder, channels }) => {
    const frame = createFrame(() => channels, { channelOrder });

    expect(readPixel(createLandmarkInput(frame, CENTER_REGION), 0, 0)).toEqual([1, 0.4, 0.2]);
  });

  it('skips the padding at the end of each row', () => {
    const frame = createFrame((x, y) => (x === 96 && y === 32 ? WHITE : [0]), { rowStride: 272 });

    expect(readPixel(createLandmarkInput(frame, CENTER_REGION), 0, 0)).toEqual([1, 1, 1]);
  });

  it('samples the pixel to which decoding projects a position back, or black outside the frame', () => {
    const frame = createFrame(getPositionChannels);
    const coordinateArbitrary = fc.integer({ min: -50, max: 300 }).map((value) => value + 0.123);
    const regionArbitrary = fc.record({
      centerX: coordinateArbitrary,
      centerY: coordinateArbitrary,
      size: fc.integer({ min: 0, max: 500 }),
      rotationRadians: fc.integer({ min: -12, max: 12 }).map((step) => (step * Math.PI) / 12),
    });

    const property = fc.property(regionArbitrary, fc.nat(255), (region, row) => {
      const tensor = createLandmarkInput(frame, region);

      const columns = Array.from({ length: 256 }, (_, column) => column);
      const expectedRow = columns.map((column) => {
        const { x, y } = projectToFrame({ x: (column + 0.5) / 256, y: (row + 0.5) / 256 }, region);
        return x >= 0 && x < 256 && y >= 0 && y < 128 ? [Math.floor(x), Math.floor(y), 255] : [0, 0, 0];
      });
      const actualRow = columns.map((column) => readPixel(tensor, column, row).map((value) => Math.round(value * 255)));
      expect(actualRow).toEqual(expectedRow);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
