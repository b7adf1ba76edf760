import type { ExpoConfig } from 'expo/config';

const SPLASH_BACKGROUND_COLOR = '#0D0F10';
const CAMERA_USAGE_DESCRIPTION =
  'The camera counts your reps and checks your position. Video is analyzed on this phone and is never saved or uploaded.';

const environment = process.env as Partial<Record<string, string>>;
const { APP_IDENTIFIER = 'org.example.firefighterfitness', EAS_PROJECT_ID, EAS_BUILD_PROFILE } = environment;

// A release build has its API address compiled in, and both platforms refuse plain HTTP there.
const isReleaseBuild = EAS_BUILD_PROFILE !== undefined && EAS_BUILD_PROFILE !== 'development';
if (isReleaseBuild && !environment.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(`Build profile ${EAS_BUILD_PROFILE} requires an https:// address in EXPO_PUBLIC_API_URL`);
}

const config: ExpoConfig = {
  name: 'Firefighter Fitness',
  slug: 'firefighter-fitness-tracker',
  version: '1.0.0',
  scheme: 'firefighterfitness',
  platforms: ['ios', 'android'],
  // The app locks itself to portrait, and lifts the lock for exercises with landscapeOk.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: CAMERA_USAGE_DESCRIPTION,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: SPLASH_BACKGROUND_COLOR },
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    // Expo's template and the libraries' manifests declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-asset', { assets: ['./assets/notification_icon.png'] }],
    'expo-font',
    'expo-sqlite',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    // VisionCamera reads frames through HardwareBuffer, which needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: SPLASH_BACKGROUND_COLOR },
    ],
    ['react-native-fast-tflite', { enableCoreMLDelegate: true, enableAndroidGpuLibraries: true }],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
