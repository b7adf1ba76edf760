import { useEffect } from 'react';
import { useAppData } from '../../data/hooks';
import { useServices } from '../../services/ServicesContext';
import { startReminderScheduler } from './reminderScheduler';

/** Must be mounted above the route guards, so that it also sees a sign-out. */
export function useReminderScheduler(): void {
  const appData = useAppData();
  const services = useServices();
  useEffect(() => startReminderScheduler(appData, services), [appData, services]);
}
