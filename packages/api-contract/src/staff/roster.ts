import { type } from 'arktype';
import { createTextSchema, isoDateSchema, isoDateTimeSchema } from '../primitives';
import { shiftScheduleSchema } from '../shiftSchedule';
import { ATTENTION_KINDS } from './attention';
import { excusedRangeSchema } from './excusedRanges';
import { countSchema, fractionSchema } from './fields';
import { dayMarkSchema } from './history';
import { inviteSchema } from './invites';
import { memberSummarySchema } from './members';
import { pageNumberQuerySchema, totalCountSchema } from './paging';

/**
 * A member has the first status that applies. `notInvited` includes a member whose code has expired. A reviewed
 * `inactive` item still takes the place of `onTrack`.
 */
export const MEMBER_STATUSES = [
  'deactivated',
  ...ATTENTION_KINDS,
  'revoked',
  'noProgram',
  'notInvited',
  'invited',
  'onTrack',
] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/**
 * Every group but `deactivated` holds active members only. `notInvited` has neither access nor a usable code, and
 * excludes a member whose code was revoked.
 */
export const ROSTER_GROUPS = [
  'active',
  'needsAttention',
  'hasProgram',
  'noProgram',
  'notInvited',
  'signedUp',
  'deactivated',
] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

/** `status` lists the members who need attention first. */
export const ROSTER_SORT_KEYS = ['status', 'name', 'station', 'adherence', 'quality', 'lastSession'] as const;
export type RosterSortKey = (typeof ROSTER_SORT_KEYS)[number];

export const rosterFilterSchema = type({
  /** Each word must occur in the name, employee id or email. */
  'search?': createTextSchema(0, 100),
  'station?': createTextSchema(1, 100),
  'shift?': createTextSchema(1, 100),
  /** Defaults to `active`. */
  'group?': type.enumerated(...ROSTER_GROUPS),
});
export type RosterFilter = typeof rosterFilterSchema.infer;

export const rosterQuerySchema = rosterFilterSchema.merge(pageNumberQuerySchema).merge({
  /** Defaults to `status`. */
  'sort?': type.enumerated(...ROSTER_SORT_KEYS),
  'direction?': "'asc' | 'desc'",
});
export type RosterQuery = typeof rosterQuerySchema.infer;

const rosterRowSchema = memberSummarySchema.merge({
  status: type.enumerated(...MEMBER_STATUSES),
  /** The newest published version. */
  program: type({ name: 'string', version: 'number', publishedAt: isoDateTimeSchema }).or('null'),
  /** The last 7 days, oldest first. */
  recentDays: dayMarkSchema.array(),
  /** Adherent days among the adherent and missed days of the last 4 weeks. */
  adherence: fractionSchema,
  /** Over the last 4 weeks. */
  meanQuality: fractionSchema,
  /** The mean quality of each of those weeks that has a verified rep, oldest first. */
  qualityTrend: 'number[]',
  lastSessionDate: isoDateSchema.or('null'),
});
export type RosterRow = typeof rosterRowSchema.infer;

export const rosterPageSchema = totalCountSchema.merge({ items: rosterRowSchema.array() });

export const memberFiltersSchema = type({ stations: 'string[]', shifts: 'string[]' });
export type MemberFilters = typeof memberFiltersSchema.infer;

export const memberRecordSchema = rosterRowSchema.merge({
  isActive: 'boolean',
  /** The member's program date. */
  today: isoDateSchema,
  streak: countSchema,
  shiftSchedule: shiftScheduleSchema.or('null'),
  /** Null before sign-up and after account deletion. */
  account: type({
    signUpDate: isoDateSchema,
    timeZone: 'string',
    /** The version that the phone uses today. */
    programVersion: 'number | null',
  }).or('null'),
  /** The code in force, or else the newest one. */
  invite: inviteSchema.or('null'),
  excusedRanges: excusedRangeSchema.array(),
});
export type MemberRecord = typeof memberRecordSchema.infer;
