import type { Clock } from '../services/Clock';
import type { Database, FileStore } from '../services/storage';

/** The database and its journal. An operation that fails because of corruption is repeated once, after a rebuild. */
export interface LocalStore {
  files: FileStore;
  read: <Result>(operation: (database: Database) => Result) => Result;
  /** Runs `operation` in one transaction, then notifies subscribers. */
  write: <Result>(operation: (transaction: Database) => Result) => Result;
  /** As `write`, for changes to anything in a `MemberSnapshot`. It also updates the journal. */
  writeMember: (userId: string, operation: (transaction: Database) => void) => void;
  eraseMember: (userId: string) => void;
}

/** What reading and writing one member's data requires. */
export interface MemberStorage {
  userId: string;
  store: LocalStore;
  clock: Clock;
}
