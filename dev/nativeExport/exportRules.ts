const MODEL_HASHES = {
  detector: 'a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85',
  landmark: 'e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f',
};
const FRAME_PROCESSOR_PATH = 'src/native/camera/frameProcessor.ts';
const TOOLING_PATH = /(^|\/)(dev|test|e2e|benchmarks)\/|\.test\.tsx?$/;
const EXCLUDED_LIBRARY_PATH = /node_modules\/(sql\.js\/|@mediapipe\/.*\.js$)/;
const CAPTURE_CALL =
  /\b((use|create)(Photo|Video)Output|capturePhoto\w*|takePhoto|takeSnapshot|createRecorder|startRecording|convertFrameToImage\w*|saveTo(Temporary)?File\w*)\b/;
const ANALYTICS_PACKAGE =
  /node_modules\/(@[^/]+\/|@)?[^/]*(analytics|telemetry|firebase|sentry|amplitude|mixpanel|posthog|bugsnag|datadog|appsflyer|ml-?kit|tasks-vision|expo-insights|expo-observe)/;

export interface ExportedBundle {
  platform: string;
  byteCount: number;
  modules: { path: string; source: string }[];
  /** The SHA-256 of each asset. */
  assetHashes: string[];
}

export interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

export function findBundleViolations({ modules, assetHashes }: ExportedBundle): string[] {
  const violations: string[] = [];
  for (const [modelName, hash] of Object.entries(MODEL_HASHES)) {
    if (!assetHashes.includes(hash)) violations.push(`The ${modelName} model is missing`);
  }
  // This also fails if the source map has no sources, in which case the rules below would check nothing.
  if (!modules.some(({ path, source }) => path.endsWith(FRAME_PROCESSOR_PATH) && source !== '')) {
    violations.push(`${FRAME_PROCESSOR_PATH} is missing`);
  }
  for (const { path, source } of modules) {
    const isLibrary = path.includes('node_modules/');
    if ((isLibrary ? EXCLUDED_LIBRARY_PATH : TOOLING_PATH).test(path)) violations.push(`${path} must not be bundled`);
    const captureCall = isLibrary ? null : CAPTURE_CALL.exec(source);
    if (captureCall) violations.push(`${path} calls ${captureCall[0]}`);
  }
  return violations;
}

export function findPermissionViolations({ ios, android }: NativeConfig): string[] {
  const findAndroidPermission = (name: string): Record<string, string> | undefined =>
    android.manifest.manifest['uses-permission'].find(({ $ }) => $['android:name'] === `android.permission.${name}`)?.$;

  const violations: string[] = [];
  if (!ios.infoPlist.NSCameraUsageDescription) violations.push('Info.plist lacks NSCameraUsageDescription');
  for (const key of Object.keys(ios.infoPlist)) {
    if (/^NS(Microphone|PhotoLibrary)/.test(key)) violations.push(`Info.plist has ${key}`);
  }
  const camera = findAndroidPermission('CAMERA');
  if (!camera || camera['tools:node'] === 'remove') violations.push('AndroidManifest.xml lacks CAMERA');
  // Absence is not enough, because the build merges in each library's own manifest.
  if (findAndroidPermission('RECORD_AUDIO')?.['tools:node'] !== 'remove') {
    violations.push('AndroidManifest.xml does not remove RECORD_AUDIO');
  }
  return violations;
}

export function findAnalyticsViolations(dependencyPaths: readonly string[]): string[] {
  return dependencyPaths
    .filter((path) => ANALYTICS_PACKAGE.test(path))
    .map((path) => `${path} is an analytics package`);
}
