export interface LedgerEntry {
  /** The content of the last save that the app confirmed, and of every later save that a kill interrupted. */
  allowedContents: object[];
  isConfirmed: boolean;
  /** Whether every copy on the phone was damaged with no complete launch in between. */
  isLossPossible: boolean;
  isReportedLost: boolean;
}

/** What the simulation knows about each record, independently of the app's own storage. */
export class RecordLedger {
  readonly entries = new Map<string, LedgerEntry>();
  /** Whether both copies of the profile were damaged, after which the member has to sign in again. */
  isSignOutPossible = false;
  private isDatabaseDamaged = false;
  private damagedFileNames: string[] = [];
  private uncommittedRecordIds: string[] = [];

  private hasDatabaseCopy(fileName: string): boolean {
    const isUncommitted = this.uncommittedRecordIds.some((recordId) => fileName.includes(`.${recordId}.`));
    return !this.isDatabaseDamaged && !isUncommitted && !fileName.endsWith('.checkpoint');
  }

  recordSave(recordId: string, content: object, isConfirmed: boolean): void {
    const entry = this.entries.get(recordId) ?? {
      allowedContents: [],
      isConfirmed,
      isLossPossible: false,
      isReportedLost: false,
    };
    entry.allowedContents = isConfirmed ? [content] : [...entry.allowedContents, content];
    entry.isConfirmed ||= isConfirmed;
    this.entries.set(recordId, entry);
    if (!isConfirmed) this.uncommittedRecordIds.push(recordId);
  }

  recordDamage(isDatabaseDamaged: boolean, damagedFileNames: string[]): void {
    this.isDatabaseDamaged ||= isDatabaseDamaged;
    this.damagedFileNames.push(...damagedFileNames);
    const lastCopyNames = this.damagedFileNames.filter((name) => !this.hasDatabaseCopy(name));
    this.isSignOutPossible ||= lastCopyNames.some((name) => name.endsWith('.member'));
    for (const [recordId, entry] of this.entries) {
      entry.isLossPossible ||= lastCopyNames.some((name) => name.includes(`.${recordId}.`));
    }
  }

  recordCompleteLaunch(lostRecordIds: string[]): void {
    this.isSignOutPossible = false;
    this.isDatabaseDamaged = false;
    this.damagedFileNames = [];
    this.uncommittedRecordIds = [];
    for (const [recordId, entry] of this.entries) entry.isReportedLost ||= lostRecordIds.includes(recordId);
  }
}
