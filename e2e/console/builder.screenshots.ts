import { createTestProgram } from '../../apps/server/test/support/factories';
import { captureConsole, captureDesktopAndTablet } from './captureConsole';
import { expect, test } from './consoleFixtures';
import { clickButton, clickLink, publishProgram, setReps } from './consoleSteps';

const daysOfWeek = [1, 2, 4, 5, 6];
const ITEMS = [
  { exerciseId: 'squat', sets: 2, reps: 6, daysOfWeek },
  { exerciseId: 'ninety90', reps: 3, side: 'left', daysOfWeek },
  { exerciseId: 'splitSquat', reps: 1, holdSeconds: 20, side: 'each', daysOfWeek },
  { exerciseId: 'gluteBridge', reps: 10, daysOfWeek },
] as const;

test.beforeEach(async ({ page, server, member }) => {
  await createTestProgram(server, member, { items: ITEMS.slice(0, 2) });
  await createTestProgram(server, member, { items: [...ITEMS] });
  await page.goto(`/console/programs/members/${member.id}`);
  await setReps(page, 'Squat', 8);
});

test('builder', async ({ page }) => {
  await clickButton(page, 'Add Hip hinge');
  await clickButton(page, 'Split squat');
  await page.getByLabel('Hold, s').focus();
  await captureDesktopAndTablet(page, 'builder');

  await page.getByLabel('Sets').fill('3');
  await page.getByLabel('Shift', { exact: true }).selectOption('On shift only');
  await page.getByLabel('Target, °').fill('175');
  await captureConsole(page, 'builder-problems');
});

test('builder dialogs', async ({ page }) => {
  for (const { buttonName, name } of [
    { buttonName: 'Watch Hip hinge', name: 'demonstration' },
    { buttonName: 'Use a template', name: 'templates' },
    { buttonName: 'Save as template', name: 'save-template' },
    { buttonName: 'Version history', name: 'history' },
    { buttonName: 'Publish', name: 'publish' },
  ]) {
    await clickButton(page, buttonName);
    await captureConsole(page, `builder-${name}`);
    await clickButton(page, 'Close');
  }

  await clickLink(page, 'Members');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureConsole(page, 'builder-unsaved');
});

test('builder draft', async ({ page }) => {
  await page.route('**/program/draft', (route) => route.abort(), { times: 1 });
  await clickButton(page, 'Save draft');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'builder-draft-failed');
});

test('builder conflict', async ({ page, server, member }) => {
  await createTestProgram(server, member, { publishedByName: 'Dana Sample', items: ITEMS.slice(0, 3) });
  await publishProgram(page);
  await captureConsole(page, 'builder-conflict');
});
