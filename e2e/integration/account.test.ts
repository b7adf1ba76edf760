import { describe, expect, it } from 'vitest';
import { openAppData } from '../../apps/mobile/src/data/openAppData';
import { waitForSync } from '../../apps/mobile/test/data/launchSeededApp';
import { createSampleSession } from '../../apps/mobile/test/data/sampleRecords';
import type { FakeServices } from '../../apps/mobile/test/fakes/fakeServices';
import {
  createSignedInMember,
  createTestEmail,
  createTestInvite,
  createTestMember,
  revokeTestInvite,
  TEST_PASSWORD,
} from '../../apps/server/test/support/factories';
import { useTestServer } from '../../apps/server/test/support/useTestServer';
import { failRequest } from './support/injectedFetch';
import { listServerRecords } from './support/serverRecords';
import { installAndSignIn, installApp, signInMember } from './support/signedInPhone';

const YEAR_MS = 365 * 86_400_000;

const server = useTestServer();

async function createInvite(overrides = {}) {
  return createTestInvite(server, await createTestMember(server), overrides);
}

async function signInNewMember() {
  const account = await createSignedInMember(server);
  return { account, ...(await installAndSignIn(server, account)) };
}

describe('redeeming a code', () => {
  it.each([
    [{}, { kind: 'redeemed', departmentName: 'Example Valley Fire' }],
    [{ status: 'redeemed' }, { kind: 'inviteUsed' }],
    [{ status: 'revoked' }, { kind: 'inviteRevoked' }],
    [{ expiresAt: new Date('2027-01-01') }, { kind: 'inviteExpired' }],
  ])('for an invite with %o returns %o', async (overrides, expectedResult) => {
    const { code } = await createInvite(overrides);
    const { appData } = await installApp(server);

    expect(await appData.account.redeemInvite(code)).toEqual(expectedResult);
  });

  it('accepts a code that is pasted as " k7m4-rx92 "', async () => {
    await createInvite({ code: 'K7M4RX92' });
    const { appData } = await installApp(server);

    expect(await appData.account.redeemInvite(' k7m4-rx92 ')).toMatchObject({ kind: 'redeemed' });
  });
});

it('signs in only one of two phones that race on one code', async () => {
  const { code } = await createInvite();
  const phones = [await installApp(server), await installApp(server)];

  const results = await Promise.all(
    phones.map(({ appData }) => appData.account.signUp({ code, email: createTestEmail(), password: TEST_PASSWORD })),
  );

  expect(results.map(({ kind }) => kind).sort()).toEqual(['inviteUsed', 'signedIn']);
});

it('ends the sign-in on another phone after a password reset', async () => {
  const { account, appData, member } = await signInNewMember();
  const { email } = account;
  const otherAccount = (await installApp(server)).appData.account;
  await otherAccount.requestPasswordReset(email);
  await otherAccount.resetPassword({ email, code: await server.readEmailedCode(email), password: 'a-new-password' });

  await member.syncNow();

  expect(appData.account.getState()).toEqual({ kind: 'signedOut', reason: 'signInExpired' });
});

it('keeps a record through a revocation and uploads it after sign-up with a reissued code', async () => {
  const { account, appData, member } = await signInNewMember();
  await revokeTestInvite(server, account.invite);
  member.saveSession(createSampleSession({ id: 's1' }));
  await waitForSync(appData);
  expect(appData.account.getState()).toEqual({ kind: 'signedOut', reason: 'inviteRevoked' });

  const { code } = await createTestInvite(server, account.member);
  await appData.account.signUp({ code, email: account.email, password: account.password });
  await waitForSync(appData);

  expect(await listServerRecords(server, account)).toMatchObject([{ id: 's1' }]);
});

describe('after a sign-out with a pending record', () => {
  async function signOutWithPendingSession() {
    const phone = await signInNewMember();
    phone.member.saveSession(createSampleSession({ id: 's1' }));
    await phone.appData.account.signOut();
    return phone;
  }

  it("uploads it at the same member's next sign-in", async () => {
    const { account, appData } = await signOutWithPendingSession();

    await signInMember(appData, account);

    expect(await listServerRecords(server, account)).toMatchObject([{ id: 's1' }]);
  });

  it('neither shows nor uploads it for another member', async () => {
    const { account, appData } = await signOutWithPendingSession();
    const otherAccount = await createSignedInMember(server);

    const otherMember = await signInMember(appData, otherAccount);

    expect([otherMember.listRecentSessions(10), otherMember.getSyncLog().outboxItems]).toEqual([[], []]);
    expect([await listServerRecords(server, account), await listServerRecords(server, otherAccount)]).toEqual([[], []]);
  });
});

