import { useEffect, useState } from 'react';
import type { Permission, PermissionStatus } from './Permission';
import { useServices } from './ServicesContext';

interface PermissionState {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

/** Checks `permission` on mount, and again whenever the member returns, for example from the system's settings. */
export function usePermission(permission: Permission): PermissionState {
  const { appLifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void permission.getStatus().then(setStatus);
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) void permission.getStatus().then(setStatus);
    });
  }, [appLifecycle, permission]);

  return { status, requestPermission: () => permission.request().then(setStatus) };
}
