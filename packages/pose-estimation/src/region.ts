export interface Point {
  x: number;
  y: number;
}

/** A rotated square of the frame, in pixels. It is what a model receives as its input. */
export interface Region {
  centerX: number;
  centerY: number;
  size: number;
  /** Clockwise. At 0 the region's top edge faces the top of the frame. */
  rotationRadians: number;
}

const BODY_MARGIN_FACTOR = 1.25;

/** Returns the smallest unrotated region that contains the whole frame. */
export function calculateLetterboxRegion(frameWidth: number, frameHeight: number): Region {
  'worklet';
  return {
    centerX: frameWidth / 2,
    centerY: frameHeight / 2,
    size: Math.max(frameWidth, frameHeight),
    rotationRadians: 0,
  };
}

/** `hipCenter` is the centre of the circle that encloses the body, and `bodyTop` lies on it, beyond the head. */
export function calculateBodyDiameter(hipCenter: Point, bodyTop: Point): number {
  'worklet';
  return 2 * Math.hypot(bodyTop.x - hipCenter.x, bodyTop.y - hipCenter.y);
}

/** Returns the region in which the body is centred and upright. */
export function calculateBodyRegion(hipCenter: Point, bodyTop: Point): Region {
  'worklet';
  return {
    centerX: hipCenter.x,
    centerY: hipCenter.y,
    size: calculateBodyDiameter(hipCenter, bodyTop) * BODY_MARGIN_FACTOR,
    rotationRadians: Math.atan2(bodyTop.x - hipCenter.x, hipCenter.y - bodyTop.y),
  };
}

/** Converts `point` from fractions of `region` to frame pixels. */
export function projectToFrame(point: Point, region: Region): Point {
  'worklet';
  const cosine = Math.cos(region.rotationRadians);
  const sine = Math.sin(region.rotationRadians);
  const offsetX = (point.x - 0.5) * region.size;
  const offsetY = (point.y - 0.5) * region.size;
  return {
    x: region.centerX + offsetX * cosine - offsetY * sine,
    y: region.centerY + offsetX * sine + offsetY * cosine,
  };
}
