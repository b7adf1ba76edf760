import type { Permission, PermissionStatus } from '../../src/services/Permission';

export interface FakePermission extends Permission {
  status: PermissionStatus;
  /** The member's answer to the system prompt, which appears only while `status` is `undetermined`. */
  promptResponse: 'granted' | 'denied';
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undetermined',
    promptResponse: 'granted',
    getStatus: () => Promise.resolve(permission.status),
    request() {
      if (permission.status === 'undetermined') permission.status = permission.promptResponse;
      return permission.getStatus();
    },
  };
  return permission;
}
