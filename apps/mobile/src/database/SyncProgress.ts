import type { IsoDateTime } from '@fitness/programs';

/** Sync bookkeeping for one member. It is not journaled, so a rebuilt database downloads all history again. */
export interface SyncProgress {
  lastSyncedAt: IsoDateTime | null;
  repairedAt: IsoDateTime | null;
  /** The cursor of the last stored `GET /sync` page. */
  cursor: number;
  /** During a reconciliation, the keys of the local entries that no downloaded page has held yet. */
  unconfirmedKeys: string[];
  /** True from just before `DELETE /me` until the next complete sync, sign-in or saved record. */
  isDeletionUnconfirmed: boolean;
}
