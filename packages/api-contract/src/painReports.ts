import { BODY_AREAS } from '@fitness/programs';
import { type } from 'arktype';
import { pagePositionSchema } from './paging';
import { createIntegerSchema, identifierSchema, isoDateSchema, isoDateTimeSchema } from './primitives';

/** A repeated upload replaces `bodyArea` and `score`, unless both are null, and changes nothing else. */
export const painReportUploadSchema = type({
  id: identifierSchema,
  sessionId: identifierSchema.or('null'),
  exerciseId: identifierSchema,
  bodyArea: type.enumerated(...BODY_AREAS, null),
  score: createIntegerSchema(0, 10).or('null'),
  programDate: isoDateSchema,
  createdAt: isoDateTimeSchema,
});
export type PainReportUpload = typeof painReportUploadSchema.infer;

export const painReportSchema = painReportUploadSchema.merge({ reviewedDate: isoDateSchema.or('null') });

export const painReportPageSchema = pagePositionSchema.merge({ items: painReportSchema.array() });
