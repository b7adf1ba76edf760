import { describe, expect, it } from 'vitest';
import { findAnalyticsViolations, findBundleViolations, findPermissionViolations } from './exportRules';

const DETECTOR_HASH = 'a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85';
const LANDMARK_HASH = 'e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f';
const FRAME_PROCESSOR = { path: '/apps/mobile/src/native/camera/frameProcessor.ts', source: 'frame.dispose()' };
const CAMERA = { 'android:name': 'android.permission.CAMERA' };
const REMOVED_MICROPHONE = { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' };

function createBundle(...extraModules) {
  return { modules: [FRAME_PROCESSOR, ...extraModules], assetHashes: [DETECTOR_HASH, LANDMARK_HASH] };
}

function createConfig({
  infoPlist = { NSCameraUsageDescription: 'Reps' },
  permissions = [CAMERA, REMOVED_MICROPHONE],
}) {
  const manifest = { 'uses-permission': permissions.map((attributes) => ({ $: attributes })) };
  return { ios: { infoPlist }, android: { manifest: { manifest } } };
}

describe('findBundleViolations', () => {
  it('accepts a library that only defines a capture function', () => {
    const library = { path: '/node_modules/react-native-vision-camera/src/Camera.tsx', source: 'takeSnapshot() {}' };

    expect(findBundleViolations(createBundle(library))).toEqual([]);
  });

  it('reports a missing model', () => {
    const bundle = { ...createBundle(), assetHashes: [LANDMARK_HASH] };

    expect(findBundleViolations(bundle)).toEqual(['The detector model is missing']);
  });

  it('reports an empty source map', () => {
    const bundle = { ...createBundle(), modules: [] };

    expect(findBundleViolations(bundle)).toEqual(['src/native/camera/frameProcessor.ts is missing']);
  });

  it.each([
    '/dev/preview/index.tsx',
    '/apps/mobile/test/fakes/manualClock.ts',
    '/node_modules/@mediapipe/pose/pose.js',
  ])('reports %s', (path) => {
    expect(findBundleViolations(createBundle({ path, source: '' }))).toEqual([`${path} must not be bundled`]);
  });

  it.each(['usePhotoOutput', 'createVideoOutput', 'takeSnapshot'])('reports a call of %s', (functionName) => {
    const bundle = createBundle({ path: '/App.tsx', source: `${functionName}()` });

    expect(findBundleViolations(bundle)).toEqual([`/App.tsx calls ${functionName}`]);
  });
});

describe('findPermissionViolations', () => {
  it.each([
    { infoPlist: {}, expected: 'Info.plist lacks NSCameraUsageDescription' },
    {
      infoPlist: { NSCameraUsageDescription: 'Reps', NSMicrophoneUsageDescription: 'Audio' },
      expected: 'Info.plist has NSMicrophoneUsageDescription',
    },
    { permissions: [REMOVED_MICROPHONE], expected: 'AndroidManifest.xml lacks CAMERA' },
    { permissions: [CAMERA], expected: 'AndroidManifest.xml does not remove RECORD_AUDIO' },
  ])('reports that $expected', ({ expected, ...overrides }) => {
    expect(findPermissionViolations(createConfig(overrides))).toEqual([expected]);
  });
});

describe('findAnalyticsViolations', () => {
  it.each(['@sentry/react-native', '@segment/analytics-react-native', 'expo-insights'])('reports %s', (packageName) => {
    expect(findAnalyticsViolations([`/app/node_modules/${packageName}`])).toHaveLength(1);
  });

  it('ignores the name of the directory that holds the repository', () => {
    expect(findAnalyticsViolations(['/analytics/node_modules/react'])).toEqual([]);
  });
});
