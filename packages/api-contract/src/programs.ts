import { FOCUS_AREAS } from '@fitness/exercises';
import { ITEM_SIDES, SHIFT_FILTERS } from '@fitness/programs';
import { type } from 'arktype';
import { isoDateSchema, isoDateTimeSchema, versionSchema } from './primitives';

export const programItemSchema = type({
  id: 'string',
  programId: 'string',
  exerciseId: 'string',
  order: 'number.integer',
  sets: 'number.integer > 0',
  reps: 'number.integer > 0',
  holdSeconds: 'number | null',
  daysOfWeek: '(0 <= number.integer <= 6)[]',
  side: type.enumerated(...ITEM_SIDES, null),
  shiftFilter: type.enumerated(...SHIFT_FILTERS, null),
  startDegrees: 'number | null',
  targetDegrees: 'number | null',
  limitDegrees: 'number | null',
});

export const programSchema = type({
  id: 'string',
  userId: 'string',
  prescribedBy: 'string',
  version: versionSchema,
  focusAreas: type.enumerated(...FOCUS_AREAS).array(),
  activeFrom: isoDateSchema,
  updatedAt: isoDateTimeSchema,
  items: programItemSchema.array(),
});

export const programListSchema = type({ items: programSchema.array() });
