import { ASSESSMENT_TYPE_IDS } from '@fitness/exercises';
import { type } from 'arktype';
import { rangeMetricSchema } from '../assessments';
import { createTextSchema, isoDateSchema, isoDateTimeSchema } from '../primitives';
import { memberSelectionSchema, memberSummarySchema } from './members';
import { pageNumberQuerySchema, totalCountSchema } from './paging';

export const ASSESSMENT_REQUEST_STATUSES = ['open', 'overdue', 'completed'] as const;
export type AssessmentRequestStatus = (typeof ASSESSMENT_REQUEST_STATUSES)[number];

const requestStatusSchema = type.enumerated(...ASSESSMENT_REQUEST_STATUSES);

export const assessmentResultSchema = type({
  id: 'string',
  taskId: 'string',
  typeId: 'string',
  createdAt: isoDateTimeSchema,
  isReviewed: 'boolean',
  /** `baselineDegrees` is the member's first result for the same type, range and side, and null in that result. */
  metrics: rangeMetricSchema.merge({ baselineDegrees: 'number | null' }).array(),
});
export type AssessmentResult = typeof assessmentResultSchema.infer;

export const assessmentRequestSchema = type({
  id: 'string',
  member: memberSummarySchema,
  typeId: 'string',
  dueDate: isoDateSchema,
  createdAt: isoDateTimeSchema,
  status: requestStatusSchema,
  result: assessmentResultSchema.or('null'),
});
export type AssessmentRequest = typeof assessmentRequestSchema.infer;

export const assessmentRequestInputSchema = memberSelectionSchema.merge({
  typeId: type.enumerated(...ASSESSMENT_TYPE_IDS),
  dueDate: isoDateSchema,
});
export type AssessmentRequestInput = typeof assessmentRequestInputSchema.infer;

export const assessmentRequestQuerySchema = pageNumberQuerySchema.merge({
  'status?': requestStatusSchema,
  'search?': createTextSchema(0, 100),
});
export type AssessmentRequestQuery = typeof assessmentRequestQuerySchema.infer;

export const assessmentRequestPageSchema = totalCountSchema.merge({ items: assessmentRequestSchema.array() });

export const memberAssessmentsSchema = type({
  /** Newest first. */
  results: assessmentResultSchema.array(),
  openRequests: assessmentRequestSchema.array(),
});
export type MemberAssessments = typeof memberAssessmentsSchema.infer;
