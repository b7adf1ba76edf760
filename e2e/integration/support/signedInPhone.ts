import type { EmailAndPassword } from '../../../apps/mobile/src/account/Account';
import type { AppData } from '../../../apps/mobile/src/data/AppData';
import type { MemberData } from '../../../apps/mobile/src/data/MemberData';
import { openAppData } from '../../../apps/mobile/src/data/openAppData';
import type { Services } from '../../../apps/mobile/src/services/Services';
import { waitForSync } from '../../../apps/mobile/test/data/launchSeededApp';
import { storeSignIn } from '../../../apps/mobile/test/data/seedSignedInMember';
import { createTestServices } from '../../../apps/mobile/test/fakes/testServices';
import type { TestAccount } from '../../../apps/server/test/support/factories';
import type { TestServer } from '../../../apps/server/test/support/testServer';
import { createInjectedFetch } from './injectedFetch';

/** A fresh install that talks to `server`. */
export async function installApp(server: TestServer) {
  const services = await createTestServices({ fetch: createInjectedFetch(server) });
  return { services, appData: await openAppData(services) };
}

/** Signs in and waits for the first sync. */
export async function signInMember(appData: AppData, account: EmailAndPassword): Promise<MemberData> {
  const result = await appData.account.signIn(account);
  const member = appData.getMemberData();
  if (!member) throw new Error(`Expected signedIn, received ${result.kind}`);
  await waitForSync(appData);
  return member;
}

export async function installAndSignIn(server: TestServer, account: EmailAndPassword) {
  const phone = await installApp(server);
  return { ...phone, member: await signInMember(phone.appData, account) };
}

/** Stores the account's existing tokens on the phone, which avoids the cost of verifying a password. */
export async function copySignIn({ server }: TestServer, account: TestAccount, services: Services): Promise<void> {
  const response = await server.inject({ url: '/me', headers: account.headers });
  await storeSignIn(services, { token: account.token, refreshToken: account.refreshToken, profile: response.json() });
}
