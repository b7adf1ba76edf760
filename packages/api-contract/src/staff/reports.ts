import { type } from 'arktype';
import { dateRangeSchema } from '../primitives';
import { countSchema, fractionSchema } from './fields';

export const MIN_REPORT_MEMBER_COUNT = 10;

export const overviewSchema = type({
  /** Members on the roster who are not deactivated. */
  rosterMemberCount: countSchema,
  /** Those of them who have an account with access. */
  activeMemberCount: countSchema,
  /** Over the last 4 weeks. */
  adherence: fractionSchema,
  openInviteCount: countSchema,
});
export type Overview = typeof overviewSchema.infer;

/**
 * A member is active in a week in which they had a due day or trained. Both fractions are rounded to 0.05, and are
 * null when they would describe fewer than `MIN_REPORT_MEMBER_COUNT` members.
 */
const reportWeekSchema = dateRangeSchema.merge({
  /** Active members who trained at least once. */
  participation: fractionSchema,
  adherence: fractionSchema,
});
export type ReportWeek = typeof reportWeekSchema.infer;

export const departmentReportSchema = type({
  departmentName: 'string',
  /** Finished weeks, oldest first. */
  weeks: reportWeekSchema.array(),
});
export type DepartmentReport = typeof departmentReportSchema.infer;
