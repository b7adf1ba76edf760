import type { Landmark } from './landmarks';

const VELOCITY_CUTOFF_HZ = 1;
/** The fraction of the previous visibility that remains after one frame at 30 frames a second. */
const VISIBILITY_RETENTION = 0.9;
const VISIBILITY_REFERENCE_FRAME_RATE = 30;

/** A One Euro filter (Casiez, Roussel and Vogel, 2012): a low-pass filter whose cutoff rises with speed. */
interface CoordinateFilter {
  value: number;
  rawValue: number;
  /** In body diameters a second. */
  velocity: number;
}

export interface LandmarkFilter {
  x: CoordinateFilter;
  y: CoordinateFilter;
  z: CoordinateFilter;
  visibility: number;
}

export interface FilterSettings {
  minCutoffHz: number;
  /** Hertz added to the cutoff per unit of velocity. */
  beta: number;
}

/** The values that all filters share within one frame. */
interface FilterStep {
  elapsedSeconds: number;
  bodyDiameter: number;
  velocityAlpha: number;
  visibilityAlpha: number;
}

function calculateAlpha(cutoffHz: number, elapsedSeconds: number): number {
  'worklet';
  return 1 / (1 + 1 / (2 * Math.PI * cutoffHz * elapsedSeconds));
}

export function createFilterStep(elapsedSeconds: number, bodyDiameter: number): FilterStep {
  'worklet';
  return {
    elapsedSeconds,
    bodyDiameter,
    velocityAlpha: calculateAlpha(VELOCITY_CUTOFF_HZ, elapsedSeconds),
    visibilityAlpha: 1 - VISIBILITY_RETENTION ** (elapsedSeconds * VISIBILITY_REFERENCE_FRAME_RATE),
  };
}

function updateCoordinateFilter(
  previous: CoordinateFilter | undefined,
  rawValue: number,
  settings: FilterSettings,
  step: FilterStep,
): CoordinateFilter {
  'worklet';
  if (!previous) return { value: rawValue, rawValue, velocity: 0 };
  const rawVelocity = (rawValue - previous.rawValue) / step.bodyDiameter / step.elapsedSeconds;
  const velocity = previous.velocity + step.velocityAlpha * (rawVelocity - previous.velocity);
  const alpha = calculateAlpha(settings.minCutoffHz + settings.beta * Math.abs(velocity), step.elapsedSeconds);
  return { value: previous.value + alpha * (rawValue - previous.value), rawValue, velocity };
}

/** Without `previous`, the filter starts at `landmark`. */
export function updateLandmarkFilter(
  previous: LandmarkFilter | undefined,
  landmark: Landmark,
  settings: FilterSettings,
  step: FilterStep,
): LandmarkFilter {
  'worklet';
  const previousVisibility = previous?.visibility ?? landmark.visibility;
  return {
    x: updateCoordinateFilter(previous?.x, landmark.x, settings, step),
    y: updateCoordinateFilter(previous?.y, landmark.y, settings, step),
    z: updateCoordinateFilter(previous?.z, landmark.z, settings, step),
    visibility: previousVisibility + step.visibilityAlpha * (landmark.visibility - previousVisibility),
  };
}
