import { createTestStaff } from '../../apps/server/test/staff/support/staffFactories';
import { createTestInvite, createTestMember } from '../../apps/server/test/support/factories';
import { captureScreen } from '../support/captureScreen';
import { captureConsole, captureDesktopAndTablet } from './captureConsole';
import { expect, test } from './consoleFixtures';
import { clickButton, enterPassword } from './consoleSteps';

const PAGE_PATHS = {
  overview: '',
  attention: 'attention',
  members: 'members',
  member: 'members/MEMBER_ID',
  programs: 'programs',
  builder: 'programs/members/MEMBER_ID',
  assessments: 'assessments',
  invites: 'invites',
  report: 'report',
  settings: 'settings',
};

function isPageRequest({ pathname }: URL) {
  return pathname.startsWith('/staff/') && pathname !== '/staff/me';
}

for (const [name, path] of Object.entries(PAGE_PATHS)) {
  test(`${name}: loading, error and empty`, async ({ page, server, clinician }) => {
    const member = path.includes('MEMBER_ID')
      ? await createTestMember(server, { departmentId: clinician.departmentId })
      : null;

    await page.route(isPageRequest, () => {});
    await page.goto(`/console/${path.replace('MEMBER_ID', member?.id ?? '')}`);
    await expect(page.getByRole('status', { name: /^Loading/ }).first()).toBeVisible();
    await captureScreen(page, `console/states/${name}-loading`);

    await page.route(isPageRequest, (route) => route.abort());
    await page.reload();
    await captureConsole(page, `states/${name}-error`);

    await page.unrouteAll();
    await page.reload();
    await captureConsole(page, `states/${name}-empty`);
  });
}

test('member tabs: empty', async ({ page, member }) => {
  for (const tab of ['exercises', 'sessions', 'assessments', 'screenings', 'schedule', 'access']) {
    await page.goto(`/console/members/${member.id}/${tab}`);
    await captureConsole(page, `states/member-${tab}-empty`);
  }
});

test('unknown address', async ({ page }) => {
  await page.goto('/console/unknown');
  await captureConsole(page, 'states/not-found');
});

test('unreachable server', async ({ page }) => {
  await page.route('/staff/me', (route) => route.abort());
  await page.goto('/console/');
  await captureConsole(page, 'states/unreachable');
});

test('rendering error', async ({ page }) => {
  await page.route('/staff/report', (route) => route.fulfill({ json: {} }));
  await page.goto('/console/report');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureConsole(page, 'states/rendering-error');
});

test('starter template', async ({ page }) => {
  await page.goto('/console/programs/templates/lowBack');
  await captureConsole(page, 'template');
});

test('bulk result', async ({ page, member }) => {
  await page.goto(`/console/members/${member.id}/assessments`);
  await clickButton(page, 'Request assessment');
  await clickButton(page, 'Send request');
  await expect(page.getByText('Requested from 1 member')).toBeVisible();
  await captureConsole(page, 'assessments-requested');

  await clickButton(page, 'Done');
  await clickButton(page, 'Request assessment');
  await clickButton(page, 'Send request');
  await expect(page.getByText('1 member was skipped')).toBeVisible();
  await captureConsole(page, 'assessments-skipped');
});

test('invite cards', async ({ page, server, clinician: { departmentId } }) => {
  for (const name of ['Alex Sample', 'Jordan Example', 'Maximiliana Placeholder-Testcase', 'Riley Demo']) {
    await createTestInvite(server, await createTestMember(server, { departmentId, name, station: '4', shift: 'B' }));
  }
  await page.goto('/console/invites');
  await clickButton(page, 'Print open codes');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureConsole(page, 'invites-cards');
  await page.pdf({ path: 'screenshots/console/invites-cards.pdf' });
});

test('chief', async ({ page, server, context }) => {
  const chief = await createTestStaff(server, { role: 'chief', name: 'Chris Example' });
  await context.addCookies([{ ...chief.cookie, url: server.baseUrl }]);
  await page.goto('/console/');
  await page.getByRole('button', { name: 'Account' }).click();
  await captureConsole(page, 'chief');
});

test('sign-in', async ({ page, context, clinician }) => {
  await context.clearCookies();
  await page.goto('/console/');
  await captureDesktopAndTablet(page, 'sign-in');

  await enterPassword(page, { email: 'pat@example.org', password: 'wrong-password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'sign-in-refused');

  await enterPassword(page, clinician);
  await page.getByLabel('6-digit code').fill('4821');
  await captureConsole(page, 'sign-in-code');

  await page.goto('/console/set-password?email=pat@example.org');
  await captureConsole(page, 'set-password');

  await clickButton(page, 'Email me a code');
  await clickButton(page, 'Set password');
  await captureConsole(page, 'set-password-invalid');
});
