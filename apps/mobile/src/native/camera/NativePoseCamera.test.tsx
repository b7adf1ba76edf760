import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { getDefaultCameraDevice, useFrameOutput } from 'react-native-vision-camera';
import { createNativePoseCamera } from './NativePoseCamera';

jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 'detector');
jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 'landmark');
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  useFrameOutput: jest.fn(),
}));

const DELEGATE = Platform.select({ ios: 'core-ml', android: 'android-gpu' });
const EMPTY_DETECTION = [new Float32Array(2254 * 12).buffer, new Float32Array(2254).fill(-10).buffer];
const MODEL = { run: async () => [], runSync: () => EMPTY_DETECTION };
const TIMESTAMP_UNITS_PER_SECOND = Platform.select({ ios: 1, android: 1e9 });
const FRAME = {
  width: 3,
  height: 4,
  bytesPerRow: 12,
  pixelFormat: 'rgb-rgba-8-bit',
  getPixelBuffer: () => new ArrayBuffer(48),
  dispose: () => {},
};

async function renderCamera(overrides = {}) {
  const PoseCamera = createNativePoseCamera();
  const props = { facing: 'front', isActive: true, onPose: jest.fn(), onError: jest.fn(), ...overrides };
  render(<PoseCamera {...props} />);
  const updateProps = ({ key, ...changes }) =>
    act(async () => screen.rerender(<PoseCamera key={key} {...props} {...changes} />));
  await updateProps({});
  return { ...props, updateProps };
}

function getFrameProcessor() {
  return useFrameOutput.mock.lastCall[0].onFrame;
}

function deliverFrame(timestampSeconds = 0) {
  return act(async () => getFrameProcessor()({ ...FRAME, timestamp: timestampSeconds * TIMESTAMP_UNITS_PER_SECOND }));
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  loadTensorflowModel.mockReset().mockResolvedValue(MODEL);
  getDefaultCameraDevice.mockImplementation(async (position) => ({ position }));
});

it('reports an analysed frame with its timestamp in milliseconds', async () => {
  const { onPose } = await renderCamera();

  await deliverFrame(2);

  expect(onPose.mock.calls).toEqual([[{ timestampMs: 2000, frameWidth: 3, frameHeight: 4, landmarks: null }]]);
});

it('drops a frame that arrives after the camera has stopped', async () => {
  const { onPose, updateProps } = await renderCamera();
  await updateProps({ isActive: false });

  await deliverFrame();

  expect(onPose).not.toHaveBeenCalled();
});

it('keeps its frame processor when onPose changes', async () => {
  const { updateProps } = await renderCamera();
  const frameProcessor = getFrameProcessor();

  await updateProps({ onPose: jest.fn() });

  expect(getFrameProcessor()).toBe(frameProcessor);
});

it.each(
  Platform.select({
    ios: [
      { facing: 'front', mirrorMode: 'off', transform: [{ scaleX: -1 }] },
      { facing: 'back', mirrorMode: 'off' },
    ],
    android: [
      { facing: 'front', mirrorMode: 'auto' },
      { facing: 'back', mirrorMode: 'auto' },
    ],
  }),
)('sets up the $facing preview without mirroring the frames', async ({ facing, ...expected }) => {
  await renderCamera({ facing });

  const { props, children } = screen.toJSON();
  const { transform } = StyleSheet.flatten(props.style);
  expect({ mirrorMode: children[0].props.mirrorMode, transform }).toEqual(expected);
});

it('reports a phone without the camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  const { onError } = await renderCamera();

  expect(onError.mock.calls).toEqual([['noCamera']]);
});

it('reports a model that fails to load', async () => {
  loadTensorflowModel.mockRejectedValue(new Error('Failed to create TFLite interpreter!'));

  const { onError } = await renderCamera();

  expect(onError.mock.calls).toEqual([['modelFailed']]);
});

it('loads the models again on the mount after a failure', async () => {
  loadTensorflowModel.mockRejectedValueOnce(new Error('Failed to create TFLite interpreter!'));
  const { onPose, updateProps } = await renderCamera();

  await updateProps({ key: 'retry' });
  await deliverFrame();

  expect(onPose).toHaveBeenCalledTimes(1);
});

it('reuses the two models on a later mount', async () => {
  const { updateProps } = await renderCamera();

  await updateProps({ key: 'nextSession' });

  expect(loadTensorflowModel).toHaveBeenCalledTimes(2);
});

it('falls back to the CPU when the delegate loads but cannot run', async () => {
  loadTensorflowModel.mockResolvedValue({ ...MODEL, run: () => Promise.reject(new Error('Failed to run')) });

  await renderCamera();

  expect(loadTensorflowModel.mock.calls).toEqual([
    [{ url: 'file:///detector' }, []],
    [{ url: 'file:///landmark' }, [DELEGATE]],
    [{ url: 'file:///landmark' }, []],
  ]);
});

describe('frame timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('reports a camera that stops delivering frames', async () => {
    const { onError } = await renderCamera();
    await deliverFrame();

    jest.advanceTimersByTime(10_000);

    expect(onError.mock.calls).toEqual([['cameraFailed']]);
  });

  it('does not expire while frames arrive', async () => {
    const { onError } = await renderCamera();

    for (let second = 0; second < 20; second++) {
      await deliverFrame(second);
      jest.advanceTimersByTime(1000);
    }

    expect(onError).not.toHaveBeenCalled();
  });

  it('does not expire while the camera is inactive', async () => {
    const { onError } = await renderCamera({ isActive: false });

    jest.advanceTimersByTime(20_000);

    expect(onError).not.toHaveBeenCalled();
  });

  it('does not expire while the models load', async () => {
    loadTensorflowModel.mockReturnValue(new Promise(() => {}));
    const { onError } = await renderCamera();

    jest.advanceTimersByTime(20_000);

    expect(onError).not.toHaveBeenCalled();
  });
});
