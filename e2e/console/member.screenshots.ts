import { expect, type Page } from '@playwright/test';
import { captureConsole, captureDesktopAndTablet } from './captureConsole';
import { clickButton, clickLink } from './consoleSteps';
import { findMemberId, test } from './rosterFixtures';

async function openMember(page: Page, name: string, tabPath = '') {
  await page.goto(`/console/members/${await findMemberId(page, name)}${tabPath}`);
}

test('member summary', async ({ page }) => {
  await openMember(page, 'Jordan Example');
  await captureDesktopAndTablet(page, 'member-summary');

  await clickButton(page, 'Export CSV');
  await captureConsole(page, 'member-export');

  await clickLink(page, 'Open session');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureConsole(page, 'member-session');
});

for (const { name, tab } of [
  { name: 'Quinn Example', tab: 'exercises' },
  { name: 'Jordan Example', tab: 'sessions' },
  { name: 'Riley Demo', tab: 'assessments' },
  { name: 'Jamie Testcase', tab: 'screenings' },
  { name: 'Skyler Testcase', tab: 'schedule' },
]) {
  test(`member ${tab}`, async ({ page }) => {
    await openMember(page, name, `/${tab}`);
    await captureDesktopAndTablet(page, `member-${tab}`);
  });
}

test('member access', async ({ page }) => {
  await page.request.get('/staff/members', { params: { search: 'Riley Demo' } });
  await openMember(page, 'Riley Demo', '/access');
  await captureDesktopAndTablet(page, 'member-access');
});

test('member setup', async ({ page }) => {
  await openMember(page, 'Jamie Testcase');
  await captureDesktopAndTablet(page, 'member-setup');

  await clickButton(page, 'Edit screening');
  await captureConsole(page, 'member-screening-form');
});

test('schedule forms', async ({ page }) => {
  await openMember(page, 'Skyler Testcase', '/schedule');
  await clickButton(page, 'Excuse dates');
  await captureConsole(page, 'member-excuse-form');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Edit schedule');
  await page.getByLabel('Rotation').selectOption('Custom pattern');
  await page.getByRole('button', { name: 'January 19' }).click();
  await captureConsole(page, 'member-schedule-form');
});
