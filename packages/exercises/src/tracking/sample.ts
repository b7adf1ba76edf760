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
}

export function readAngle(
  movement: Movement,
  personalRange: PersonalRange | null,
  body: Body,
  startSamples: readonly Sample[],
): Reading {
  const readings = movement.stages.map((stage, stageIndex) => {
    const range = resolveAngleRange(movement, stage, personalRange);
    return { stageIndex, range, progress: calculateProgress(range, measureStage(stage, body, startSamples)) };
  });
  return findPeak(readings);
}

function measureStage({ angle }: Stage, body: Body, startSamples: readonly Sample[]): number {
  const degrees = angle.measure(body);
  if (!angle.isRelativeToStart) return degrees;
  return degrees - (measureMedian(angle.measure, listBodies(startSamples)) ?? degrees);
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
