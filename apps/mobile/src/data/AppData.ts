import type { Account } from '../account/Account';
import type { Appearance } from '../database/deviceSettings';
import type { Unsubscribe } from '../services/subscription';
import type { MemberData, SaveResult } from './MemberData';

/** Everything between the screens and the server. */
export interface AppData {
  account: Account;
  /** Null while signed out. */
  getMemberData: () => MemberData | null;
  getAppearance: () => Appearance;
  setAppearance: (appearance: Appearance) => SaveResult;
  /** Increases after each write, each change of the account or sync status, and at each day boundary. */
  getRevision: () => number;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Stops timers, subscriptions and sync. */
  close: () => void;
}
