import { MAX_SHIFT_PATTERN_DAYS } from '@fitness/programs';
import { type } from 'arktype';
import { MAX_FLIPPED_DATES } from './limits';
import { createIntegerSchema, isoDateSchema } from './primitives';

export const shiftScheduleSchema = type({
  pattern: type('(0 | 1)[]').atLeastLength(1).atMostLength(MAX_SHIFT_PATTERN_DAYS),
  anchorDate: isoDateSchema,
  dayStartHour: createIntegerSchema(0, 23),
  flippedDates: isoDateSchema.array().atMostLength(MAX_FLIPPED_DATES),
});
