import type { SqlJsStatic } from 'sql.js';
import type { HapticEffect } from '../../src/services/feedback';
import type { LocalNotification, Notifications } from '../../src/services/Notifications';
import type { Services } from '../../src/services/Services';
import { createFakePermission, type FakePermission } from './fakePermission';
import { createFakeSignal, type FakeSignal } from './fakeSignal';
import { createManualClock, type ManualClock } from './manualClock';
import { createMemoryDatabaseFile, type MemoryDatabaseFile } from './memoryDatabaseFile';
import { createMemoryFileStore, createMemoryTokenStore } from './memoryStores';

/** What the app has done to the fake phone, and the text on its clipboard. */
export interface DeviceState {
  spokenTexts: string[];
  speechStopCount: number;
  hapticEffects: HapticEffect[];
  isLandscapeAllowed: boolean;
  isKeptAwake: boolean;
  settingsOpenCount: number;
  scheduledNotifications: readonly LocalNotification[];
  clipboardText: string;
}

export interface FakeServices extends Services {
  clock: ManualClock;
  databaseFile: MemoryDatabaseFile;
  cameraPermission: FakePermission;
  /** While its value is false, `fetch` fails as it does in airplane mode. */
  connectivity: FakeSignal;
  appLifecycle: FakeSignal;
  notifications: Notifications & { permission: FakePermission };
  device: DeviceState;
}

export interface FakeServicesOptions extends Pick<
  Services,
  'apiBaseUrl' | 'fetch' | 'PoseCamera' | 'ScreenMetricsProvider'
> {
  epochMs: number;
  timeZone: string;
}

export function createFakeServices(sqlJs: SqlJsStatic, options: FakeServicesOptions): FakeServices {
  const { apiBaseUrl, fetch, PoseCamera, ScreenMetricsProvider, epochMs, timeZone } = options;
  const connectivity = createFakeSignal();
  const device: DeviceState = {
    spokenTexts: [],
    speechStopCount: 0,
    hapticEffects: [],
    isLandscapeAllowed: false,
    isKeptAwake: false,
    settingsOpenCount: 0,
    scheduledNotifications: [],
    clipboardText: '',
  };

  return {
    apiBaseUrl,
    PoseCamera,
    ScreenMetricsProvider,
    device,
    connectivity,
    fetch: (request) =>
      connectivity.getValue() ? fetch(request) : Promise.reject(new TypeError('Network request failed')),
    clock: createManualClock(epochMs, timeZone),
    databaseFile: createMemoryDatabaseFile(sqlJs),
    journalFiles: createMemoryFileStore(),
    tokenStore: createMemoryTokenStore(),
    cameraPermission: createFakePermission(),
    appLifecycle: createFakeSignal(),
    speech: {
      speakText: (text) => device.spokenTexts.push(text),
      stopSpeech: () => (device.speechStopCount += 1),
    },
    haptics: { playEffect: (effect) => device.hapticEffects.push(effect) },
    display: {
      setLandscapeAllowed: (isAllowed) => (device.isLandscapeAllowed = isAllowed),
      setKeepAwake: (isKeptAwake) => (device.isKeptAwake = isKeptAwake),
    },
    notifications: {
      permission: createFakePermission(),
      replaceScheduled(notifications) {
        device.scheduledNotifications = notifications;
        return Promise.resolve();
      },
    },
    systemSettings: { openAppSettings: () => (device.settingsOpenCount += 1) },
    clipboard: { readText: () => Promise.resolve(device.clipboardText) },
  };
}
