import { allocateInputTensors } from '@fitness/pose-estimation';
import landmarkAssetId from '@mediapipe/pose/pose_landmark_full.tflite';
import detectorAssetId from '@mediapipe/pose/pose_solution_packed_assets.data';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { loadTensorflowModel, type ModelSource, type TfliteModel } from 'react-native-fast-tflite';
import type { TflitePoseModels } from './tflitePoseEstimator';

export type PoseModelLoader = () => Promise<TflitePoseModels>;

/** In an Android release build an asset id resolves to a resource name, which fast-tflite cannot open as a URL. */
async function resolveModelSource(assetId: number): Promise<ModelSource> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Model asset ${name} has no localUri`);
  return { url: localUri };
}

async function loadLandmarkModel(source: ModelSource): Promise<TfliteModel> {
  const delegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu';
  try {
    const model = await loadTensorflowModel(source, [delegate]);
    // Without OpenCL, the Android GPU delegate loads but runs only on the thread that created it, and so never on the
    // camera's. The asynchronous run uses another thread too, which reveals that failure here.
    await model.run([allocateInputTensors().landmark.buffer]);
    return model;
  } catch (error) {
    console.warn(`The ${delegate} delegate failed; the landmark model runs on the CPU`, error);
    return loadTensorflowModel(source, []);
  }
}

async function loadPoseModels(): Promise<TflitePoseModels> {
  return {
    // The detector has sparse tensors, so it gets no delegate.
    detector: await loadTensorflowModel(await resolveModelSource(detectorAssetId), []),
    landmark: await loadLandmarkModel(await resolveModelSource(landmarkAssetId)),
  };
}

/** The loader keeps the models once they have loaded, because fast-tflite never frees a delegate. */
export function createPoseModelLoader(): PoseModelLoader {
  let modelsPromise: Promise<TflitePoseModels> | undefined;
  return () => {
    modelsPromise ??= loadPoseModels().catch((error: unknown) => {
      modelsPromise = undefined;
      throw error;
    });
    return modelsPromise;
  };
}
