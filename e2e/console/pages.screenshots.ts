import { expect } from '@playwright/test';
import { captureConsole, captureDesktopAndTablet } from './captureConsole';
import { chooseRosterFile, clickButton, getRegion } from './consoleSteps';
import { test } from './rosterFixtures';

test('overview', async ({ page }) => {
  await page.goto('/console/');
  await captureDesktopAndTablet(page, 'overview');

  await clickButton(page, 'Issue invite code');
  await page.getByRole('checkbox', { name: 'Hollis Example' }).check();
  await captureConsole(page, 'invites-issue');
});

test('needs attention', async ({ page }) => {
  await page.goto('/console/attention');
  await captureDesktopAndTablet(page, 'attention');
});

test('members', async ({ page }) => {
  await page.goto('/console/members');
  await captureDesktopAndTablet(page, 'members');

  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No members match')).toBeVisible();
  await captureConsole(page, 'members-no-match');

  await clickButton(page, 'Add member');
  await page.getByLabel('Email').fill('alex@');
  await clickButton(page, 'Save');
  await captureConsole(page, 'members-add-invalid');

  await clickButton(page, 'Cancel');
  await captureConsole(page, 'members-add-discard');
});

test('roster import', async ({ page }) => {
  await page.goto('/console/members/import');
  await captureConsole(page, 'import');

  await chooseRosterFile(page, ['Rank,Station', 'Captain,4']);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'import-refused');

  await chooseRosterFile(page, [
    'Name;Employee ID;Station;Shift;Email;Rank',
    'Renée Specimen;00417;Station 4;B;renee@example.org;Captain',
    "Sam O'Sample;00418;Station 2;A;;Engineer",
    'Jordan Example-Sample;01200;Station 7;A;;Firefighter',
    'Taylor Mockup;;Station 1;C;;Firefighter',
    'Lee Fictional;00420;Station 1;C;lee@;Firefighter',
  ]);
  await expect(getRegion(page, 'Preview')).toBeVisible();
  await captureDesktopAndTablet(page, 'import-preview');
});

test('programs', async ({ page }) => {
  await page.goto('/console/programs');
  await captureDesktopAndTablet(page, 'programs');

  await clickButton(page.getByRole('article', { name: 'General' }), 'Assign');
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await captureConsole(page, 'programs-assign');
});

test('assessments', async ({ page }) => {
  await page.goto('/console/assessments');
  await captureDesktopAndTablet(page, 'assessments');

  await clickButton(page, 'Request assessment');
  await captureDesktopAndTablet(page, 'assessments-request');
});

test('invite codes', async ({ page }) => {
  await page.goto('/console/invites');
  await captureDesktopAndTablet(page, 'invites');

  await page.getByRole('button', { name: 'Revoke' }).last().click();
  await captureConsole(page, 'invites-revoke');
});

test('report', async ({ page }) => {
  await page.goto('/console/report');
  await captureDesktopAndTablet(page, 'report');
  await page.pdf({ path: 'screenshots/console/report.pdf' });
});

test('settings', async ({ page }) => {
  await page.goto('/console/settings');
  await captureDesktopAndTablet(page, 'settings');

  await clickButton(page, 'Invite staff');
  await captureConsole(page, 'settings-invite-staff');
});
