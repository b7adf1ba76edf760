import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Gives a Vitest file one server. The returned object is filled in before the file's first test. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const context = {} as TestServer;
  beforeAll(async () => {
    Object.assign(context, await startTestServer(options));
  });
  beforeEach(async () => {
    context.clock.reset();
    await context.resetRateLimits();
  });
  afterAll(() => context.close());
  return context;
}
