import { expect, it } from 'vitest';
import { launchSeededApp, waitForSync } from '../../test/data/launchSeededApp';
import { createSamplePainReport, createSampleSession } from '../../test/data/sampleRecords';
import { createErrorResponse, type RequestHandler } from '../../test/data/stubApi';

async function saveSessions(sessionIds: string[], handleRequest: RequestHandler | null = null) {
  const app = await launchSeededApp();
  app.api.handleRequest = handleRequest;
  for (const id of sessionIds) app.member.saveSession(createSampleSession({ id }));
  await waitForSync(app.appData);
  return app;
}

const rejectFirstSession: RequestHandler = ({ body }) =>
  body.id === 's1' ? createErrorResponse(400, 'invalidRequest') : undefined;

it('uploads a session after it is saved', async () => {
  const { member } = await saveSessions(['s1']);

  expect(member.findSession('s1').syncState).toBe('synced');
});

it('removes the journal file once the server has the record', async () => {
  const { services } = await saveSessions(['s1']);

  expect(services.journalFiles.listFileNames()).toEqual(['account1.member']);
});

it('treats 409 alreadyExists as success', async () => {
  const { member } = await saveSessions(['s1'], () => createErrorResponse(409, 'alreadyExists'));

  expect(member.getSyncLog()).toMatchObject({ outboxItems: [], entries: [{ outcome: 'alreadyOnServer' }] });
});

it.each([
  [500, 'internalError', 'serverError'],
  [503, 'serviceUnavailable', 'serverError'],
  [429, 'rateLimited', 'rateLimited'],
] as const)('keeps the record pending after %i', async (status, code, expectedError) => {
  const { member } = await saveSessions(['s1'], () => createErrorResponse(status, code));

  expect(member.getSyncLog().outboxItems).toMatchObject([
    { syncState: 'pending', attempts: 1, lastError: expectedError },
  ]);
});

it.each([
  ['200 and HTML', () => new Response('<html>Accept the terms</html>')],
  ['204', () => new Response(null, { status: 204 })],
  ['401 and HTML', () => new Response('<html>Log in</html>', { status: 401 })],
  ['403 and HTML', () => new Response('<html>Forbidden</html>', { status: 403 })],
  ['409 and HTML', () => new Response('<html>Conflict</html>', { status: 409 })],
  ['200 and its own JSON', () => Response.json({ id: 'guest-network' })],
  ['403 and its own JSON', () => Response.json({ code: 'denied', message: 'Log in' }, { status: 403 })],
])('changes nothing when a captive portal answers with %s', async (_, createResponse) => {
  const { member, appData } = await saveSessions(['s1'], createResponse);

  expect(member.getSyncLog().outboxItems).toMatchObject([{ syncState: 'pending', lastError: 'invalidResponse' }]);
  expect(appData.account.getState()).toEqual({ kind: 'ready' });
});

it('marks a record failed after a permanent 4xx, and uploads the next one', async () => {
  const { member } = await saveSessions(['s1', 's2'], rejectFirstSession);

  expect([member.findSession('s1').syncState, member.findSession('s2').syncState]).toEqual(['failed', 'synced']);
});

it('does not retry a failed record by itself', async () => {
  const { appData, services, api } = await saveSessions(['s1'], rejectFirstSession);

  services.clock.advanceBy(7_200_000);
  services.appLifecycle.setValue(true);
  await waitForSync(appData);

  expect(api.listRequests('POST /sessions')).toHaveLength(1);
});

it('retries a failed record on "Sync now"', async () => {
  const { member, api } = await saveSessions(['s1'], rejectFirstSession);
  api.handleRequest = null;

  await member.syncNow();

  expect(member.findSession('s1').syncState).toBe('synced');
});

it('sends one request, not one per record, while the server is unreachable', async () => {
  const { api } = await saveSessions(['s1', 's2', 's3'], () => Promise.reject(new TypeError('Network request failed')));

  expect(api.requests).toHaveLength(1);
});

it('uploads pain details that were added during the upload of the report', async () => {
  const { member, appData, api } = await launchSeededApp();
  const painReport = createSamplePainReport();
  api.handleRequest = ({ body }) => {
    if (body.score === null) member.savePainReport({ ...painReport, score: 6 });
  };

  member.savePainReport(painReport);
  await waitForSync(appData);

  expect(api.listRequests('POST /pain-reports').map(({ body }) => body.score)).toEqual([null, 6]);
});
