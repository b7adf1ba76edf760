import { seedSignedInMember, type MemberSeed } from './data/seedSignedInMember';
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
