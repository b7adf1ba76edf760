import type { Profile } from '@fitness/api-contract';
import type {
  Assessment,
  AssessmentTask,
  DateRange,
  DayBoundary,
  IsoDate,
  IsoDateTime,
  PainReport,
  Program,
  Session,
  TrainingHistory,
} from '@fitness/programs';
import type { LocalPreferences } from '../database/localPreferences';
import type { ProfileSettings } from '../database/profileTypes';
import type { OutboxItem, StoredAssessment, StoredSession, SyncLogEntry } from '../database/recordTypes';
import type { SyncError } from '../sync/SyncError';

/** After `failed` (for example on a full disk) the same call can be repeated. */
export type SaveResult = { kind: 'saved' } | { kind: 'failed' };

export type SyncedPreferences = Omit<ProfileSettings, 'safetyAcceptedVersion'>;

export interface SyncStatus {
  isSyncing: boolean;
  /** Null until a sync has completed on this database, so history may still be missing. */
  lastSyncedAt: IsoDateTime | null;
  /** Why the latest sync did not complete. */
  lastError: SyncError | null;
  /** Records that the server does not have yet, including those in `failedCount`. */
  pendingCount: number;
  failedCount: number;
}

export interface SyncLog {
  /** When the database was last rebuilt. */
  repairedAt: IsoDateTime | null;
  outboxItems: OutboxItem[];
  /** Newest first. */
  entries: SyncLogEntry[];
}

export interface MemberQueries {
  getProfile: () => Profile;
  getLocalPreferences: () => LocalPreferences;
  getDayBoundary: () => DayBoundary;
  getToday: () => IsoDate;
  /** Holds the sessions of `range`, and everything else that applies from `range.startDate` onward. */
  getHistory: (range: DateRange) => TrainingHistory;
  getStreak: () => number;
  findProgram: (version: number) => Program | null;
  findSession: (sessionId: string) => StoredSession | null;
  /** Oldest first. */
  listSessions: (range: DateRange) => StoredSession[];
  /** Newest first. */
  listRecentSessions: (limit: number, offset?: number) => StoredSession[];
  /** Newest first. */
  listAssessments: () => StoredAssessment[];
  /** Tasks with no assessment on this phone, earliest due date first. */
  listOpenTasks: () => AssessmentTask[];
  getSyncLog: () => SyncLog;
}

export interface MemberCommands {
  acceptSafetyNotice: () => SaveResult;
  updatePreferences: (changes: Partial<SyncedPreferences>) => SaveResult;
  updateLocalPreferences: (changes: Partial<LocalPreferences>) => SaveResult;
  /** The next launch saves the checkpoint as an interrupted session, unless `saveSession` replaced it. */
  saveCheckpoint: (session: Omit<Session, 'endReason' | 'stopDetail'>) => SaveResult;
  saveSession: (session: Session) => SaveResult;
  saveAssessment: (assessment: Omit<Assessment, 'checksum'>) => SaveResult;
  /** Saving the same id again replaces the report's body area and score. */
  savePainReport: (painReport: Omit<PainReport, 'reviewedDate'>) => SaveResult;
}

/** One member's data on this phone. Reads and writes are synchronous and need no network. */
export interface MemberData extends MemberQueries, MemberCommands {
  /** Defers new program versions and shift schedules until the returned function is called. */
  holdProgramActivation: () => () => void;
  getSyncStatus: () => SyncStatus;
  /** Ignores the backoff and retries failed records. It never rejects: the outcome is in `getSyncStatus`. */
  syncNow: () => Promise<void>;
}
