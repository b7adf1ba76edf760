import { END_REASONS, STOP_DETAILS } from '@fitness/programs';
import { type } from 'arktype';
import {
  MAX_REJECTION_REASONS_PER_RESULT,
  MAX_REP_COUNT,
  MAX_RESULTS_PER_SESSION,
  MAX_SESSION_DURATION_SECONDS,
  MAX_STAGES_PER_RESULT,
} from './limits';
import { pagePositionSchema } from './paging';
import {
  createIntegerSchema,
  identifierSchema,
  isoDateSchema,
  isoDateTimeSchema,
  sideSchema,
  versionSchema,
} from './primitives';

const repCountSchema = createIntegerSchema(0, MAX_REP_COUNT);

const rejectionCountsSchema = type({ '[string]': repCountSchema }).narrow((counts, context) => {
  const reasons = Object.keys(counts);
  const hasValidKeys =
    reasons.length <= MAX_REJECTION_REASONS_PER_RESULT && reasons.every((reason) => identifierSchema.allows(reason));
  return (
    (hasValidKeys && !Array.isArray(counts)) ||
    context.mustBe(`an object whose keys are at most ${MAX_REJECTION_REASONS_PER_RESULT} identifiers`)
  );
});

export const exerciseResultSchema = type({
  exerciseId: identifierSchema,
  programItemId: identifierSchema.or('null'),
  side: sideSchema.or('null'),
  repsPrescribed: repCountSchema,
  repsVerified: repCountSchema,
  repsRejected: repCountSchema,
  meanQuality: '0 <= number <= 1',
  stageCounts: repCountSchema.array().atMostLength(MAX_STAGES_PER_RESULT),
  rejectionCounts: rejectionCountsSchema,
});

export const sessionSchema = type({
  id: identifierSchema,
  programVersion: versionSchema,
  programDate: isoDateSchema,
  startedAt: isoDateTimeSchema,
  endedAt: isoDateTimeSchema,
  durationSeconds: type.number.atLeast(0).atMost(MAX_SESSION_DURATION_SECONDS),
  endReason: type.enumerated(...END_REASONS),
  stopDetail: type.enumerated(...STOP_DETAILS, null),
  muted: 'boolean',
  results: exerciseResultSchema.array(),
});

const resultUploadSchema = exerciseResultSchema
  .partial()
  .merge(exerciseResultSchema.pick('exerciseId', 'repsVerified'));

/** A `Session` in which most fields are optional. The server fills in those that are absent. */
export const sessionUploadSchema = sessionSchema
  .partial()
  .merge(sessionSchema.pick('id', 'programVersion', 'endReason'))
  .merge({ results: resultUploadSchema.array().atMostLength(MAX_RESULTS_PER_SESSION) });
export type SessionUpload = typeof sessionUploadSchema.infer;

export const sessionPageSchema = pagePositionSchema.merge({ items: sessionSchema.array() });
