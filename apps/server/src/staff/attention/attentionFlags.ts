import { ATTENTION_KINDS } from '@fitness/api-contract/staff';
import { sql, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../StaffContext';

const INVITE_EXPIRY_NOTICE_DAYS = 5;

/**
 * Selects one row (member_id, kind, subject_id, since) per unreviewed matter of the department's active members.
 * A reviewed inactivity stays hidden until the member has trained again.
 * It reads `activity_summaries`, so the caller refreshes those first.
 */
export function selectAttentionFlags({ departmentId, now, today }: StaffContext): SQL {
  return sql`
    select flags.* from (
      select member_id, 'painStop'::text as kind, id as subject_id, created_at as since
        from pain_reports where reviewed_date is null
      union all
      select member_id, 'inactive', member_id::text, inactive_since_date::timestamptz
        from activity_summaries left join activity_reviews using (member_id)
        where inactive_since_date is not null
          and (inactivity_review_date is null or inactivity_review_date <= inactive_since_date)
      union all
      select member_id, 'rejectedReps', member_id::text, (rejected_reps ->> 'sinceDate')::timestamptz
        from activity_summaries where rejected_reps is not null
      union all
      select member_id, 'newAssessment', id, created_at
        from assessments where reviewed_at is null
      union all
      select member_id, 'overdueAssessment', id::text, due_date::timestamptz
        from assessment_tasks where completed_at is null and reviewed_at is null and due_date < ${today}
      union all
      select member_id, 'expiringInvite', id::text, expires_at
        from invites where department_id = ${departmentId} and status = 'issued' and reviewed_at is null
          and expires_at < ${now}::timestamptz + make_interval(days => ${INVITE_EXPIRY_NOTICE_DAYS})
    ) as flags
    join members on members.id = flags.member_id
    where members.department_id = ${departmentId} and members.is_active`;
}

/** Selects (member_id, kind_index): the lowest index in `ATTENTION_KINDS` among each flagged member's flags. */
export function selectFirstAttentionKinds(context: StaffContext): SQL {
  return sql`
    select member_id, min(array_position(${sql.param(ATTENTION_KINDS)}::text[], kind)) - 1 as kind_index
    from (${selectAttentionFlags(context)}) as flags
    group by member_id`;
}
