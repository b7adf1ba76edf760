import { MAX_SESSION_DURATION_SECONDS, type SessionUpload } from '@fitness/api-contract';
import { getMemberDate, type ExerciseResult, type IsoDate, type IsoDateTime, type Session } from '@fitness/programs';
import type { SignedInMember } from '../auth/memberAccess';
import type { Database } from '../database/database';
import { listScheduleActivations } from '../history/activationQueries';

function applyResultDefaults(result: SessionUpload['results'][number]): ExerciseResult {
  return {
    exerciseId: result.exerciseId,
    programItemId: result.programItemId ?? null,
    side: result.side ?? null,
    repsPrescribed: result.repsPrescribed ?? result.repsVerified,
    repsVerified: result.repsVerified,
    repsRejected: result.repsRejected ?? 0,
    meanQuality: result.meanQuality ?? 0,
    stageCounts: result.stageCounts ?? [result.repsVerified],
    rejectionCounts: result.rejectionCounts ?? {},
  };
}

function calculateDurationSeconds(startedAt: IsoDateTime, endedAt: IsoDateTime): number {
  const elapsedSeconds = Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 1000);
  return Math.min(Math.max(elapsedSeconds, 0), MAX_SESSION_DURATION_SECONDS);
}

async function calculateProgramDate(
  database: Database,
  { memberId, revision, timeZone }: SignedInMember,
  startedAt: IsoDateTime,
): Promise<IsoDate> {
  const scheduleActivations = await listScheduleActivations(database, {
    memberId,
    afterRevision: 0,
    lastRevision: revision,
  });
  return getMemberDate({ scheduleActivations }, Date.parse(startedAt), timeZone);
}

/** Fills in the fields that an API client may omit. The phone sends them all. */
export async function applySessionDefaults(
  database: Database,
  member: SignedInMember,
  upload: SessionUpload,
  now: Date,
): Promise<Session> {
  const startedAt = upload.startedAt ?? upload.endedAt ?? now.toISOString();
  const endedAt = upload.endedAt ?? startedAt;
  return {
    id: upload.id,
    programVersion: upload.programVersion,
    endReason: upload.endReason,
    stopDetail: upload.stopDetail ?? null,
    muted: upload.muted ?? false,
    startedAt,
    endedAt,
    programDate: upload.programDate ?? (await calculateProgramDate(database, member, startedAt)),
    durationSeconds: upload.durationSeconds ?? calculateDurationSeconds(startedAt, endedAt),
    results: upload.results.map(applyResultDefaults),
  };
}
