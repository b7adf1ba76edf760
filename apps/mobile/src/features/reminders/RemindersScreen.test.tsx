import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createSampleProgram } from '../../../test/data/sampleRecords';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { pressControl } from '../../../test/userActions';

const DENIED_TEXT = 'Notifications are off for this app';

async function enableReminders(promptResponse) {
  const services = await renderSignedInApp('/reminders', { programs: [createSampleProgram()] });
  services.notifications.permission.promptResponse = promptResponse;
  await pressControl('switch', 'Remind me');
  return services;
}

it('shows the next reminder once reminders are on', async () => {
  await enableReminders('granted');

  expect(screen.getByText('Next: Thu, Jan 14 at 17:00')).toBeOnTheScreen();
});

it('explains a denied permission', async () => {
  await enableReminders('denied');

  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
});

it('notices a permission that was granted in the system’s settings', async () => {
  const services = await enableReminders('denied');

  services.notifications.permission.status = 'granted';
  await act(async () => services.appLifecycle.setValue(true));

  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});

it('shows reminders as off while the system has not asked for permission', async () => {
  await renderSignedInApp('/reminders', { localPreferences: { areRemindersEnabled: true } });

  expect(await screen.findByRole('switch', { name: 'Remind me', checked: false })).toBeOnTheScreen();
});
