import { createTestStaff } from '../../apps/server/test/staff/support/staffFactories';
import { createTestEmail } from '../../apps/server/test/support/factories';
import { expect, test } from './consoleFixtures';
import { clickButton, enterEmailedCode, signIn, submitDialog } from './consoleSteps';

test('signing in opens the requested page', async ({ page, server, context, clinician }) => {
  await context.clearCookies();
  await page.goto('/console/invites');

  await signIn(page, server, clinician);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Invite codes');
});

test('signing out returns to the sign-in form', async ({ page }) => {
  await page.goto('/console/settings');

  await clickButton(page, 'Sign out');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sign in');
});

test('an invited chief sets a password and gets only the report', async ({ page, server, context }) => {
  const credentials = { email: createTestEmail(), password: 'a-new-sample-password' };
  await page.goto('/console/settings');
  await clickButton(page, 'Invite staff');
  await page.getByRole('dialog').getByLabel('Name').fill('Chris Example');
  await page.getByLabel('Email').fill(credentials.email);
  await submitDialog(page, 'Send invitation');

  await context.clearCookies();
  await page.goto(`/console/set-password?email=${credentials.email}`);
  await clickButton(page, 'Email me a code');
  await enterEmailedCode(page, server, credentials.email);
  await page.getByLabel('New password').fill(credentials.password);
  await clickButton(page, 'Set password');
  await signIn(page, server, credentials);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Department report');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Report', 'Settings']);
});

test.describe('a sign-in that expires during an edit', () => {
  test.beforeEach(async ({ page, context, member }) => {
    await page.goto(`/console/members/${member.id}/screenings`);
    await clickButton(page, 'Record screening');
    await page.getByLabel('Notes').fill('Limited left hip rotation');
    await expect(page.getByText('No screening yet')).toBeVisible();
    await context.clearCookies();
    await clickButton(page, 'Save');
  });

  test('hides the record, and restores the typed text after the next sign-in', async ({ page, server, clinician }) => {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sign in');
    await expect(page.getByLabel('Notes')).toBeHidden();

    await signIn(page, server, clinician);
    await submitDialog(page, 'Save');

    await expect(page.getByRole('article')).toContainText('Limited left hip rotation');
  });

  test('shows nothing of the record to a different person', async ({ page, server }) => {
    await signIn(page, server, await createTestStaff(server));

    await expect(page.getByRole('alert')).toContainText("Couldn't load this member");
    await expect(page.getByText('Alex Sample')).toHaveCount(0);
  });
});
