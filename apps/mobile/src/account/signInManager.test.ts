import { expect, it } from 'vitest';
import { launchApp, launchSeededApp } from '../../test/data/launchSeededApp';
import { throwDiskFullError } from '../../test/data/storageFaults';
import { createErrorResponse } from '../../test/data/stubApi';
import { createTestServices } from '../../test/fakes/testServices';
import { openAppData } from '../data/openAppData';

it('stays signed in after a cold start in airplane mode', async () => {
  const { services } = await launchSeededApp();
  services.connectivity.setValue(false);

  const appData = await openAppData(services);

  expect(appData.account.getState()).toEqual({ kind: 'ready' });
});

it('clears credentials that the keychain kept across a reinstall', async () => {
  const services = await createTestServices();
  await services.tokenStore.saveCredentials({ userId: 'account1', token: 'token1', refreshToken: 'refreshToken1' });

  const appData = await openAppData(services);

  expect(appData.account.getState()).toEqual({ kind: 'signedOut', reason: null });
  expect(await services.tokenStore.loadCredentials()).toBeNull();
});

it('stays signed out when the keychain failed to delete the credentials', async () => {
  const { appData, services } = await launchSeededApp();
  services.tokenStore.clearCredentials = () => Promise.reject(new Error('The keychain is locked'));
  await appData.account.signOut();

  const relaunchedData = await openAppData(services);

  expect(relaunchedData.account.getState()).toEqual({ kind: 'signedOut', reason: null });
});

it('remembers the reason for a sign-out at the next launch', async () => {
  const { member, services, api } = await launchSeededApp();
  api.handleRequest = () => createErrorResponse(403, 'inviteRevoked');
  await member.syncNow();

  const relaunchedData = await openAppData(services);

  expect(relaunchedData.account.getState()).toEqual({ kind: 'signedOut', reason: 'inviteRevoked' });
});

it('accepts the safety notice offline', async () => {
  const { appData, member, services } = await launchSeededApp({ profile: { safetyAcceptedVersion: 0 } });
  services.connectivity.setValue(false);
  expect(appData.account.getState()).toEqual({ kind: 'safetyNoticeDue' });

  member.acceptSafetyNotice();

  expect(appData.account.getState()).toEqual({ kind: 'ready' });
});

it('signs out after deleting the account when the vacuum fails', async () => {
  const { services } = await launchSeededApp();
  const database = services.databaseFile.openDatabase();
  services.databaseFile.openDatabase = () => database;
  const { appData } = await launchApp(services);
  database.run = throwDiskFullError;

  await appData.account.deleteAccount();

  expect(appData.account.getState()).toEqual({ kind: 'signedOut', reason: null });
});
