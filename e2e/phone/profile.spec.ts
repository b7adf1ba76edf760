import { createSignedInMember, createTestHistory } from '../../apps/server/test/support/factories';
import { listServerRecords } from '../integration/support/serverRecords';
import { expect, test } from '../support/fixtures';

test('preferences changed offline survive a relaunch and reach the server', async ({ server, phone }) => {
  const account = await createSignedInMember(server);
  await phone.signIn(account);
  await phone.setConnected(false);
  await phone.openTab('Profile');
  await phone.page.getByRole('switch', { name: 'Spoken feedback' }).click();
  await phone.page.getByRole('radio', { name: 'Back' }).click();

  await phone.relaunch({ isConnected: true });

  await expect
    .poll(async () => (await server.server.inject({ url: '/me', headers: account.headers })).json())
    .toMatchObject({ spokenFeedbackDefault: false, defaultCamera: 'back' });
});

test('deleting the account erases the uploaded history and returns to the invite code', async ({ server, phone }) => {
  const account = await createSignedInMember(server);
  await createTestHistory(server, account.member, { dayCount: 3 });
  await phone.signIn(account);
  // Visited tabs stay mounted, and must not read the erased data.
  for (const tabName of ['Progress', 'Assessments', 'Profile']) await phone.openTab(tabName);

  await phone.tapButton('Delete account');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(phone.page.getByRole('button', { name: 'Redeem' })).toBeVisible();
  expect(await listServerRecords(server, account)).toEqual([]);
});
