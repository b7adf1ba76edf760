import type { ComponentType, PropsWithChildren } from 'react';
import type { PoseCameraProps } from './camera';
import type { Clock } from './Clock';
import type { AppLifecycle, Clipboard, Connectivity, Display, SystemSettings } from './device';
import type { Haptics, SpeechSynthesizer } from './feedback';
import type { Notifications } from './Notifications';
import type { Permission } from './Permission';
import type { DatabaseFile, FileStore, TokenStore } from './storage';

/** Every device API that the app uses. The entry point decides the implementations. */
export interface Services {
  apiBaseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  clock: Clock;
  databaseFile: DatabaseFile;
  journalFiles: FileStore;
  tokenStore: TokenStore;
  PoseCamera: ComponentType<PoseCameraProps>;
  cameraPermission: Permission;
  speech: SpeechSynthesizer;
  haptics: Haptics;
  display: Display;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  notifications: Notifications;
  systemSettings: SystemSettings;
  clipboard: Clipboard;
  /** Mounted by the root layout. Provides `TextScaleContext` and the safe-area insets. */
  ScreenMetricsProvider: ComponentType<PropsWithChildren>;
}
