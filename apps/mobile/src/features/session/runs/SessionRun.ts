import type { IsoDate } from '@fitness/programs';
import type { SaveResult } from '../../../data/MemberData';
import type { SessionStore } from '../store/sessionStore';

/** A program session or an assessment. Both use the same reducer and screens, and differ in what they save. */
export interface SessionRun {
  store: SessionStore;
  /** Null for an assessment, which counts for no day. */
  programDate: IsoDate | null;
  /** Null for an assessment. */
  sessionId: string | null;
  saveCheckpoint?: () => SaveResult;
  /** Saves the record of the store's current state. The call can be repeated. */
  saveRecord: () => SaveResult;
}
