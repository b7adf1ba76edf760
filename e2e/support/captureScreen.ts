import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    await new Promise(requestAnimationFrame);
  });
}

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Writes `screenshots/NAME.light.png` and `NAME.dark.png`, and fails the test if axe finds a violation in either. */
export async function captureScreen(page: Page, name: string, { fullPage = false } = {}): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    expect.soft(await listAxeViolations(page), `axe violations on ${name}.${colorScheme}`).toEqual([]);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png`, animations: 'disabled', fullPage });
  }
}
