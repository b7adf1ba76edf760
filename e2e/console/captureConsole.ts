import { expect, type Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';

const DESKTOP_SIZE = { width: 1440, height: 900 };
const TABLET_SIZE = { width: 768, height: 1024 };

/** Waits until nothing is loading, then captures the open dialog or else the whole page. */
export async function captureConsole(page: Page, name: string, size = DESKTOP_SIZE) {
  await page.setViewportSize(size);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('status', { name: /^Loading/ })).toHaveCount(0);
  await page.mouse.move(0, 0);

  const pageSize = await page
    .locator('html')
    .evaluate((root) => ({ width: root.scrollWidth, height: root.scrollHeight }));
  expect.soft(pageSize.width, `scroll width of ${name}`).toBe(size.width);
  // Unlike the fullPage option, a taller viewport also extends the sticky sidebar.
  if (await page.getByRole('dialog').isHidden()) await page.setViewportSize({ ...size, height: pageSize.height });
  await captureScreen(page, `console/${name}`);
  await page.setViewportSize(DESKTOP_SIZE);
}

export async function captureDesktopAndTablet(page: Page, name: string) {
  await captureConsole(page, name);
  await captureConsole(page, `tablet/${name}`, TABLET_SIZE);
}
