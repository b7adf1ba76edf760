import type { Services } from '../../../apps/mobile/src/services/Services';
import type { Database } from '../../../apps/mobile/src/services/storage';

/**
 * One run of the app on a phone's lasting storage. A write is a database commit or deletion, a journal write or
 * deletion, or a keychain update. Once killed, the process has no storage, network or timers.
 */
export class AppProcess {
  isKilled = false;
  remainingWriteCount = Infinity;
  readonly services: Services;

  constructor(phoneServices: Services) {
    const { clock, databaseFile, journalFiles, tokenStore, fetch } = phoneServices;
    this.services = {
      ...phoneServices,
      fetch: this.requireAlive(fetch),
      clock: {
        ...clock,
        setTimeout: (callback, delayMs) => clock.setTimeout(() => this.isKilled || callback(), delayMs),
      },
      databaseFile: {
        openDatabase: this.requireAlive(() => this.countCommits(databaseFile.openDatabase())),
        deleteDatabase: this.countWrites(databaseFile.deleteDatabase),
      },
      journalFiles: {
        ...journalFiles,
        writeFile: this.countWrites(journalFiles.writeFile),
        deleteFile: this.countWrites(journalFiles.deleteFile),
      },
      tokenStore: {
        ...tokenStore,
        saveCredentials: this.countWrites(tokenStore.saveCredentials),
        clearCredentials: this.countWrites(tokenStore.clearCredentials),
      },
    };
  }

  private requireAlive<Arguments extends unknown[], Result>(operation: (...values: Arguments) => Result) {
    return (...values: Arguments): Result => {
      if (this.isKilled) throw new Error('The process was killed');
      return operation(...values);
    };
  }

  private countWrites<Arguments extends unknown[], Result>(operation: (...values: Arguments) => Result) {
    return (...values: Arguments): Result => {
      this.consumeWrite();
      return operation(...values);
    };
  }

  private consumeWrite(): void {
    this.isKilled ||= this.remainingWriteCount === 0;
    if (this.isKilled) throw new Error('The process was killed');
    this.remainingWriteCount -= 1;
  }

  private countCommits(database: Database): Database {
    const runTransaction = database.transaction.bind(database);
    database.transaction = (operation, config) =>
      runTransaction((transaction) => {
        const result = operation(transaction);
        this.consumeWrite();
        return result;
      }, config);
    return database;
  }
}
