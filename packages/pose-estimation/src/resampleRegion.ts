import type { CameraFrame } from './PoseEstimator';
import { projectToFrame, type Region } from './region';

export const CHANNEL_COUNT = 3;
const LOW_BYTE_MASK = 0xff;
const HIGH_BYTE_MASK = 0xff0000;
/** Keeps rounding errors from moving a sample across the frame's edge. */
const EDGE_MARGIN_PIXELS = 1e-6;

/** Returns the interval of `column` in which `start + column * step` lies between 0 and `limit`. */
function calculateColumnInterval(start: number, step: number, limit: number): { min: number; max: number } {
  'worklet';
  const columnAtZero = (EDGE_MARGIN_PIXELS - start) / step;
  const columnAtLimit = (limit - EDGE_MARGIN_PIXELS - start) / step;
  return { min: Math.min(columnAtZero, columnAtLimit), max: Math.max(columnAtZero, columnAtLimit) };
}

/**
 * Resamples `region` into `tensor` as `size` × `size` RGB values from `blackValue` to 1, by nearest neighbour.
 * Whatever lies outside the frame is black.
 *
 * The inner loop is most of a frame's JavaScript time on Hermes, which interprets it. It therefore has no call and no
 * bounds check: each row is first clipped to the frame.
 */
export function resampleRegion(
  frame: CameraFrame,
  region: Region,
  tensor: Float32Array,
  size: number,
  blackValue: number,
): void {
  'worklet';
  const { pixels, rowStride, width, height, channelOrder } = frame;
  const redMask = channelOrder === 'rgba' ? LOW_BYTE_MASK : HIGH_BYTE_MASK;
  const greenMask = 0xff00;
  const blueMask = channelOrder === 'rgba' ? HIGH_BYTE_MASK : LOW_BYTE_MASK;
  const redScale = (1 - blackValue) / redMask;
  const greenScale = (1 - blackValue) / greenMask;
  const blueScale = (1 - blackValue) / blueMask;
  const origin = projectToFrame({ x: 0.5 / size, y: 0.5 / size }, region);
  const stepX = (Math.cos(region.rotationRadians) * region.size) / size;
  const stepY = (Math.sin(region.rotationRadians) * region.size) / size;

  tensor.fill(blackValue);
  for (let row = 0; row < size; row++) {
    const rowX = origin.x - row * stepY;
    const rowY = origin.y + row * stepX;
    const xInterval = calculateColumnInterval(rowX, stepX, width);
    const yInterval = calculateColumnInterval(rowY, stepY, height);
    const firstColumn = Math.ceil(Math.max(0, xInterval.min, yInterval.min));
    const endColumn = Math.ceil(Math.min(size, xInterval.max, yInterval.max));

    let x = rowX + firstColumn * stepX;
    let y = rowY + firstColumn * stepY;
    const endIndex = (row * size + endColumn) * CHANNEL_COUNT;
    for (let index = (row * size + firstColumn) * CHANNEL_COUNT; index < endIndex; index += CHANNEL_COUNT) {
      const pixel = pixels[(y | 0) * rowStride + (x | 0)] ?? 0;
      tensor[index] = (pixel & redMask) * redScale + blackValue;
      tensor[index + 1] = (pixel & greenMask) * greenScale + blackValue;
      tensor[index + 2] = (pixel & blueMask) * blueScale + blackValue;
      x += stepX;
      y += stepY;
    }
  }
}
