import { test as baseTest, expect, type Page } from '@playwright/test';
import { TEST_EPOCH_MS } from '../../packages/programs/test/testTime';
import { startTestServer, type TestServer } from '../../apps/server/test/support/testServer';
import { allowCrossOrigin } from '../../dev/server/allowCrossOrigin';
import { Phone, SCREEN_SIZES } from './Phone';
import { createPreviewServer } from './previewServer';

type ListeningServer = TestServer & { baseUrl: string };

interface TestFixtures {
  /** The worker's server, with its clock and rate limits reset. */
  server: ListeningServer;
  phone: Phone;
}

interface WorkerFixtures {
  workerServer: ListeningServer;
  previewUrl: string;
}

function collectPageErrors(page: Page): Error[] {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  return errors;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer({ epochMs: TEST_EPOCH_MS, configure: allowCrossOrigin });
      await provide({ ...server, baseUrl: await server.listen() });
      await server.close();
    },
    { scope: 'worker' },
  ],

  // PREVIEW_URL selects a running development server instead of the exported preview.
  previewUrl: [
    async ({}, provide) => {
      const server = createPreviewServer();
      await provide(process.env.PREVIEW_URL ?? (await server.listen({ host: '127.0.0.1', port: 0 })));
      await server.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, provide) => {
    workerServer.clock.setEpochMs(TEST_EPOCH_MS);
    await workerServer.resetRateLimits();
    await provide(workerServer);
  },

  baseURL: ({ server }, provide) => provide(server.baseUrl),

  page: async ({ page }, provide) => {
    const errors = collectPageErrors(page);
    await provide(page);
    expect(errors).toEqual([]);
  },

  phone: async ({ browser, server, previewUrl }, provide, { project }) => {
    const deviceScaleFactor = project.name === 'screenshots' ? 2 : 1;
    const page = await browser.newPage({ baseURL: previewUrl, viewport: SCREEN_SIZES.standard, deviceScaleFactor });
    const errors = collectPageErrors(page);
    const phone = new Phone(page, server.baseUrl);
    await page.exposeFunction('getPreviewOptions', () => phone.getPreviewOptions());
    // With PREVIEW_URL, a source edit must not reload the page during a test.
    await page.routeWebSocket(/./, () => {});
    await provide(phone);
    await page.context().close();
    expect(errors).toEqual([]);
  },
});

export { expect };
