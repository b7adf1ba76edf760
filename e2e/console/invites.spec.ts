import { createTestInvite, createTestMember } from '../../apps/server/test/support/factories';
import { expect, test } from './consoleFixtures';
import { clickButton, clickLink, publishProgram, readInviteCode, recordScreening, selectSegment } from './consoleSteps';

test('a new member goes from screening to a printed code in at most 12 clicks', async ({ page, member }) => {
  const events: string[] = [];
  await page.exposeFunction('print', () => events.push('print'));
  await page.exposeFunction('recordClick', () => events.push('click'));
  await page.addInitScript('addEventListener("pointerdown", () => recordClick(), true)');
  await page.goto('/console/');

  await clickLink(page, member.name);
  await recordScreening(page, 'Shoulders');
  await clickLink(page, 'Use Shoulders');
  await publishProgram(page);
  await clickButton(page, 'Issue invite code');
  await clickButton(page, 'Print 1 card');

  await expect.poll(() => events).toEqual([...Array(9).fill('click'), 'print']);
});

test('a printed sheet holds the card and nothing of the record behind it', async ({ page, server, member }) => {
  await createTestInvite(server, member);
  await page.goto(`/console/members/${member.id}`);
  await clickButton(page, 'Print');

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('article', { name: 'Invite card for Alex Sample' })).toBeVisible();
  await expect(page.getByRole('main')).toBeHidden();
});

test('issuing codes to a shift shows its cards in station order', async ({
  page,
  server,
  clinician: { departmentId },
}) => {
  await createTestMember(server, { departmentId, name: 'Alex Sample', shift: 'A' });
  await createTestMember(server, { departmentId, name: 'Casey Sample', station: '10', shift: 'B' });
  await createTestMember(server, { departmentId, name: 'Riley Sample', station: '2', shift: 'B' });
  await page.goto('/console/invites');

  await clickButton(page, 'Issue invite codes');
  await selectSegment(page, 'Shift', 'B');
  await page.getByRole('checkbox', { name: 'Select all 2' }).check();
  await clickButton(page, 'Issue 2 codes');

  await expect(page.getByRole('article')).toHaveText([/Riley Sample/, /Casey Sample/]);
});

test('reissuing shows the card of a code that can be redeemed', async ({ page, server, member }) => {
  await createTestInvite(server, member, { status: 'revoked' });
  await page.goto(`/console/members/${member.id}`);

  await clickButton(page, 'Reissue');
  await clickButton(page, 'Reissue code');

  await expect(await page.request.post('/invites/redeem', { data: { code: await readInviteCode(page) } })).toBeOK();
});
