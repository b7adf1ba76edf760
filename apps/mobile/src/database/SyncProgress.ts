import type { IsoDateTime } from '@fitness/programs';

/** Sync bookkeeping for one member. It is not journaled, so a rebuilt database downloads all history again. */
export interface SyncProgress {
  lastSyncedAt: IsoDateTime | null;
  repairedAt: IsoDateTime | null;
  /** The cursor of the last stored `GET /sync` page. */
  cursor: number;
  /** True from a failed `DELETE /me` until a sync or a sign-in shows that the account still exists. */
  isDeletionUnconfirmed: boolean;
}