describe('deleting the account', () => {
  function readStorageText({ databaseFile, journalFiles }: FakeServices): string {
    const journalTexts = journalFiles.listFileNames().map((fileName) => fileName + journalFiles.readFile(fileName));
    return Buffer.from(databaseFile.readBytes() ?? []).toString('latin1') + journalTexts.join();
  }

  function interceptDeletion(
    services: FakeServices,
    handleDeletion: (sendRequest: () => Promise<Response>) => Promise<Response>,
  ) {
    const { fetch } = services;
    services.fetch = (request) => (request.method === 'DELETE' ? handleDeletion(() => fetch(request)) : fetch(request));
  }

  it("leaves none of the member's data on the server or in the phone's files", async () => {
    const { account, appData, member, services } = await signInNewMember();
    member.saveSession(createSampleSession());
    await waitForSync(appData);

    await appData.account.deleteAccount();

    expect(await listServerRecords(server, account)).toEqual([]);
    expect(readStorageText(services)).not.toMatch(/Alex Sample|example\.org|repsVerified/);
  });

  it('needs a connection', async () => {
    const { appData, services } = await signInNewMember();
    services.connectivity.setValue(false);

    const result = await appData.account.deleteAccount();

    expect([result, appData.account.getState()]).toEqual([{ kind: 'offline' }, { kind: 'ready' }]);
  });

  it('is not reported as done when the sign-in has expired', async () => {
    const { appData } = await signInNewMember();
    server.clock.advanceBy(YEAR_MS);

    const result = await appData.account.deleteAccount();

    expect([result, appData.account.getState()]).toEqual([
      { kind: 'failed' },
      { kind: 'signedOut', reason: 'signInExpired' },
    ]);
  });

  it('is not reported as done when the sign-in expires after an offline attempt', async () => {
    const { appData, services } = await signInNewMember();
    const { fetch } = services;
    services.fetch = failRequest;
    await appData.account.deleteAccount();
    services.fetch = fetch;
    server.clock.advanceBy(YEAR_MS);

    expect(await appData.account.deleteAccount()).toEqual({ kind: 'failed' });
  });

  it('erases the local copy, with its pending records, at the next sync when the response was lost', async () => {
    const { appData, member, services } = await signInNewMember();
    const { fetch } = services;
    services.fetch = failRequest;
    member.saveSession(createSampleSession());
    await waitForSync(appData);
    services.fetch = fetch;
    interceptDeletion(services, (sendRequest) => sendRequest().then(failRequest));
    await appData.account.deleteAccount();

    await member.syncNow();

    expect(readStorageText(services)).not.toMatch(/Alex Sample|repsVerified/);
  });

  it('is reported as done by a second attempt when the first response was lost', async () => {
    const { appData, services } = await signInNewMember();
    interceptDeletion(services, (sendRequest) => sendRequest().then(failRequest));
    await appData.account.deleteAccount();

    expect(await appData.account.deleteAccount()).toEqual({ kind: 'deleted' });
  });

  it('erases the local copy at the next launch when the app was killed before the response', async () => {
    const { appData, services } = await signInNewMember();
    await new Promise((resolve) => {
      interceptDeletion(services, (sendRequest) => {
        resolve(sendRequest());
        return new Promise(() => {});
      });
      void appData.account.deleteAccount();
    });

    await waitForSync(await openAppData(services));

    expect(readStorageText(services)).not.toContain('Alex Sample');
  });

  it('keeps a record that was saved after a failed attempt when the sign-in then expires', async () => {
    const { account, appData, member, services } = await signInNewMember();
    interceptDeletion(services, failRequest);
    await appData.account.deleteAccount();
    server.clock.advanceBy(YEAR_MS);
    member.saveSession(createSampleSession({ id: 's1' }));
    await waitForSync(appData);

    await signInMember(appData, account);

    expect(await listServerRecords(server, account)).toMatchObject([{ id: 's1' }]);
  });
});
