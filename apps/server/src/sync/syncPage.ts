import { MAX_PAGE_SIZE, type SyncPage, type SyncQuery } from '@fitness/api-contract';
import { listAssessments, listOpenAssessmentTasks } from '../assessments/assessmentQueries';
import type { SignedInMember } from '../auth/memberAccess';
import type { Database } from '../database/database';
import { listProgramActivations, listScheduleActivations } from '../history/activationQueries';
import type { RevisionRange } from '../history/revisions';
import { listPainReports } from '../painReports/painReportQueries';
import { getProfile } from '../profile/profileQueries';
import { listExcusedRanges, listPrograms } from '../programs/programQueries';
import { listSessions } from '../sessions/sessionQueries';

function getPageRange({ memberId, revision }: SignedInMember, cursor: number): RevisionRange {
  // A cursor is ahead of the revision after the database has been restored from a backup.
  const afterRevision = cursor > revision ? 0 : cursor;
  return { memberId, afterRevision, lastRevision: Math.min(afterRevision + MAX_PAGE_SIZE, revision) };
}

export async function readSyncPage(
  database: Database,
  member: SignedInMember,
  { cursor = 0, programVersion = 0 }: SyncQuery,
): Promise<SyncPage> {
  const { memberId } = member;
  const range = getPageRange(member, cursor);
  const hasChanges = range.lastRevision > range.afterRevision;
  return {
    profile: await getProfile(database, memberId),
    openAssessmentTasks: await listOpenAssessmentTasks(database, memberId),
    excusedRanges: await listExcusedRanges(database, memberId),
    programs: await listPrograms(database, memberId, programVersion),
    programActivations: hasChanges ? await listProgramActivations(database, range) : [],
    scheduleActivations: hasChanges ? await listScheduleActivations(database, range) : [],
    sessions: hasChanges ? await listSessions(database, range) : [],
    assessments: hasChanges ? await listAssessments(database, range) : [],
    painReports: hasChanges ? await listPainReports(database, range) : [],
    cursor: range.lastRevision,
    hasMore: range.lastRevision < member.revision,
  };
}
