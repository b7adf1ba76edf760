import { type } from 'arktype';
import { programActivationSchema, scheduleActivationSchema } from './activations';
import { assessmentSchema, assessmentTaskSchema } from './assessments';
import { MAX_INTEGER } from './limits';
import { pagePositionSchema } from './paging';
import { painReportSchema } from './painReports';
import { createIntegerParameterSchema, dateRangeSchema } from './primitives';
import { profileSchema } from './profile';
import { programSchema } from './programs';
import { sessionSchema } from './sessions';

export const syncQuerySchema = type({
  /** The `cursor` of the last page that the phone stored. Defaults to 0, which downloads the whole history. */
  'cursor?': createIntegerParameterSchema(0, MAX_INTEGER),
  /** The newest program version that the phone has. Defaults to 0. */
  'programVersion?': createIntegerParameterSchema(0, MAX_INTEGER),
});
export type SyncQuery = typeof syncQuerySchema.infer;

export const syncPageSchema = pagePositionSchema.merge({
  // Complete on every page.
  profile: profileSchema,
  openAssessmentTasks: assessmentTaskSchema.array(),
  excusedRanges: dateRangeSchema.array(),
  // Newer than `programVersion`.
  programs: programSchema.array(),
  // Added or changed after `cursor`.
  programActivations: programActivationSchema.array(),
  scheduleActivations: scheduleActivationSchema.array(),
  sessions: sessionSchema.array(),
  assessments: assessmentSchema.array(),
  painReports: painReportSchema.array(),
});
export type SyncPage = typeof syncPageSchema.infer;
