import { DETECTOR_INPUT_SIZE } from './modelInput';
import { calculateSigmoid, findOutputTensor } from './modelOutput';
import type { CameraFrame } from './PoseEstimator';
import { calculateBodyRegion, calculateLetterboxRegion, projectToFrame, type Point, type Region } from './region';

const ANCHOR_GRIDS = [
  { cellsPerSide: 28, anchorsPerCell: 2 },
  { cellsPerSide: 14, anchorsPerCell: 2 },
  { cellsPerSide: 7, anchorsPerCell: 6 },
];
const ANCHOR_COUNT = 2254;
const VALUES_PER_ANCHOR = 12;
/** The logit of a score of 0.5. */
const MIN_SCORE_LOGIT = 0;
const MIN_MERGE_OVERLAP = 0.3;

/** Positions and sizes are fractions of the detector's input. The box surrounds the face. */
interface Detection {
  score: number;
  boxCenter: Point;
  boxSize: Point;
  hipCenter: Point;
  bodyTop: Point;
}

function calculateAnchorCenter(anchorIndex: number): Point {
  'worklet';
  let indexInGrid = anchorIndex;
  for (const { cellsPerSide, anchorsPerCell } of ANCHOR_GRIDS) {
    const cellIndex = Math.floor(indexInGrid / anchorsPerCell);
    const row = Math.floor(cellIndex / cellsPerSide);
    if (row < cellsPerSide) {
      return { x: ((cellIndex % cellsPerSide) + 0.5) / cellsPerSide, y: (row + 0.5) / cellsPerSide };
    }
    indexInGrid -= cellsPerSide * cellsPerSide * anchorsPerCell;
  }
  throw new Error(`Expected anchorIndex below ${ANCHOR_COUNT}, received ${anchorIndex}`);
}

function readDetection(regressors: Float32Array, anchorIndex: number, scoreLogit: number): Detection {
  'worklet';
  const anchorCenter = calculateAnchorCenter(anchorIndex);
  const readPoint = (valueIndex: number, origin: Point): Point => {
    const offset = anchorIndex * VALUES_PER_ANCHOR + valueIndex;
    return {
      x: origin.x + (regressors[offset] ?? 0) / DETECTOR_INPUT_SIZE,
      y: origin.y + (regressors[offset + 1] ?? 0) / DETECTOR_INPUT_SIZE,
    };
  };
  return {
    score: calculateSigmoid(scoreLogit),
    boxCenter: readPoint(0, anchorCenter),
    boxSize: readPoint(2, { x: 0, y: 0 }),
    hipCenter: readPoint(4, anchorCenter),
    bodyTop: readPoint(6, anchorCenter),
  };
}

function calculateIntersectionOverUnion(first: Detection, second: Detection): number {
  'worklet';
  const calculateOverlap = (axis: keyof Point): number => {
    const centerDistance = Math.abs(first.boxCenter[axis] - second.boxCenter[axis]);
    const partialOverlap = (first.boxSize[axis] + second.boxSize[axis]) / 2 - centerDistance;
    return Math.max(0, Math.min(partialOverlap, first.boxSize[axis], second.boxSize[axis]));
  };
  const intersection = calculateOverlap('x') * calculateOverlap('y');
  return intersection / (first.boxSize.x * first.boxSize.y + second.boxSize.x * second.boxSize.y - intersection);
}

function averageKeypoint(detections: readonly Detection[], keypoint: 'hipCenter' | 'bodyTop'): Point {
  'worklet';
  const totalScore = detections.reduce((sum, { score }) => sum + score, 0);
  return {
    x: detections.reduce((sum, detection) => sum + detection[keypoint].x * detection.score, 0) / totalScore,
    y: detections.reduce((sum, detection) => sum + detection[keypoint].y * detection.score, 0) / totalScore,
  };
}

/** Returns the region of the highest-scoring body after weighted non-maximum suppression, or null without one. */
export function decodeDetection(
  outputs: readonly Float32Array[],
  frame: Pick<CameraFrame, 'width' | 'height'>,
): Region | null {
  'worklet';
  const regressors = findOutputTensor(outputs, ANCHOR_COUNT * VALUES_PER_ANCHOR);
  const detections: Detection[] = [];
  findOutputTensor(outputs, ANCHOR_COUNT).forEach((scoreLogit, anchorIndex) => {
    if (scoreLogit >= MIN_SCORE_LOGIT) detections.push(readDetection(regressors, anchorIndex, scoreLogit));
  });
  if (detections.length === 0) return null;

  const bestDetection = detections.reduce((best, detection) => (detection.score > best.score ? detection : best));
  const cluster = detections.filter(
    (detection) =>
      detection === bestDetection || calculateIntersectionOverUnion(detection, bestDetection) > MIN_MERGE_OVERLAP,
  );
  const letterboxRegion = calculateLetterboxRegion(frame.width, frame.height);
  return calculateBodyRegion(
    projectToFrame(averageKeypoint(cluster, 'hipCenter'), letterboxRegion),
    projectToFrame(averageKeypoint(cluster, 'bodyTop'), letterboxRegion),
  );
}
