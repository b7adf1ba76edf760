import type { Page } from '@playwright/test';
import { createTestMember } from '../../apps/server/test/support/factories';
import { expect, test } from './consoleFixtures';
import { chooseRosterFile, clickButton, clickLink, getRegion, submitDialog } from './consoleSteps';

function getRosterNames(page: Page) {
  return page.getByRole('table', { name: 'Roster' }).getByRole('link');
}

test('a member can be added with the keyboard alone', async ({ page }) => {
  await page.goto('/console/members');
  await expect(page.getByText('No members yet')).toBeVisible();

  for (const key of ['Tab', 'Enter', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByLabel('Name')).toBeFocused();
  await page.keyboard.type("<b>O'Neil</b>\n");

  await expect(page.getByRole('heading', { level: 1 })).toHaveText("<b>O'Neil</b>");
});

test('closing a dialog returns the focus to its button', async ({ page }) => {
  await page.goto('/console/members');
  await clickButton(page, 'Add member');

  await page.getByLabel('Name').press('Escape');

  await expect(page.getByRole('button', { name: 'Add member' })).toBeFocused();
});

test('closing a form asks before it discards typed text', async ({ page }) => {
  await page.goto('/console/members');
  await clickButton(page, 'Add member');
  await page.getByLabel('Name').fill('Alex Sample');

  await page.keyboard.press('Escape');
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Name')).toHaveValue('Alex Sample');
});

test('going back restores the filter and the order', async ({ page, server, clinician: { departmentId } }) => {
  await createTestMember(server, { departmentId, name: 'Alex Sample', station: '4' });
  await createTestMember(server, { departmentId, name: 'Casey Sample', station: '7' });
  await createTestMember(server, { departmentId, name: 'Riley Sample', station: '4' });
  await page.goto('/console/members');
  await page.getByRole('combobox', { name: 'Station' }).selectOption('Station 4');
  await clickButton(page, 'Member');
  await expect(getRosterNames(page)).toHaveText(['Riley Sample', 'Alex Sample']);
  await clickLink(page, 'Alex Sample');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Alex Sample');

  await page.goBack();

  await expect(getRosterNames(page)).toHaveText(['Riley Sample', 'Alex Sample']);
});

test('editing one field keeps a concurrent change to another', async ({ page, member }) => {
  await page.goto(`/console/members/${member.id}`);
  await clickButton(page, 'Edit details');
  await expect(await page.request.patch(`/staff/members/${member.id}`, { data: { station: '9' } })).toBeOK();

  await page.getByLabel('Employee ID').fill('00417');
  await submitDialog(page, 'Save');

  await expect(page.getByText('Station 9 · ID 00417')).toBeVisible();
});

test('a deactivated member leaves the roster', async ({ page, member }) => {
  await page.goto('/console/members');
  await clickLink(page, member.name);
  await clickLink(page, 'Access');

  await clickButton(page, 'Deactivate member');
  await submitDialog(page, 'Deactivate');
  await clickLink(page.getByRole('navigation', { name: 'Main' }), 'Members');

  await expect(page.getByText('No members yet')).toBeVisible();
});

test('an import waits until a match by name alone is confirmed', async ({ page, member }) => {
  await page.goto('/console/members/import');
  await chooseRosterFile(page, ['Name;Station', `${member.name};7`]);
  await expect(page.getByRole('button', { name: 'Import' })).toBeDisabled();

  await page.getByRole('radio', { name: 'Same person' }).check();
  await clickButton(page, 'Import');

  await expect(page.getByText('Roster imported: 0 added, 1 updated')).toBeVisible();
});

test('an import preview begins with a renamed member and their previous name', async ({ page, server, clinician }) => {
  await createTestMember(server, { departmentId: clinician.departmentId, name: 'Alex Sample', employeeId: '17' });
  await page.goto('/console/members/import');

  await chooseRosterFile(page, ['Name,Employee ID', 'Casey Sample,16', 'Alex Example,17']);

  await expect(getRegion(page, 'Preview').getByRole('row').nth(1)).toContainText(/Alex Example.*Was Alex Sample/);
});

test('an import preview lists each error with its row number', async ({ page }) => {
  await page.goto('/console/members/import');

  await chooseRosterFile(page, ['Name,Email', 'Alex Sample,alex@example.org', 'Casey Sample,casey@']);

  await expect(getRegion(page, 'Rows with errors').getByRole('cell')).toHaveText(['3', /email/i]);
});

test('a failed load can be retried', async ({ page, member }) => {
  await page.goto('/console/settings');
  await page.route('/staff/members?*', (route) => route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }), {
    times: 1,
  });
  await clickLink(page, 'Members');
  await expect(page.getByRole('alert')).toContainText("The server can't be reached");

  await clickButton(page, 'Try again');

  await expect(page.getByRole('link', { name: member.name })).toBeVisible();
});
