import { dequal } from 'dequal';
import type { AppData } from '../../data/AppData';
import type { LocalNotification } from '../../services/Notifications';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/subscription';
import { listReminders } from './listReminders';

/** Other people can read a lock screen, so the text names no exercise, body area or clinician. */
export const REMINDER_TEXT = { title: 'Got a few minutes?', body: 'Today’s routine is ready when you are.' };

/** Keeps the phone's scheduled notifications equal to the signed-in member's reminders. */
export function startReminderScheduler(
  appData: AppData,
  { clock, notifications, appLifecycle }: Services,
): Unsubscribe {
  let scheduledNotifications: LocalNotification[] | null = null;

  function listNotifications(): LocalNotification[] {
    const member = appData.getMemberData();
    const reminders = member ? listReminders(member, clock) : [];
    return reminders.map(({ date, epochMs }) => ({ id: `reminder-${date}`, epochMs, ...REMINDER_TEXT }));
  }

  async function updateSchedule(): Promise<void> {
    try {
      const nextNotifications = listNotifications();
      if (dequal(nextNotifications, scheduledNotifications)) return;
      scheduledNotifications = nextNotifications;
      await notifications.replaceScheduled(nextNotifications);
    } catch (error) {
      console.warn('Failed to schedule reminders; the next change retries', error);
      scheduledNotifications = null;
    }
  }

  function handleLifecycleChange(isForeground: boolean): void {
    if (!isForeground) return;
    // The system drops notifications that were scheduled without permission, which may have been granted since.
    scheduledNotifications = null;
    void updateSchedule();
  }

  void updateSchedule();
  const subscriptions = [appData.subscribe(() => void updateSchedule()), appLifecycle.subscribe(handleLifecycleChange)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
