import { seedSignedInMember, type MemberSeed } from './data/seedSignedInMember';
import { destroyDatabase } from './data/storageFaults';
import type { FakeServices, FakeServicesOptions } from './fakes/fakeServices';
import { createTestServices } from './fakes/testServices';
import { renderApp } from './renderApp';

export async function renderSignedInApp(
  url: string,
  seed: MemberSeed,
  options: Partial<FakeServicesOptions> = {},
): Promise<FakeServices> {
  const services = await createTestServices(options);
  await seedSignedInMember(services, seed);
  await renderApp({ services, url });
  return services;
}

/** Renders the app offline after a database rebuild: the program is restored, and the history is still on the server. */
export async function renderRecoveredApp(url: string, seed: MemberSeed): Promise<void> {
  const services = await createTestServices();
  await seedSignedInMember(services, seed);
  destroyDatabase(services);
  await renderApp({ services, url });
}
