import { getStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import type { Services } from '../services/Services';
import { cameraPermission } from './camera/cameraPermission';
import { createNativePoseCamera } from './camera/NativePoseCamera';
import { appLifecycle, connectivity } from './deviceState';
import { createDisplay } from './display';
import { haptics } from './haptics';
import { NativeScreenMetricsProvider } from './NativeScreenMetricsProvider';
import { createNotifications } from './notifications';
import { createSpeechSynthesizer } from './speech';
import { createDatabaseFile } from './storage/databaseFile';
import { createJournalFiles } from './storage/journalFiles';
import { createKeychainTokenStore } from './storage/keychainTokenStore';
import { systemClock } from './systemClock';

function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiBaseUrl !== 'string' || apiBaseUrl === '') {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  }
  return apiBaseUrl;
}

export async function createNativeServices(): Promise<Services> {
  return {
    apiBaseUrl: getApiBaseUrl(),
    fetch: (request) => fetch(request),
    clock: systemClock,
    display: createDisplay(),
    databaseFile: createDatabaseFile(),
    journalFiles: createJournalFiles(),
    tokenStore: await createKeychainTokenStore(),
    PoseCamera: createNativePoseCamera(),
    cameraPermission,
    speech: createSpeechSynthesizer(),
    haptics,
    connectivity,
    appLifecycle,
    notifications: createNotifications(),
    systemSettings: { openAppSettings: () => void Linking.openSettings().catch(console.warn) },
    clipboard: { readText: () => getStringAsync() },
    ScreenMetricsProvider: NativeScreenMetricsProvider,
  };
}
