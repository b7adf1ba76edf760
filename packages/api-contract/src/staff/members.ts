import { type } from 'arktype';
import { emailSchema } from '../credentials';
import { uuidSchema } from '../primitives';
import { shiftScheduleSchema } from '../shiftSchedule';
import { countSchema, createLineSchema, createOptionalSchema, nameSchema } from './fields';

export const MAX_BULK_MEMBERS = 5000;

export const memberParamsSchema = type({ memberId: uuidSchema });

export const memberInputSchema = type({
  name: nameSchema,
  employeeId: createOptionalSchema(createLineSchema(40)),
  station: createOptionalSchema(createLineSchema(60)),
  shift: createOptionalSchema(createLineSchema(40)),
  email: createOptionalSchema(emailSchema),
});
export type MemberInput = typeof memberInputSchema.infer;

export const memberUpdateSchema = memberInputSchema
  .merge({ isActive: 'boolean', shiftSchedule: shiftScheduleSchema.or('null') })
  .partial();
export type MemberUpdate = typeof memberUpdateSchema.infer;

export const memberSummarySchema = type({
  id: 'string',
  name: 'string',
  employeeId: 'string | null',
  station: 'string | null',
  shift: 'string | null',
  email: 'string | null',
});
export type MemberSummary = typeof memberSummarySchema.infer;

export const memberSelectionSchema = type({
  memberIds: uuidSchema.array().atLeastLength(1).atMostLength(MAX_BULK_MEMBERS),
});

const skippedMemberSchema = type({
  member: memberSummarySchema,
  /** In the clinician's words, such as "Already has a program". */
  reason: 'string',
});
export type SkippedMember = typeof skippedMemberSchema.infer;

export const bulkResultSchema = type({ createdCount: countSchema, skipped: skippedMemberSchema.array() });
export type BulkResult = typeof bulkResultSchema.infer;
