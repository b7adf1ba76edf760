import { expect, it } from 'vitest';
import { launchSeededApp, waitForSync } from '../../test/data/launchSeededApp';
import { createSampleSession } from '../../test/data/sampleRecords';
import { failInserts } from '../../test/data/storageFaults';
import { createErrorResponse } from '../../test/data/stubApi';

async function saveSessionDuringOutage() {
  const app = await launchSeededApp();
  app.api.handleRequest = () => createErrorResponse(503, 'serviceUnavailable');
  app.member.saveSession(createSampleSession({ id: 's1' }));
  await waitForSync(app.appData);
  return app;
}

it('retries after 30 s, 2 min, 10 min and then hourly', async () => {
  const { appData, services, api } = await saveSessionDuringOutage();
  const retrySeconds = [];

  for (let elapsedSeconds = 30; elapsedSeconds <= 8000; elapsedSeconds += 30) {
    api.requests = [];
    services.clock.advanceBy(30_000);
    await waitForSync(appData);
    if (api.requests.length > 0) retrySeconds.push(elapsedSeconds);
  }

  expect(retrySeconds).toEqual([30, 150, 750, 4350, 7950]);
});

it('keeps to the backoff when the app returns to the foreground', async () => {
  const { appData, services, api } = await saveSessionDuringOutage();

  services.appLifecycle.setValue(true);
  await waitForSync(appData);

  expect(api.listRequests('POST /sessions')).toHaveLength(1);
});

it('ignores the backoff on "Sync now"', async () => {
  const { member, api } = await saveSessionDuringOutage();
  api.handleRequest = null;

  await member.syncNow();

  expect(member.getSyncStatus()).toMatchObject({ pendingCount: 0, lastError: null });
});

it('does not postpone the scheduled retry when "Sync now" fails', async () => {
  const { member } = await saveSessionDuringOutage();

  await member.syncNow();

  expect(member.getSyncLog().outboxItems).toMatchObject([{ nextTryAt: '2027-01-14T22:20:30.000Z' }]);
});

it('uploads at once on reconnect', async () => {
  const { member, appData, services } = await launchSeededApp();
  services.connectivity.setValue(false);
  member.saveSession(createSampleSession({ id: 's1' }));
  await waitForSync(appData);

  services.connectivity.setValue(true);
  await waitForSync(appData);

  expect(member.findSession('s1').syncState).toBe('synced');
});

it('syncs when the app returns to the foreground', async () => {
  const { appData, services, api } = await launchSeededApp();

  services.appLifecycle.setValue(true);
  await waitForSync(appData);

  expect(api.requests).toMatchObject([{ route: 'GET /sync' }]);
});

it('runs one further sync for any number of requests during a sync', async () => {
  const { member, appData, api } = await launchSeededApp();
  api.handleRequest = () => {
    api.handleRequest = null;
    for (let index = 0; index < 5; index += 1) void member.syncNow();
  };

  void member.syncNow();
  await waitForSync(appData);

  expect(api.listRequests('GET /sync')).toHaveLength(2);
});

it('keeps the time of the last complete sync after a failed one', async () => {
  const { member, services } = await launchSeededApp();
  services.clock.advanceBy(60_000);
  services.connectivity.setValue(false);

  await member.syncNow();

  expect(member.getSyncStatus()).toMatchObject({ lastSyncedAt: '2027-01-14T22:20:00.000Z', lastError: 'offline' });
});

it('retries after 30 s when the acknowledgement of an upload cannot be stored', async () => {
  const { member, appData, services } = await launchSeededApp();
  const restoreInserts = failInserts(services, 'sync_log_entries');
  member.saveSession(createSampleSession());
  await waitForSync(appData);
  expect(member.getSyncStatus()).toMatchObject({ pendingCount: 1, lastError: 'storageError' });

  restoreInserts();
  services.clock.advanceBy(30_000);
  await waitForSync(appData);

  expect(member.getSyncStatus()).toMatchObject({ pendingCount: 0, lastError: null });
});
