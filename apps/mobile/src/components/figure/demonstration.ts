import { buildFigurePaths, FIGURE_PALETTES, type FigurePath, type FigurePose } from '@fitness/design-system';
import { getDemonstrationPose, type Movement, type PersonalRange, type Side } from '@fitness/exercises';
import { computeFloorViewBox } from './floorViewBox';

/** The path count of a pose with every optional part: the mat, a prop, both ears and both shins in front. */
export const MAX_FRAME_PATH_COUNT = 60;

/** A limb that moves along an arc can be farthest out between the start and target poses. */
const VIEW_BOX_PROGRESS_SAMPLES = [0, 0.25, 0.5, 0.75, 1];

export interface DemonstrationOptions {
  side?: Side | null;
  range?: PersonalRange | null;
}

interface Demonstration {
  viewBox: string;
  startSilhouette: FigurePath[];
  /** Builds a frame on first use and caches it. */
  getFramePaths: (stageIndex: number, progress: number) => FigurePath[];
}

export function createDemonstration(movement: Movement, options: DemonstrationOptions): Demonstration {
  const frameCache = new Map<string, FigurePath[]>();

  function getPose(stageIndex: number, progress: number): FigurePose {
    return getDemonstrationPose(movement, { ...options, stageIndex, progress });
  }

  function getFramePaths(stageIndex: number, progress: number): FigurePath[] {
    const key = `${stageIndex}:${progress}`;
    const paths = frameCache.get(key) ?? buildFigurePaths(getPose(stageIndex, progress));
    frameCache.set(key, paths);
    return paths;
  }

  const samplePoses = movement.stages.flatMap((_, stageIndex) =>
    VIEW_BOX_PROGRESS_SAMPLES.map((progress) => getPose(stageIndex, progress)),
  );
  return {
    viewBox: computeFloorViewBox(samplePoses),
    startSilhouette: buildFigurePaths(getPose(0, 0), FIGURE_PALETTES.silhouette),
    getFramePaths,
  };
}
