import type { AppData } from '../../../apps/mobile/src/data/AppData';
import { openAppData } from '../../../apps/mobile/src/data/openAppData';
import { waitForSync } from '../../../apps/mobile/test/data/launchSeededApp';
import type { FakeServices } from '../../../apps/mobile/test/fakes/fakeServices';
import type { TestAccount } from '../../../apps/server/test/support/factories';
import { applyFileDamage, type FileDamage } from '../support/fileDamage';
import { AppProcess } from './AppProcess';
import { applyNetworkFault } from './networkFaults';
import { RecordLedger } from './RecordLedger';
import type { Step } from './schedule';

/** A phone whose network, process and files fail on request. */
export class SimulatedPhone {
  readonly ledger = new RecordLedger();
  private networkFaults: Step['networkFaults'] = [null];
  private requestCount = 0;
  private damagedBytes: Uint8Array = new Uint8Array();
  private process: AppProcess;
  private appData: AppData | null = null;

  constructor(
    readonly services: FakeServices,
    private readonly account: TestAccount,
    private readonly countEvent: (eventName: string) => void,
  ) {
    this.process = this.createProcess();
  }

  private createProcess(): AppProcess {
    return new AppProcess({ ...this.services, fetch: (request) => this.sendRequest(request) });
  }

  private sendRequest(request: Request): Promise<Response> {
    if (request.url.endsWith('/auth/refresh')) this.countEvent('tokenRefresh');
    const fault = this.networkFaults[this.requestCount++ % this.networkFaults.length];
    if (!fault || request.url.endsWith('/auth/signin')) return this.services.fetch(request);
    this.countEvent(fault);
    return applyNetworkFault(fault, () => this.services.fetch(request), this.services.clock);
  }

  private async launchApp(): Promise<AppData> {
    const appData = await openAppData(this.process.services);
    if (!appData.getMemberData()) {
      if (!this.ledger.isSignOutPossible) throw new Error('Signed out, although a copy of the profile was intact');
      this.countEvent('repeatedSignIn');
      await appData.account.signIn(this.account);
    }
    const member = appData.getMemberData();
    if (!member) throw new Error('The sign-in failed');
    const lostEntries = member.getSyncLog().entries.filter(({ outcome }) => outcome === 'lost');
    this.ledger.recordCompleteLaunch(lostEntries.map(({ recordId }) => recordId));
    await waitForSync(appData);
    return appData;
  }

  private readDatabaseBytes(): Uint8Array {
    try {
      return this.services.databaseFile.readBytes() ?? new Uint8Array();
    } catch {
      // sql.js cannot export a damaged file, which remains when the app is killed before it rebuilds the database.
      return this.damagedBytes;
    }
  }

  killApp(): void {
    this.process.isKilled = true;
    this.appData?.close();
    this.appData = null;
    this.process = this.createProcess();
  }

  damageFiles(databaseDamage: FileDamage | null, journalDamages: (FileDamage | null)[]): void {
    const { databaseFile, journalFiles } = this.services;
    if (databaseDamage) {
      this.countEvent('databaseDamage');
      this.damagedBytes = applyFileDamage(this.readDatabaseBytes(), databaseDamage);
      databaseFile.deleteDatabase();
      databaseFile.writeBytes(this.damagedBytes);
    }
    const damagedFileNames = [];
    for (const [index, fileName] of journalFiles.listFileNames().reverse().entries()) {
      const damage = journalDamages[index];
      if (!damage) continue;
      this.countEvent('journalDamage');
      const bytes = applyFileDamage(Buffer.from(journalFiles.readFile(fileName)), damage);
      journalFiles.writeFile(fileName, Buffer.from(bytes).toString());
      damagedFileNames.push(fileName);
    }
    this.ledger.recordDamage(databaseDamage !== null, damagedFileNames);
  }

  /** Launches the app unless it is running, calls `useApp`, and waits until sync is idle or the process is killed. */
  async runWithFaults(
    { networkFaults, writeLimit }: Omit<Step, 'action'>,
    useApp: (appData: AppData) => void,
  ): Promise<void> {
    this.networkFaults = networkFaults;
    this.requestCount = 0;
    this.process.remainingWriteCount = writeLimit ?? Infinity;
    try {
      this.appData ??= await this.launchApp();
      if (!this.process.isKilled) useApp(this.appData);
      await waitForSync(this.appData);
    } catch (error) {
      if (!this.process.isKilled) throw error;
    }
    if (!this.process.isKilled) return;
    this.countEvent('processKill');
    this.killApp();
  }
}
