import {
  createTestAccount,
  createTestDepartment,
  createTestMember,
  createTestProgram,
} from '../../apps/server/test/support/factories';
import type { TestServer } from '../../apps/server/test/support/testServer';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { capturePhoneScreen, captureSmallScreen, captureWhenShown } from './captureSteps';
import { performReps, startSession, stopForPain } from './sessionSteps';

async function createMemberOnShifts(server: TestServer, email: string, overrides = {}) {
  const member = await createTestMember(server, { station: 'Station 4', ...overrides });
  const account = await createTestAccount(server, member, { email });
  await createTestProgram(server, member);
  const shiftSchedule = { pattern: [1, 0, 0], anchorDate: '2027-01-14', dayStartHour: 7, flippedDates: [] };
  await server.server.inject({ method: 'PATCH', url: '/me', headers: account.headers, payload: { shiftSchedule } });
  return account;
}

async function saveTwoRecordsOffline(phone: Phone) {
  await startSession(phone);
  await phone.setConnected(false);
  await performReps(phone, 1);
  await stopForPain(phone);
  await phone.tapButton('Done');
}

test('profile', async ({ server, phone }) => {
  await phone.signIn(await createMemberOnShifts(server, 'alex.s@example.org'));
  await phone.openTab('Profile');
  await captureWhenShown(phone, 'Last sync 14:20', 'profile/synced');

  await phone.tapButton(/^Appearance/);
  await captureWhenShown(phone, 'Sessions always stay dark', 'profile/appearance');
  await phone.tapButton('Done');

  await phone.openTab('Home');
  await saveTwoRecordsOffline(phone);
  await phone.openTab('Profile');
  await capturePhoneScreen(phone, 'profile/pending');
  await captureSmallScreen(phone, 'profile/pending');

  await phone.tapButton('Sync now');
  await captureWhenShown(phone, 'Sync continues when you reconnect', 'profile/offline');

  await phone.tapButton('Sign out');
  await captureWhenShown(phone, 'Sign out?', 'profile/sign-out');
  await phone.tapButton('Stay signed in');

  await phone.tapButton('Delete account');
  await captureWhenShown(phone, 'Delete your account?', 'profile/delete');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await captureWhenShown(phone, 'Connect to delete your account', 'profile/delete-offline');
  await captureSmallScreen(phone, 'profile/delete-offline');
});

test('profile with long names and large text', async ({ server, phone }) => {
  const department = await createTestDepartment(server, { name: 'Example Valley Regional Fire Protection District' });
  const name = 'Alexandria Sample-O’Neil de la Muestra';
  await phone.signIn(
    await createMemberOnShifts(server, 'alexandria.s@example.org', { name, departmentId: department.id }),
  );
  await phone.openTab('Profile');
  await captureWhenShown(phone, 'Last sync 14:20', 'profile/long-names');

  await phone.relaunch({ path: '/profile', textScale: 2 });
  await captureWhenShown(phone, 'Spoken feedback', 'profile/large-text');
  await phone.page.getByText('Delete account').scrollIntoViewIfNeeded();
  await capturePhoneScreen(phone, 'profile/large-text-end');
  await phone.tapButton('Delete account');
  await captureWhenShown(phone, 'Delete your account?', 'profile/delete-large-text');
});
