import { expect, test } from './consoleFixtures';
import { clickButton, clickLink, submitDialog } from './consoleSteps';

const TEMPLATE_NAME = 'Hips (copy)';

test.beforeEach(async ({ page }) => {
  await page.goto('/console/programs/templates/hips');
  await clickButton(page, 'Save as your own');
  await submitDialog(page, 'Save');
  await clickLink(page.getByRole('article', { name: TEMPLATE_NAME }), 'Edit');
});

test("a clinician's own template can be changed", async ({ page }) => {
  await clickButton(page, 'Add Hip hinge');
  await clickButton(page, 'Save template');
  await submitDialog(page, 'Save');

  await expect(page.getByRole('article', { name: TEMPLATE_NAME })).toContainText('4 exercises');
});

test("a clinician's own template can be deleted", async ({ page }) => {
  await clickButton(page, 'Delete');
  await submitDialog(page, 'Delete template');

  await expect(page.getByRole('article', { name: 'General' })).toBeVisible();
  await expect(page.getByRole('article', { name: TEMPLATE_NAME })).toBeHidden();
});
