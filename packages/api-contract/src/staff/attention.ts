import { type } from 'arktype';
import { painReportSchema } from '../painReports';
import { identifierSchema, isoDateSchema, isoDateTimeSchema } from '../primitives';
import { assessmentResultSchema } from './assessments';
import { countSchema } from './fields';
import { memberSummarySchema } from './members';
import { totalCountSchema } from './paging';

/** In the order of precedence for a member's status. */
export const ATTENTION_KINDS = [
  'painStop',
  'inactive',
  'rejectedReps',
  'newAssessment',
  'overdueAssessment',
  'expiringInvite',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

/** The number of missed due days since the last session at which a member is `inactive`. */
export const INACTIVE_DUE_DAY_COUNT = 5;

const itemSchema = type({ subjectId: 'string', member: memberSummarySchema });

const attentionItemSchema = type.or(
  itemSchema.merge({ kind: "'painStop'", painReport: painReportSchema }),
  itemSchema.merge({
    kind: "'inactive'",
    /** The date of the last session, or else of sign-up. */
    sinceDate: isoDateSchema,
  }),
  itemSchema.merge({
    kind: "'rejectedReps'",
    exerciseId: 'string',
    sinceDate: isoDateSchema,
    repsVerified: countSchema,
    repsRejected: countSchema,
    mainReason: 'string | null',
  }),
  itemSchema.merge({ kind: "'newAssessment'", assessment: assessmentResultSchema }),
  itemSchema.merge({ kind: "'overdueAssessment'", typeId: 'string', dueDate: isoDateSchema }),
  itemSchema.merge({ kind: "'expiringInvite'", expiresAt: isoDateTimeSchema }),
);
export type AttentionItem = typeof attentionItemSchema.infer;

export const attentionPageSchema = totalCountSchema.merge({ items: attentionItemSchema.array() });

export const reviewInputSchema = type({ kind: type.enumerated(...ATTENTION_KINDS), subjectId: identifierSchema });
export type ReviewInput = typeof reviewInputSchema.infer;
