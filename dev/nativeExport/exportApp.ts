import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ExportedBundle, NativeConfig } from './exportRules';

const PLATFORMS = ['ios', 'android'] as const;
const APP_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist');

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

function runExpo(commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: APP_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.org', ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(join(OUTPUT_DIRECTORY, relativePath));
}

function readBundle(platform: Platform): ExportedBundle {
  const { fileMetadata } = JSON.parse(readOutputFile('metadata.json').toString()) as ExportMetadata;
  const { bundle, assets } = fileMetadata[platform];
  const { sources, sourcesContent } = JSON.parse(readOutputFile(`${bundle}.map`).toString()) as SourceMap;
  return {
    platform,
    byteCount: statSync(join(OUTPUT_DIRECTORY, bundle)).size,
    modules: sources.map((path, index) => ({ path, source: sourcesContent[index] ?? '' })),
    assetHashes: assets.map(({ path }) => createHash('sha256').update(readOutputFile(path)).digest('hex')),
  };
}

/** Compiles the app to Hermes bytecode for both platforms. */
export function exportBundles(): ExportedBundle[] {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  return PLATFORMS.map(readBundle);
}

/** Evaluates the config plugins, which yields Info.plist and AndroidManifest.xml without either platform's SDK. */
export function introspectNativeConfig(): NativeConfig {
  const output = runExpo(['config', '--type', 'introspect', '--json']);
  return (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

/** Reads the lockfile, because autolinking builds a dependency's native code even if nothing imports it. */
export function listDependencyPaths(): string[] {
  const lockfile = readFileSync(new URL('../../package-lock.json', import.meta.url), 'utf8');
  const { packages } = JSON.parse(lockfile) as { packages: Record<string, { dev?: boolean }> };
  return Object.keys(packages).filter((path) => !packages[path]?.dev);
}
