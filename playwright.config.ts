import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';
import { TEST_WORKER_COUNT } from './dev/testWorkerCount';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: TEST_WORKER_COUNT,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
    viewport: { width: 1440, height: 900 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'build', testMatch: 'support/build.ts', timeout: 600_000 },
    { name: 'e2e', testMatch: '*.spec.ts', dependencies: ['build'] },
    { name: 'screenshots', testMatch: '*.screenshots.ts', dependencies: ['build'], timeout: 300_000 },
  ],
});
