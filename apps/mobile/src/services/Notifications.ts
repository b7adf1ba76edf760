import type { Permission } from './Permission';

export interface LocalNotification {
  id: string;
  epochMs: number;
  title: string;
  body: string;
}

export interface Notifications {
  permission: Permission;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
}
