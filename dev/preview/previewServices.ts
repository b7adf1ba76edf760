import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Services } from '../../apps/mobile/src/services/Services';
import { createFakeScreenMetricsProvider } from '../../apps/mobile/test/fakes/fakeScreenMetrics';
import { createFakeServices, type FakeServices } from '../../apps/mobile/test/fakes/fakeServices';
import type { ScriptedCamera } from '../../apps/mobile/test/scriptedPose/scriptedCamera';
import { restoreStorage, saveStorage } from './browserStorage';
import { scriptedCamera, ScriptedPoseCamera } from './camera/ScriptedPoseCamera';
import { loadPreviewOptions } from './previewOptions';

const CLOCK_UPDATE_INTERVAL_MS = 16;

/** The handle through which end-to-end tests control the fake phone. */
interface PreviewControls {
  services: FakeServices;
  camera: ScriptedCamera;
  clockSpeed: number;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

function startClock(controls: PreviewControls): void {
  let previousMs = Date.now();
  setInterval(() => {
    const elapsedMs = Date.now() - previousMs;
    previousMs += elapsedMs;
    controls.services.clock.advanceBy(elapsedMs * controls.clockSpeed);
  }, CLOCK_UPDATE_INTERVAL_MS);
}

export async function createPreviewServices(): Promise<Services> {
  const options = await loadPreviewOptions();
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
  const services = createFakeServices(sqlJs, {
    ...options,
    fetch: (request) => fetch(request),
    PoseCamera: ScriptedPoseCamera,
    ScreenMetricsProvider: createFakeScreenMetricsProvider(options.textScale),
  });
  services.connectivity.setValue(options.isConnected);
  services.cameraPermission.status = options.cameraPermission;
  services.notifications.permission.status = options.notificationPermission;

  await restoreStorage(services);
  window.addEventListener('pagehide', () => void saveStorage(services));

  window.preview = { services, camera: scriptedCamera, clockSpeed: options.clockSpeed };
  startClock(window.preview);
  return services;
}
