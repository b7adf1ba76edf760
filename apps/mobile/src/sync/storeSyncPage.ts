import type { SyncPage } from '@fitness/api-contract';
import { dequal } from 'dequal';
import { upsertActivations } from '../database/repositories/activations';
import { insertAssessment } from '../database/repositories/assessments';
import { hasOutboxItem } from '../database/repositories/outbox';
import { upsertPainReport } from '../database/repositories/painReports';
import { insertPrograms } from '../database/repositories/programs';
import { insertSession } from '../database/repositories/sessions';
import { invalidateStreakSnapshot } from '../database/repositories/streakSnapshots';
import { appendSyncLogEntry, listSyncLogEntries } from '../database/repositories/syncLog';
import { updateSyncProgress } from '../database/repositories/syncProgress';
import { getUser, storeServerProfile, updateUser } from '../database/repositories/users';
import type { Database } from '../services/storage';
import { reconcilePage } from './reconciliation';

/** A record that was logged as lost is not lost if it had reached the server before its copies were destroyed. */
function resolveLostEntries(database: Database, userId: string, page: SyncPage): void {
  // Without details, the server's pain report may be an earlier state of the lost one.
  const detailedReports = page.painReports.filter(({ bodyArea, score }) => bodyArea !== null || score !== null);
  const recordIds = new Set([...page.sessions, ...page.assessments, ...detailedReports].map(({ id }) => id));
  for (const entry of listSyncLogEntries(database, userId)) {
    if (entry.outcome === 'lost' && recordIds.has(entry.recordId)) {
      appendSyncLogEntry(database, { ...entry, outcome: 'alreadyOnServer' });
    }
  }
}

/** Stores one `GET /sync` page with its cursor. Local changes that await upload take precedence. */
export function storeSyncPage(database: Database, page: SyncPage): void {
  const { authUid: userId, signUpDate } = page.profile;
  storeServerProfile(database, page.profile);
  const { excusedRanges, unsyncedActivations } = getUser(database, userId);
  updateUser(database, userId, { excusedRanges: page.excusedRanges, assessmentTasks: page.openAssessmentTasks });
  if (!dequal(excusedRanges, page.excusedRanges)) invalidateStreakSnapshot(database, userId, signUpDate);

  reconcilePage(database, userId, page);
  insertPrograms(database, userId, page.programs);
  upsertActivations(database, userId, page);
  upsertActivations(database, userId, unsyncedActivations);

  for (const session of page.sessions) insertSession(database, userId, session);
  for (const assessment of page.assessments) insertAssessment(database, userId, assessment);
  for (const painReport of page.painReports) {
    if (!hasOutboxItem(database, userId, painReport.id)) upsertPainReport(database, userId, painReport);
  }
  resolveLostEntries(database, userId, page);
  updateSyncProgress(database, userId, { cursor: page.cursor });
}
