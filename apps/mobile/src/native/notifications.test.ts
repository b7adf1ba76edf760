import { expect, it, vi } from 'vitest';
import { createNotifications } from './notifications';

const scheduledIds = vi.hoisted(() => new Set());

vi.mock('react-native-notify-kit', () => ({
  AlarmType: {},
  TriggerType: {},
  default: {
    onBackgroundEvent: vi.fn(),
    createChannel: vi.fn(),
    cancelTriggerNotifications: async () => scheduledIds.clear(),
    async createTriggerNotification({ id }, { timestamp }) {
      if (timestamp <= Date.now()) throw new Error("'trigger.timestamp' date must be in the future.");
      scheduledIds.add(id);
    },
  },
}));

function createReminder(id, hoursFromNow) {
  return { id, epochMs: Date.now() + hoursFromNow * 3_600_000, title: 'Title', body: 'Body' };
}

it('schedules the reminders after one whose time has passed', async () => {
  await createNotifications().replaceScheduled([createReminder('past', -1), createReminder('future', 1)]);

  expect([...scheduledIds]).toEqual(['future']);
});

it('keeps only the later of two overlapping replacements', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.replaceScheduled([createReminder('first', 1)]),
    notifications.replaceScheduled([createReminder('second', 1)]),
  ]);

  expect([...scheduledIds]).toEqual(['second']);
});
