import { expect, it } from 'vitest';
import { createSampleProgram, createSampleSession } from '../../../test/data/sampleRecords';
import { seedSignedInMember } from '../../../test/data/seedSignedInMember';
import { createTestServices } from '../../../test/fakes/testServices';
import { openAppData } from '../../data/openAppData';
import { startReminderScheduler } from './reminderScheduler';

async function startScheduler(localPreferences) {
  const services = await createTestServices();
  await seedSignedInMember(services, { programs: [createSampleProgram()], localPreferences });
  const appData = await openAppData(services);
  startReminderScheduler(appData, services);
  return { appData, device: services.device };
}

it('schedules nothing until the member turns reminders on', async () => {
  const { device } = await startScheduler({});

  expect(device.scheduledNotifications).toEqual([]);
});

it('schedules a notification without health details', async () => {
  const { device } = await startScheduler({ areRemindersEnabled: true });

  expect(device.scheduledNotifications[0]).toEqual({
    id: 'reminder-2027-01-14',
    epochMs: Date.parse('2027-01-14T17:00:00-08:00'),
    title: 'Got a few minutes?',
    body: 'Today’s routine is ready when you are.',
  });
});

it('cancels today’s reminder when the day is finished', async () => {
  const { appData, device } = await startScheduler({ areRemindersEnabled: true });

  appData.getMemberData().saveSession(createSampleSession());

  expect(device.scheduledNotifications[0].id).toBe('reminder-2027-01-15');
});

it('cancels every reminder at sign-out', async () => {
  const { appData, device } = await startScheduler({ areRemindersEnabled: true });

  await appData.account.signOut();

  expect(device.scheduledNotifications).toEqual([]);
});
