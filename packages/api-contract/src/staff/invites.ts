import { type } from 'arktype';
import { createTextSchema, isoDateTimeSchema } from '../primitives';
import { bulkResultSchema, memberSummarySchema } from './members';
import { pageNumberQuerySchema, totalCountSchema } from './paging';

/** `issued` can still be redeemed; `expired` was not redeemed before `expiresAt`. */
export const INVITE_STATUSES = ['issued', 'redeemed', 'expired', 'revoked'] as const;
export type InviteStatus = (typeof INVITE_STATUSES)[number];

const inviteStatusSchema = type.enumerated(...INVITE_STATUSES);

export const inviteSchema = type({
  id: 'string',
  code: 'string',
  status: inviteStatusSchema,
  createdAt: isoDateTimeSchema,
  expiresAt: isoDateTimeSchema,
  member: memberSummarySchema,
});
export type Invite = typeof inviteSchema.infer;

export const inviteQuerySchema = pageNumberQuerySchema.merge({
  'status?': inviteStatusSchema,
  'search?': createTextSchema(0, 100),
});
export type InviteQuery = typeof inviteQuerySchema.infer;

export const invitePageSchema = totalCountSchema.merge({ items: inviteSchema.array() });

/** A member whose code can still be redeemed keeps it, and it is in `invites` so that its card prints too. */
export const issuedInvitesSchema = bulkResultSchema.merge({ invites: inviteSchema.array() });
export type IssuedInvites = typeof issuedInvitesSchema.infer;
