import type { PoseFrame } from './landmarks';
import type { Point } from './region';

export interface ViewSize {
  width: number;
  height: number;
}

/** The part of a view that the camera image covers, in the view's units. */
export interface PreviewRect extends ViewSize {
  left: number;
  top: number;
}

/**
 * Fits the whole frame into the centre of `view`, as the camera preview does. Frames are upright in every interface
 * orientation, so a rotation changes only the two sizes.
 */
export function calculatePreviewRect(
  frame: Pick<PoseFrame, 'frameWidth' | 'frameHeight'>,
  view: ViewSize,
): PreviewRect {
  'worklet';
  const scale = Math.min(view.width / frame.frameWidth, view.height / frame.frameHeight);
  const width = frame.frameWidth * scale;
  const height = frame.frameHeight * scale;
  return { left: (view.width - width) / 2, top: (view.height - height) / 2, width, height };
}

/** Returns where the preview shows `landmark`. `isMirrored` is true for the front camera. */
export function mapLandmarkToView(landmark: Point, previewRect: PreviewRect, isMirrored: boolean): Point {
  'worklet';
  return {
    x: previewRect.left + (isMirrored ? 1 - landmark.x : landmark.x) * previewRect.width,
    y: previewRect.top + landmark.y * previewRect.height,
  };
}
