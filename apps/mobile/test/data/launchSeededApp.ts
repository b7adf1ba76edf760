import type { AppData } from '../../src/data/AppData';
import type { MemberData } from '../../src/data/MemberData';
import { openAppData } from '../../src/data/openAppData';
import type { Services } from '../../src/services/Services';
import type { FakeServices } from '../fakes/fakeServices';
import { createTestServices } from '../fakes/testServices';
import { createSampleSyncPage, seedSignedInMember, type MemberSeed } from './seedSignedInMember';
import { createStubApi, type StubApi } from './stubApi';

interface LaunchedApp {
  appData: AppData;
  member: MemberData;
}

/** Resolves when no sync is running or queued. Rejects when the status cannot be read, as after a simulated kill. */
export function waitForSync(appData: AppData): Promise<void> {
  return new Promise((resolve, reject) => {
    function resolveIfIdle(): void {
      try {
        if (appData.getMemberData()?.getSyncStatus().isSyncing) return;
        resolve();
      } catch (error) {
        reject(error);
      }
      unsubscribe();
    }
    const unsubscribe = appData.subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}

/** Opens the data of a phone that is signed in, and waits for the sync at launch. */
export async function launchApp(services: Services): Promise<LaunchedApp> {
  const appData = await openAppData(services);
  const member = appData.getMemberData();
  if (!member) throw new Error('Expected a signed-in member at launch');
  await waitForSync(appData);
  return { appData, member };
}

export async function launchSeededApp(
  seed: MemberSeed = {},
): Promise<LaunchedApp & { services: FakeServices; api: StubApi }> {
  const { profile, excusedRanges, assessmentTasks } = { ...seed, ...createSampleSyncPage(seed) };
  const api = createStubApi(createSampleSyncPage({ profile, excusedRanges, assessmentTasks, scheduleActivations: [] }));
  const services = await createTestServices({ fetch: api.fetch });
  await seedSignedInMember(services, seed);
  const app = await launchApp(services);
  api.requests = [];
  return { ...app, services, api };
}
