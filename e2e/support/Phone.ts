import { expect, type Page } from '@playwright/test';
import type { DeviceState } from '../../apps/mobile/test/fakes/fakeServices';
import { TEST_EPOCH_MS, TEST_TIME_ZONE } from '../../packages/programs/test/testTime';
import type { PreviewOptions } from '../../dev/preview/previewOptions';

export const SCREEN_SIZES = {
  standard: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  landscape: { width: 844, height: 390 },
};

type LaunchOptions = Partial<PreviewOptions> & { path?: string };

/** The app in its browser preview, on a fake phone whose clock advances only on request. */
export class Phone {
  private options: Partial<PreviewOptions>;

  constructor(
    readonly page: Page,
    apiBaseUrl: string,
  ) {
    this.options = { apiBaseUrl, epochMs: TEST_EPOCH_MS, timeZone: TEST_TIME_ZONE, clockSpeed: 0 };
  }

  getPreviewOptions(): Partial<PreviewOptions> {
    return this.options;
  }

  /** `options` stay in force for later launches. */
  async launch({ path = '/', ...options }: LaunchOptions = {}): Promise<void> {
    this.options = { ...this.options, ...options };
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.preview !== undefined);
  }

  /** Kills the app and launches it again with the same storage, time, permissions and connectivity. */
  async relaunch(options: LaunchOptions = {}): Promise<void> {
    const currentState = await this.page.evaluate(() => {
      const { clock, connectivity, cameraPermission, notifications } = window.preview.services;
      return {
        epochMs: clock.getEpochMs(),
        isConnected: connectivity.getValue(),
        cameraPermission: cameraPermission.status,
        notificationPermission: notifications.permission.status,
      };
    });
    await this.launch({ ...currentState, ...options });
  }

  /** Launches the app, signs in, and waits for Home and the first download. */
  async signIn({ email, password }: { email: string; password: string }, options: LaunchOptions = {}): Promise<void> {
    await this.launch({ ...options, path: '/sign-in' });
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    const download = this.page.waitForResponse((response) => new URL(response.url()).pathname === '/sync');
    await this.tapButton('Sign in');
    await (await download).finished();
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate((value) => window.preview.services.clock.advanceBy(value), durationMs);
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await this.page.evaluate((value) => window.preview.services.connectivity.setValue(value), isConnected);
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate((value) => window.preview.services.appLifecycle.setValue(value), isForeground);
  }

  async setScreenSize(size: keyof typeof SCREEN_SIZES): Promise<void> {
    await this.page.setViewportSize(SCREEN_SIZES[size]);
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.preview.services.device);
  }
}
