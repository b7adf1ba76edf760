import type { Body } from '../body/body';
import type { Movement, Stage } from '../movement';
import {
  calculateProgress,
  calculateTolerance,
  resolveAngleRange,
  type AngleRange,
  type PersonalRange,
} from '../personalRange';
import { measureMedian } from './conditions';

export type Zone = 'start' | 'between' | 'target';

/** The tracked angle of the stage that has moved furthest. */
export interface Reading {
  stageIndex: number;
  range: AngleRange;
  /** 0 at the start angle and 1 at the target. */
  progress: number;
}

/** One analysed frame. */
export interface Sample extends Reading {
  timestampMs: number;
  /** The time since the previous sample. */
  intervalMs: number;
  body: Body;
  zone: Zone;
  isVisible: boolean;
  isInPosition: boolean;
  isAfterFrameGap: boolean;
}

export function readAngle(
  movement: Movement,
  personalRange: PersonalRange | null,
  body: Body,
  startBodies: readonly Body[],
): Reading {
  const readings = movement.stages.map((stage, stageIndex) => {
    const degrees = measureStage(stage, body, startBodies);
    const range = adaptStart(stage, resolveAngleRange(movement, stage, personalRange), [...startBodies, body]);
    return { stageIndex, range, progress: calculateProgress(range, degrees) };
  });
  return findPeak(readings);
}

function measureStage({ angle }: Stage, body: Body, startBodies: readonly Body[]): number {
  const degrees = angle.measure(body, startBodies);
  if (!angle.isRelativeToStart) return degrees;
  return degrees - (measureMedian(angle.measure, startBodies) ?? degrees);
}

/** Shifts the start angle to one tolerance past the member's own, within the stage's `startLeeway`. */
function adaptStart({ angle, startLeeway = 0 }: Stage, range: AngleRange, bodies: readonly Body[]): AngleRange {
  if (startLeeway === 0) return range;

  const ownStartProgress = Math.min(...bodies.map((body) => calculateProgress(range, angle.measure(body))));
  const shift = Math.min(Math.max(ownStartProgress + calculateTolerance(range), 0), startLeeway);
  return { ...range, startDegrees: range.startDegrees + shift * (range.targetDegrees - range.startDegrees) };
}

/** Ranges are one-sided. Each is entered within one tolerance of its angle and left beyond two (hysteresis). */
export function findZone({ progress, range }: Reading, previousZone: Zone): Zone {
  const tolerance = calculateTolerance(range);
  if (progress <= tolerance * (previousZone === 'start' ? 2 : 1)) return 'start';
  if (1 - progress <= tolerance * (previousZone === 'target' ? 2 : 1)) return 'target';
  return 'between';
}

/** Returns the element of `readings` (at least one) with the greatest progress. */
export function findPeak<Element extends Reading>(readings: readonly Element[]): Element {
  return readings.reduce((peak, reading) => (reading.progress > peak.progress ? reading : peak));
}

export function listBodies(samples: readonly Sample[]): Body[] {
  return samples.map(({ body }) => body);
}

export function sumDurationMs(samples: readonly Sample[]): number {
  return samples.reduce((totalMs, { intervalMs }) => totalMs + intervalMs, 0);
}
