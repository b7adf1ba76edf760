import { expect, it } from 'vitest';
import { launchSeededApp, waitForSync } from '../../../test/data/launchSeededApp';
import { createSampleSession } from '../../../test/data/sampleRecords';
import { createErrorResponse, type RequestHandler } from '../../../test/data/stubApi';

const refuseFirstToken: RequestHandler = ({ token }) =>
  token === 'token1' ? createErrorResponse(401, 'unauthenticated') : undefined;

it('refreshes once and retries once after a 401', async () => {
  const { member, api } = await launchSeededApp();
  api.handleRequest = ({ token }) => (token ? createErrorResponse(401, 'unauthenticated') : undefined);

  await member.syncNow();

  expect(api.requests).toMatchObject([
    { route: 'GET /sync', token: 'token1' },
    { route: 'POST /auth/refresh', body: { refreshToken: 'refreshToken1' } },
    { route: 'GET /sync', token: 'token2' },
  ]);
});

it('stores the rotated tokens', async () => {
  const { member, services, api } = await launchSeededApp();
  api.handleRequest = refuseFirstToken;

  await member.syncNow();

  expect(await services.tokenStore.loadCredentials()).toMatchObject({ token: 'token2', refreshToken: 'refreshToken2' });
});

it('does not use rotated tokens that the keychain failed to store', async () => {
  const { member, services, api } = await launchSeededApp();
  api.handleRequest = refuseFirstToken;
  services.tokenStore.saveCredentials = () => Promise.reject(new Error('The keychain is locked'));

  await member.syncNow();

  expect(api.requests.map(({ token }) => token)).toEqual(['token1', undefined]);
});

it('shares one refresh between concurrent 401s', async () => {
  const { member, appData, api } = await launchSeededApp();
  api.handleRequest = refuseFirstToken;

  await Promise.all([member.syncNow(), appData.account.deleteAccount()]);

  expect(api.requests.filter(({ token }) => token === 'token1')).toHaveLength(2);
  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('discards a refresh that completes after sign-out', async () => {
  const { member, appData, services, api } = await launchSeededApp();
  api.handleRequest = (request) =>
    request.route === 'POST /auth/refresh' ? appData.account.signOut() : refuseFirstToken(request);

  await member.syncNow();

  expect(await services.tokenStore.loadCredentials()).toBeNull();
});

it('asks for a new sign-in and keeps records pending when the refresh is refused', async () => {
  const { member, appData, api } = await launchSeededApp();
  api.handleRequest = ({ token }) => createErrorResponse(401, token ? 'unauthenticated' : 'invalidRefreshToken');

  member.saveSession(createSampleSession({ id: 's1' }));
  await waitForSync(appData);

  expect(appData.account.getState()).toEqual({ kind: 'signedOut', reason: 'signInExpired' });
  expect(member.findSession('s1').syncState).toBe('pending');
});

it.each(['inviteRevoked', 'accountDisabled'] as const)('signs out after 403 %s', async (code) => {
  const { member, appData, api } = await launchSeededApp();
  api.handleRequest = () => createErrorResponse(403, code);

  await member.syncNow();

  expect(appData.account.getState()).toEqual({ kind: 'signedOut', reason: code });
});
