import type { Assessment, IsoDateTime, PainReport, Session } from '@fitness/programs';
import type { SyncError } from '../sync/SyncError';

export const RECORD_KINDS = ['session', 'assessment', 'painReport'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** A record that the phone creates and uploads. */
export type TaggedRecord =
  | { kind: 'session'; record: Session }
  | { kind: 'assessment'; record: Assessment }
  | { kind: 'painReport'; record: PainReport };

/** Identifies and describes a record without its content, which may be unreadable. */
export interface RecordReference {
  userId: string;
  kind: RecordKind;
  recordId: string;
  /** An assessment's `typeId`, or the `programDate` of any other record. */
  subject: string;
}

export type SyncState = 'pending' | 'synced' | 'failed';

export type StoredSession = Session & { syncState: SyncState };
export type StoredAssessment = Assessment & { syncState: SyncState };

export interface OutboxItem extends RecordReference {
  id: string;
  syncState: Exclude<SyncState, 'synced'>;
  attempts: number;
  lastError: SyncError | null;
  nextTryAt: IsoDateTime;
  /** Whether the record was copied from the journal into a rebuilt database. */
  isRecovered: boolean;
}

export type SyncOutcome = 'sent' | 'alreadyOnServer' | 'recovered' | 'lost';

export interface SyncLogEntry extends RecordReference {
  outcome: SyncOutcome;
  loggedAt: IsoDateTime;
}

export function createRecordReference(userId: string, { kind, record }: TaggedRecord): RecordReference {
  return { userId, kind, recordId: record.id, subject: kind === 'assessment' ? record.typeId : record.programDate };
}
