import { createSignedInMember, createTestProgram } from '../../apps/server/test/support/factories';
import { test } from '../support/fixtures';
import { capturePhoneScreen, captureSmallScreen, captureWhenShown } from './captureSteps';

test.beforeEach(async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await createTestProgram(server, account.member);
  await phone.signIn(account);
  await phone.openTab('Profile');
  await phone.tapButton(/^Shift schedule/);
});

test('shift schedule', async ({ phone }) => {
  await phone.tapButton(/^Sunday, January 17/);
  await phone.page.getByRole('heading', { name: 'Shift schedule' }).scrollIntoViewIfNeeded();
  await capturePhoneScreen(phone, 'shifts/preset');
  await captureSmallScreen(phone, 'shifts/preset');
  await phone.tapButton(/^Shift change/);
  await captureWhenShown(phone, 'Your day starts at this hour', 'shifts/shift-change');
  await phone.page.getByRole('radio', { name: '08' }).click();
  await phone.page.getByRole('radio', { name: 'Custom' }).click();
  for (let dayCount = 3; dayCount < 9; dayCount += 1) await phone.tapButton('Add a day');
  await phone.tapButton('Day 4, off shift');
  await capturePhoneScreen(phone, 'shifts/custom');
  await phone.tapButton('Back');
  await captureWhenShown(phone, 'Save your changes?', 'shifts/unsaved-changes');
  await phone.tapButton('Save changes');

  await phone.tapButton(/^Shift schedule/);
  await phone.tapButton(/^Sunday, January 17/);
  await phone.tapButton(/^Friday, January 22/);
  await phone.page.getByText('I no longer work shifts').scrollIntoViewIfNeeded();
  await capturePhoneScreen(phone, 'shifts/trades');
  await phone.tapButton('I no longer work shifts');
  await captureWhenShown(phone, 'Remove your schedule?', 'shifts/remove');
  await phone.relaunch({ path: '/shift-schedule', textScale: 2 });
  await captureWhenShown(phone, '24/48', 'shifts/large-text');
});

test('a failed save', async ({ phone }) => {
  await phone.page.evaluate(() => {
    window.preview.services.journalFiles.writeFile = () => {
      throw new Error('No space left on device');
    };
  });
  await phone.tapButton('Save schedule');
  await captureWhenShown(phone, 'That wasn’t saved', 'shifts/save-failed');
});

test('reminders', async ({ phone }) => {
  await phone.tapButton('Save schedule');
  await phone.tapButton(/^Reminders/);
  await captureWhenShown(phone, 'Remind me', 'reminders/off');
  await phone.page.getByRole('switch', { name: 'Remind me' }).click();
  await captureWhenShown(phone, 'On-shift days', 'reminders/on');
  await phone.tapButton(/^On-shift days/);
  await captureWhenShown(phone, 'Remind me at', 'reminders/time');
  await phone.relaunch({ path: '/reminders', notificationPermission: 'denied' });
  await captureWhenShown(phone, 'Notifications are off', 'reminders/denied');
  await phone.relaunch({ path: '/reminders', notificationPermission: 'granted', textScale: 2 });
  await captureWhenShown(phone, 'Remind me', 'reminders/large-text');
});
