import { describe, expect, it } from 'vitest';
import { calculatePreviewRect, mapLandmarkToView } from './overlayMapping';

// Frames are upright, so both portrait orientations share one frame size and both landscape orientations another.
const PORTRAIT = { frame: { frameWidth: 480, frameHeight: 640 }, view: { width: 360, height: 800 } };
const LANDSCAPE = { frame: { frameWidth: 640, frameHeight: 480 }, view: { width: 800, height: 360 } };

describe('calculatePreviewRect', () => {
  it.each([
    { name: 'a portrait frame', ...PORTRAIT, expected: { left: 0, top: 160, width: 360, height: 480 } },
    { name: 'a landscape frame', ...LANDSCAPE, expected: { left: 160, top: 0, width: 480, height: 360 } },
    {
      name: 'a portrait frame that arrives after the view has rotated',
      frame: PORTRAIT.frame,
      view: LANDSCAPE.view,
      expected: { left: 265, top: 0, width: 270, height: 360 },
    },
    {
      name: 'a 16:9 frame',
      frame: { frameWidth: 720, frameHeight: 1280 },
      view: PORTRAIT.view,
      expected: { left: 0, top: 80, width: 360, height: 640 },
    },
  ])('centres $name without cropping it', ({ frame, view, expected }) => {
    expect(calculatePreviewRect(frame, view)).toEqual(expected);
  });
});

describe('mapLandmarkToView', () => {
  it.each([
    { name: 'back camera in portrait', ...PORTRAIT, isMirrored: false, expected: { x: 270, y: 280 } },
    { name: 'front camera in portrait', ...PORTRAIT, isMirrored: true, expected: { x: 90, y: 280 } },
    { name: 'back camera in landscape', ...LANDSCAPE, isMirrored: false, expected: { x: 520, y: 90 } },
    { name: 'front camera in landscape', ...LANDSCAPE, isMirrored: true, expected: { x: 280, y: 90 } },
  ])('places a raised left wrist on the preview of the $name', ({ frame, view, isMirrored, expected }) => {
    const leftWrist = { x: 0.75, y: 0.25 };

    expect(mapLandmarkToView(leftWrist, calculatePreviewRect(frame, view), isMirrored)).toEqual(expected);
  });
});
