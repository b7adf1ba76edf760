import { LANDMARK_NAMES, type Landmark } from './landmarks';
import { LANDMARK_INPUT_SIZE } from './modelInput';
import { calculateSigmoid, findOutputTensor } from './modelOutput';
import { projectToFrame, type Point, type Region } from './region';

/** The 33 body landmarks, two tracking points and four unused points. */
const MODEL_LANDMARK_COUNT = 39;
const HIP_CENTER_INDEX = 33;
const BODY_TOP_INDEX = 34;
/** x, y, z, visibility logit and presence logit. */
const VALUES_PER_LANDMARK = 5;
const MIN_POSE_PROBABILITY = 0.5;
const HEATMAP_SIZE = 64;
const HEATMAP_WINDOW_RADIUS = 3;
const MIN_HEATMAP_PEAK = 0.5;

/** One frame's unsmoothed result. x, y and z are in frame pixels. */
export interface BodyMeasurement {
  landmarks: Landmark[];
  hipCenter: Landmark;
  bodyTop: Landmark;
}

/** Moves `point`, in fractions of the region, to the weighted centroid of the heatmap window around it. */
function refineWithHeatmap(point: Point, heatmap: Float32Array, landmarkIndex: number): Point {
  'worklet';
  if (point.x < 0 || point.x >= 1 || point.y < 0 || point.y >= 1) return point;
  const centerColumn = Math.floor(point.x * HEATMAP_SIZE);
  const centerRow = Math.floor(point.y * HEATMAP_SIZE);
  const firstColumn = Math.max(0, centerColumn - HEATMAP_WINDOW_RADIUS);
  const lastColumn = Math.min(HEATMAP_SIZE - 1, centerColumn + HEATMAP_WINDOW_RADIUS);
  const firstRow = Math.max(0, centerRow - HEATMAP_WINDOW_RADIUS);
  const lastRow = Math.min(HEATMAP_SIZE - 1, centerRow + HEATMAP_WINDOW_RADIUS);

  let totalWeight = 0;
  let peakWeight = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cellOffset = (row * HEATMAP_SIZE + column) * MODEL_LANDMARK_COUNT;
      const weight = calculateSigmoid(heatmap[cellOffset + landmarkIndex] ?? 0);
      totalWeight += weight;
      columnSum += column * weight;
      rowSum += row * weight;
      if (weight > peakWeight) peakWeight = weight;
    }
  }
  if (peakWeight < MIN_HEATMAP_PEAK) return point;
  return { x: columnSum / totalWeight / HEATMAP_SIZE, y: rowSum / totalWeight / HEATMAP_SIZE };
}

/** Decodes the landmark model's outputs for `region`. Returns null when the model finds no body there. */
export function decodeLandmarks(outputs: readonly Float32Array[], region: Region): BodyMeasurement | null {
  'worklet';
  const poseProbability = findOutputTensor(outputs, 1)[0] ?? 0;
  if (poseProbability < MIN_POSE_PROBABILITY) return null;

  const values = findOutputTensor(outputs, MODEL_LANDMARK_COUNT * VALUES_PER_LANDMARK);
  const heatmap = findOutputTensor(outputs, HEATMAP_SIZE * HEATMAP_SIZE * MODEL_LANDMARK_COUNT);
  const readLandmark = (landmarkIndex: number): Landmark => {
    const offset = landmarkIndex * VALUES_PER_LANDMARK;
    const regressedPoint = {
      x: (values[offset] ?? 0) / LANDMARK_INPUT_SIZE,
      y: (values[offset + 1] ?? 0) / LANDMARK_INPUT_SIZE,
    };
    const { x, y } = projectToFrame(refineWithHeatmap(regressedPoint, heatmap, landmarkIndex), region);
    const z = ((values[offset + 2] ?? 0) / LANDMARK_INPUT_SIZE) * region.size;
    return { x, y, z, visibility: calculateSigmoid(values[offset + 3] ?? 0) };
  };
  return {
    landmarks: LANDMARK_NAMES.map((_name, landmarkIndex) => readLandmark(landmarkIndex)),
    hipCenter: readLandmark(HIP_CENTER_INDEX),
    bodyTop: readLandmark(BODY_TOP_INDEX),
  };
}
