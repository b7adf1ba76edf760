import type { PermissionStatus } from '../../apps/mobile/src/services/Permission';

/** The state of the fake phone at launch. */
export interface PreviewOptions {
  apiBaseUrl: string;
  epochMs: number;
  timeZone: string;
  /** Clock milliseconds per real millisecond. At 0 the clock advances only on request. */
  clockSpeed: number;
  textScale: number;
  isConnected: boolean;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
}

declare global {
  interface Window {
    /** Defined by end-to-end tests. */
    getPreviewOptions?: () => Promise<Partial<PreviewOptions>>;
  }
}

export async function loadPreviewOptions(): Promise<PreviewOptions> {
  return {
    apiBaseUrl: String(process.env.EXPO_PUBLIC_API_URL),
    epochMs: Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    clockSpeed: 1,
    textScale: 1,
    isConnected: true,
    cameraPermission: 'undetermined',
    notificationPermission: 'undetermined',
    ...(await window.getPreviewOptions?.()),
  };
}
