import { sql, type SQL } from 'drizzle-orm';

// Each expression describes the `members` or `activity_summaries` row of the query that it is used in.

export const hasProgram = sql<boolean>`exists (select from programs where programs.member_id = members.id)`;

/** Whether the member has an account whose invite is not revoked. */
export const hasAccess = sql<boolean>`exists (
  select from accounts join invites on invites.id = accounts.invite_id
  where accounts.member_id = members.id and invites.status <> 'revoked')`;

/** Whether a clinician revoked the member's invite and has not reissued it. */
export const isRevoked = sql<boolean>`(
  select coalesce(bool_and(invites.status = 'revoked'), false) from invites where invites.member_id = members.id)`;

export function hasOpenInvite(now: Date): SQL<boolean> {
  return sql`exists (
    select from invites
    where invites.member_id = members.id and invites.status = 'issued' and invites.expires_at > ${now})`;
}

export const adherenceFraction: SQL<number | null> =
  sql`adherent_day_count::float8 / nullif(adherent_day_count + missed_day_count, 0)`;
