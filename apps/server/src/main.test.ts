import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { buildServer, startBuiltServer } from '../test/support/builtServer';
import { createEmptyTestDatabase } from '../test/support/testDatabase';

const HEADERS = { 'content-type': 'application/json' };
const BODY = JSON.stringify({ code: 'DEMO2345' });

beforeAll(buildServer);

async function startServerOnEmptyDatabase() {
  const testDatabase = await createEmptyTestDatabase();
  onTestFinished(testDatabase.drop);
  const server = await startBuiltServer(testDatabase.url);
  onTestFinished(server.stop);
  return server;
}

it('migrates an empty database and adds no demo code', async () => {
  const { url } = await startServerOnEmptyDatabase();

  const response = await fetch(`${url}/invites/redeem`, { method: 'POST', headers: HEADERS, body: BODY });

  expect(await response.json()).toMatchObject({ code: 'inviteNotFound' });
});

it('answers the request in progress on SIGTERM, and then exits with code 0', async () => {
  const { url, stop } = await startServerOnEmptyDatabase();
  const request = createRequest(`${url}/invites/redeem`, {
    method: 'POST',
    headers: { ...HEADERS, expect: '100-continue' },
    agent: new Agent({ keepAlive: true }),
  });
  await once(request, 'continue');

  const exitCode = stop();
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 20_000 });
  const [response] = await once(request.end(BODY), 'response');

  expect(response.statusCode).toBe(404);
  expect(await exitCode).toBe(0);
});
