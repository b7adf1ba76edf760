import { createTestMember, createTestProgram } from '../../apps/server/test/support/factories';
import { expect, test } from './consoleFixtures';
import {
  clickButton,
  clickLink,
  getProgramItems,
  getRegion,
  publishProgram,
  setReps,
  submitDialog,
} from './consoleSteps';

test.beforeEach(async ({ page, server, member }) => {
  await createTestProgram(server, member, { items: [{ exerciseId: 'squat' }, { exerciseId: 'gluteBridge' }] });
  await page.goto(`/console/programs/members/${member.id}`);
});

test('the budget names the exercises that do not fit in 10 minutes', async ({ page }) => {
  await setReps(page, 'Glute bridge', 50);
  await page.getByLabel('Sets').fill('4');

  await expect(page.getByRole('status', { name: 'Budget' })).toContainText('Over by');
  await expect(page.getByText('Left for a second session: Glute bridge')).toBeVisible();
});

test('a personal range is published', async ({ page }) => {
  await clickButton(page, 'Squat');
  await page.getByLabel('Target, °').fill('125');

  await publishProgram(page);

  await expect(getRegion(page, 'Program')).toContainText('Target 125°');
});

test('an exercise can be dragged from the library', async ({ page }) => {
  await getRegion(page, 'Exercise library').getByText('Hip hinge').dragTo(page.getByText('drag an exercise here'));

  await expect(getProgramItems(page)).toContainText(['Squat', 'Glute bridge', 'Hip hinge']);
});

test('exercises can be reordered with the keyboard', async ({ page }) => {
  await page.getByRole('button', { name: 'Reorder Squat' }).press('Space');
  await expect(page.getByText('You have lifted an item')).toBeAttached();
  await page.keyboard.press('ArrowDown');
  await expect(page.getByText('You have moved the item')).toBeAttached();
  await page.keyboard.press('Space');

  await expect(getProgramItems(page)).toContainText(['Glute bridge', 'Squat']);
});

test('a saved draft survives a reload', async ({ page }) => {
  await setReps(page, 'Squat', 6);
  await clickButton(page, 'Save draft');
  await expect(page.getByText('Draft saved')).toBeVisible();

  await page.reload();

  await expect(getProgramItems(page).first()).toContainText('1 set × 6 reps');
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await setReps(page, 'Squat', 6);

  await clickLink(page, 'Members');
  await clickButton(page, 'Keep editing');

  await expect(getProgramItems(page).first()).toContainText('1 set × 6 reps');
});

test("another clinician's version must be acknowledged before it is replaced", async ({ page, server, member }) => {
  await setReps(page, 'Squat', 6);
  await createTestProgram(server, member, { publishedByName: 'Dana Sample', items: [{ exerciseId: 'squat' }] });

  await publishProgram(page);
  await expect(page.getByRole('alert')).toContainText(/Dana Sample published version 2.*Removed Glute bridge/);
  await clickButton(page, 'Keep mine');
  await publishProgram(page);

  await expect(getRegion(page, 'Program')).toContainText('Version 3');
});

test(
  'an on-shift exercise can be published once the member has a schedule',
  { tag: '@shift-work' },
  async ({ page }) => {
    await clickButton(page, 'Squat');
    await page.getByLabel('Shift', { exact: true }).selectOption('On shift only');
    await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();

    await clickButton(page, 'Set schedule');
    await submitDialog(page, 'Save');
    await publishProgram(page);

    await expect(getRegion(page, 'Program')).toContainText('On shift only');
  },
);

test('a program saved as a template can be assigned to other members', async ({ page, server, member }) => {
  await createTestMember(server, { departmentId: member.departmentId, name: 'Casey Sample' });
  await clickButton(page, 'Save as template');
  await page.getByLabel('Template name').fill('Academy basics');
  await submitDialog(page, 'Save');

  await clickLink(page.getByRole('navigation'), 'Programs');
  await clickButton(page.getByRole('article', { name: 'Academy basics' }), 'Assign');
  await page.getByRole('checkbox', { name: 'Casey Sample' }).check();
  await clickButton(page.getByRole('dialog'), 'Assign');
  await clickButton(page, 'Done');

  await expect(page.getByRole('row', { name: 'Casey Sample' })).toContainText('Academy basics');
});
