import { createSignedInMember, createTestProgram } from '../../apps/server/test/support/factories';
import { expect, test } from '../support/fixtures';

test(
  'a schedule saved offline reaches the server after reconnecting',
  { tag: '@shift-work' },
  async ({ phone, server }) => {
    const account = await createSignedInMember(server);
    await createTestProgram(server, account.member);
    await phone.signIn(account);
    await phone.setConnected(false);

    await phone.openTab('Profile');
    await phone.tapButton(/^Shift schedule/);
    await phone.page.getByRole('radio', { name: '48/96' }).click();
    await phone.tapButton(/^Sunday, January 17/);
    await phone.tapButton(/^Shift change/);
    await phone.page.getByRole('radio', { name: '08' }).click();
    await phone.tapButton('Save schedule');
    await phone.setConnected(true);

    await expect
      .poll(async () => (await server.server.inject({ url: '/me', headers: account.headers })).json().shiftSchedule)
      .toEqual({ pattern: [1, 1, 0, 0, 0, 0], anchorDate: '2027-01-17', dayStartHour: 8, flippedDates: [] });
  },
);
