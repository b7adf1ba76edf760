import { describe, expect, it } from 'vitest';
import { createPoseFrame, getTrackedRegion, updateTrackingState } from './trackingState';

function createFrame(timestampMs) {
  return { timestampMs, width: 480, height: 640 };
}

function createMeasurement({ x = 240, visibility = 1, bodyRadius = 200 } = {}) {
  return {
    landmarks: Array(33).fill({ x, y: 160, z: -48, visibility }),
    hipCenter: { x: 240, y: 320, z: 0, visibility: 1 },
    bodyTop: { x: 240, y: 320 - bodyRadius, z: 0, visibility: 1 },
  };
}

function trackMeasurements(measurementOptions, frameIntervalMs = 1000 / 15) {
  return measurementOptions.reduce(
    (state, options, index) =>
      updateTrackingState(state, createMeasurement(options), createFrame(index * frameIntervalMs)),
    null,
  );
}

describe('getTrackedRegion', () => {
  it('surrounds the tracked body with a margin', () => {
    const region = getTrackedRegion(trackMeasurements([{ bodyRadius: 200 }]), createFrame(67));

    expect(region).toEqual({ centerX: 240, centerY: 320, size: 500, rotationRadians: 0 });
  });

  it.each([
    { name: 'a pause', frame: createFrame(1001) },
    { name: 'a restart of the camera clock', frame: createFrame(-5000) },
    { name: 'a rotation', frame: { timestampMs: 67, width: 640, height: 480 } },
  ])('requires a new detection after $name', ({ frame }) => {
    expect(getTrackedRegion(trackMeasurements([{}]), frame)).toBeNull();
  });
});

describe('updateTrackingState', () => {
  it.each([
    { name: 'has no visible torso', options: { visibility: 0.4 } },
    { name: 'has a NaN coordinate', options: { x: NaN } },
    { name: 'has no size', options: { bodyRadius: 0 } },
  ])('drops a body that $name', ({ options }) => {
    expect(trackMeasurements([{}, options])).toBeNull();
  });

  it('damps a jitter of one pixel to less than half', () => {
    expect(trackMeasurements([{ x: 240 }, { x: 241 }]).landmarks[0].x.value).toBeLessThan(240.5);
  });

  it('follows a fast movement within three pixels', () => {
    expect(trackMeasurements([{ x: 240 }, { x: 270 }, { x: 300 }]).landmarks[0].x.value).toBeGreaterThan(297);
  });

  it('restarts the filters on a repeated timestamp', () => {
    expect(trackMeasurements([{ x: 240 }, { x: 250 }], 0).landmarks[0].x.value).toBe(250);
  });

  it.each([10, 15, 30])('smooths visibility equally over 200 ms at %i fps', (frameRate) => {
    const measurementOptions = [{ visibility: 1 }, ...Array(frameRate / 5).fill({ visibility: 0.5 })];

    expect(trackMeasurements(measurementOptions, 1000 / frameRate).landmarks[0].visibility).toBeCloseTo(0.766, 3);
  });
});

describe('createPoseFrame', () => {
  it('normalises x and z by the width and y by the height', () => {
    const { landmarks } = createPoseFrame(trackMeasurements([{}]), createFrame(0));

    expect(landmarks).toEqual(Array(33).fill({ x: 0.5, y: 0.25, z: -0.1, visibility: 1 }));
  });

  it('has no landmarks without a tracked body', () => {
    expect(createPoseFrame(null, createFrame(0)).landmarks).toBeNull();
  });
});
