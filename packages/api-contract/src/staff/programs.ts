import { EXERCISE_IDS, FOCUS_AREAS, getExercise, validatePersonalRange } from '@fitness/exercises';
import { DAYS_PER_WEEK } from '@fitness/programs';
import { type } from 'arktype';
import { createIntegerSchema, identifierSchema, isoDateSchema, isoDateTimeSchema, versionSchema } from '../primitives';
import { programItemSchema } from '../programs';
import { focusAreaSchema, nameSchema } from './fields';

export const MAX_PROGRAM_ITEMS = 20;
export const MAX_SETS = 10;
export const MAX_REPS = 50;
export const MAX_HOLD_SECONDS = 300;

const degreesSchema = type('-360 <= number <= 360').or('null');

/** A program item as the builder edits it. Its order is its index. */
const prescribedItemSchema = programItemSchema.pick('side', 'shiftFilter').merge({
  /** Chosen by the client and kept across versions. */
  id: identifierSchema,
  exerciseId: type.enumerated(...EXERCISE_IDS),
  sets: createIntegerSchema(1, MAX_SETS),
  reps: createIntegerSchema(1, MAX_REPS),
  holdSeconds: createIntegerSchema(1, MAX_HOLD_SECONDS).or('null'),
  daysOfWeek: createIntegerSchema(0, 6).array().atMostLength(DAYS_PER_WEEK),
  startDegrees: degreesSchema,
  targetDegrees: degreesSchema,
  limitDegrees: degreesSchema,
});
export type PrescribedItem = typeof prescribedItemSchema.infer;

/** Returns why `item` cannot be published, in the clinician's words, or null. A draft may hold such an item. */
export function findItemProblem(item: PrescribedItem): string | null {
  const exercise = getExercise(item.exerciseId);
  if (item.daysOfWeek.length === 0) return 'Choose at least one day.';
  if (exercise.isPerSide && item.side === null) return 'Choose a side.';
  if (!exercise.isPerSide && item.side !== null) return 'This exercise uses both sides at once.';
  if (exercise.isHold && item.holdSeconds === null) return 'Enter how many seconds to hold.';
  return validatePersonalRange(exercise, item);
}

export const programContentInputSchema = type({
  name: nameSchema,
  focusAreas: focusAreaSchema.array().atMostLength(FOCUS_AREAS.length),
  items: prescribedItemSchema.array().atMostLength(MAX_PROGRAM_ITEMS),
});
export type ProgramContent = typeof programContentInputSchema.infer;

export const programContentSchema = programContentInputSchema.merge({ name: 'string' });

const publicationSchema = type({
  /** The newest version when editing began, or 0 for a first program. */
  baseVersion: versionSchema,
  /** Null means the member's current program date. */
  activeFrom: isoDateSchema.or('null'),
});

/** The body for saving a draft and for publishing. */
export const programInputSchema = programContentInputSchema.merge(publicationSchema);
export type ProgramInput = typeof programInputSchema.infer;

export const programVersionSchema = programContentSchema.merge({
  version: versionSchema,
  activeFrom: isoDateSchema,
  publishedAt: isoDateTimeSchema,
  publishedByName: 'string',
});
export type ProgramVersion = typeof programVersionSchema.infer;

export const memberProgramSchema = type({
  /** Newest first. */
  versions: programVersionSchema.array(),
  /** Each clinician has their own draft. */
  draft: programContentSchema.merge(publicationSchema).merge({ savedAt: isoDateTimeSchema }).or('null'),
});
export type MemberProgram = typeof memberProgramSchema.infer;
