import { RANGE_IDS, type RangeId } from './identifiers';
import { calculateMedian } from './statistics';

/** The number of measured attempts for each side and stage of an assessment. */
export const ATTEMPTS_PER_SIDE = 3;

export interface RangeMeasurement {
  rangeId: RangeId;
  degrees: number;
}

/** Returns the median of `measurements` for each range, in whole degrees. */
export function calculateMedianRanges(measurements: readonly RangeMeasurement[]): RangeMeasurement[] {
  return RANGE_IDS.flatMap((rangeId) => {
    const rangeMeasurements = measurements.filter((measurement) => measurement.rangeId === rangeId);
    const median = calculateMedian(rangeMeasurements.map(({ degrees }) => degrees));
    return median === null ? [] : [{ rangeId, degrees: Math.round(median) }];
  });
}
