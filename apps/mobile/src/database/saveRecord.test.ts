import { describe, expect, it } from 'vitest';
import { launchApp, launchSeededApp, waitForSync } from '../../test/data/launchSeededApp';
import { createSampleSession } from '../../test/data/sampleRecords';
import { damageJournalFiles, failInserts } from '../../test/data/storageFaults';

const SESSION = createSampleSession({ id: 's1' });

describe('when the disk fills between the record and its outbox item', () => {
  it('writes neither and reports the failure', async () => {
    const { member, services } = await launchSeededApp();
    failInserts(services, 'outbox_items');

    const result = member.saveSession(SESSION);

    expect(result).toEqual({ kind: 'failed' });
    expect([member.findSession('s1'), member.getSyncStatus().pendingCount]).toEqual([null, 0]);
  });

  it('uploads the record once after a successful retry', async () => {
    const { member, appData, services, api } = await launchSeededApp();
    const restoreInserts = failInserts(services, 'outbox_items');
    member.saveSession(SESSION);
    restoreInserts();

    member.saveSession(SESSION);
    await waitForSync(appData);

    expect(api.listRequests('POST /sessions')).toMatchObject([{ body: { id: 's1' } }]);
  });
});

describe('a checkpoint', () => {
  const createCheckpoint = (repsVerified: number) => createSampleSession({ id: 's1', results: [{ repsVerified }] });

  it('is not uploaded while its session runs', async () => {
    const { member, api } = await launchSeededApp();

    member.saveCheckpoint(createCheckpoint(3));
    await member.syncNow();

    expect(api.listRequests('POST /sessions')).toEqual([]);
  });

  it('becomes an interrupted session at the next launch', async () => {
    const { member, services } = await launchSeededApp();
    for (const repCount of [1, 2, 3]) member.saveCheckpoint(createCheckpoint(repCount));

    const relaunchedApp = await launchApp(services);

    expect(relaunchedApp.member.listRecentSessions(10)).toMatchObject([
      { endReason: 'userStopped', stopDetail: 'interrupted', results: [{ repsVerified: 3 }], syncState: 'synced' },
    ]);
  });

  it('is replaced by the finished session', async () => {
    const { member, appData, services } = await launchSeededApp();
    member.saveCheckpoint(createCheckpoint(3));
    member.saveSession(SESSION);
    appData.close();

    const relaunchedApp = await launchApp(services);

    expect(relaunchedApp.member.listRecentSessions(10)).toMatchObject([{ endReason: 'completed' }]);
  });

  it('is saved in place of a finished session whose only copy is unreadable', async () => {
    const { member, services } = await launchSeededApp();
    services.connectivity.setValue(false);
    member.saveCheckpoint(createCheckpoint(3));
    const restoreInserts = failInserts(services, 'sessions');
    member.saveSession(SESSION);
    restoreInserts();
    damageJournalFiles(services, '.record');

    const relaunchedApp = await launchApp(services);

    expect(relaunchedApp.member.getSyncLog()).toMatchObject({ outboxItems: [{ recordId: 's1' }], entries: [] });
  });

  it('is reported lost when it is unreadable', async () => {
    const { member, services } = await launchSeededApp();
    member.saveCheckpoint(createCheckpoint(3));
    damageJournalFiles(services, 's1');

    const relaunchedApp = await launchApp(services);

    expect(relaunchedApp.member.getSyncLog().entries).toMatchObject([{ recordId: 's1', outcome: 'lost' }]);
  });
});
