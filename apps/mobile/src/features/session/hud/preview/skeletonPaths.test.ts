import { fileURLToPath } from 'node:url';
import { runInNewContext } from 'node:vm';
import { LANDMARK_NAMES, type Landmark } from '@fitness/pose-estimation';
import { expect, it } from 'vitest';
import { importCompiledModule } from '../../../../../../../benchmarks/inference/worklets/bundleForHermes';
import { serializeWorklet } from '../../../../../../../benchmarks/inference/worklets/serializeWorklet';

const MODULE_URL = new URL('./skeletonPaths.ts', import.meta.url);
const VIEW = { width: 300, height: 400 };
const HIDDEN_LANDMARK = { x: 0, y: 0, z: 0, visibility: 0 };

// As on the phone's UI thread, the function has only its serialised code and its closure.
const compiledModule = await importCompiledModule(fileURLToPath(MODULE_URL));
const buildSkeletonPaths = runInNewContext(serializeWorklet(compiledModule.buildSkeletonPaths, {}));

/** A left leg, of which only the hip and the knee are visible. */
function createPose({ nearSide = 'left', knee = {} }: { nearSide?: string; knee?: Partial<Landmark> } = {}) {
  const visibleLandmarks: Record<string, Landmark> = {
    leftHip: { x: 0.5, y: 0.5, z: 0, visibility: 1 },
    leftKnee: { x: 0.25, y: 0.75, z: 0, visibility: 1, ...knee },
  };
  const landmarks = LANDMARK_NAMES.map((name) => visibleLandmarks[name] ?? HIDDEN_LANDMARK);
  const frame = { timestampMs: 0, frameWidth: 480, frameHeight: 640, landmarks };
  return { frame, nearSide, trackedLandmarks: ['leftHip', 'leftKnee', 'leftAnkle'] };
}

it('draws a bone between visible joints in view coordinates', () => {
  expect(buildSkeletonPaths(createPose(), VIEW, false).trackedBones).toBe('M150 200L75 300');
});

it('mirrors the skeleton for the front camera', () => {
  expect(buildSkeletonPaths(createPose(), VIEW, true).trackedBones).toBe('M150 200L225 300');
});

it('puts the far side in its own layer', () => {
  const paths = buildSkeletonPaths(createPose({ nearSide: 'right' }), VIEW, false);

  expect(paths).toMatchObject({ nearBones: '', farBones: 'M150 200L75 300' });
});

it('leaves out a joint whose coordinate is NaN', () => {
  const paths = buildSkeletonPaths(createPose({ knee: { x: NaN } }), VIEW, false);

  expect(paths).toMatchObject({ trackedBones: '', ring: '' });
});

it('draws nothing without a frame', () => {
  expect(Object.values(buildSkeletonPaths(null, VIEW, false)).join('')).toBe('');
});
