import { projectLandmarks, type FigurePose, type FigureViewBox } from '@fitness/design-system';
import { getCameraViewBox, getDemonstrationPose } from '@fitness/exercises';
import type { Landmark, ViewSize } from '@fitness/pose-estimation';
import type { SessionSet } from '../src';
import type { Placement, Posture } from './postures';

const ZOOM_FACTORS: Partial<Record<Placement, number>> = { tooClose: 1.45, tooFar: 0.5 };
const WRONG_VIEW_AZIMUTHS = { side: 85, front: 10 };

/** What the scripted camera sees. `landmarks` is null when the member is out of frame. */
export interface Scene {
  pose: FigurePose;
  viewBox: FigureViewBox;
  landmarks: readonly Landmark[] | null;
}

/** Zooming in keeps the top edge, so the feet leave the frame first. */
function zoomViewBox([x, y, width, height]: FigureViewBox, zoomFactor: number): FigureViewBox {
  const zoomedWidth = width / zoomFactor;
  const zoomedHeight = height / zoomFactor;
  return [x + (width - zoomedWidth) / 2, y + Math.min(0, (height - zoomedHeight) / 2), zoomedWidth, zoomedHeight];
}

function createScene({ movement, side, item }: SessionSet, posture: Posture, frameSize: ViewSize): Scene {
  const { placement, progress, stageIndex } = posture;
  const correctPose = getDemonstrationPose(movement, { progress, stageIndex, side, range: item });
  const azimuth = placement === 'wrongView' ? WRONG_VIEW_AZIMUTHS[movement.view] : correctPose.view.azimuth;
  const pose = { ...correctPose, view: { ...correctPose.view, azimuth } };
  const correctViewBox = getCameraViewBox(movement, side, frameSize.width / frameSize.height);
  const viewBox = zoomViewBox(correctViewBox, ZOOM_FACTORS[placement] ?? 1);
  return { pose, viewBox, landmarks: placement === 'outOfFrame' ? null : projectLandmarks(pose, viewBox) };
}

const sceneCache = new Map<string, Scene>();

/** Every rep repeats the same postures, so equal arguments return the same object. */
export function getScene(set: SessionSet, posture: Posture, frameSize: ViewSize): Scene {
  const key = JSON.stringify([set.movement.id, set.side, set.item, posture, frameSize.width, frameSize.height]);
  const scene = sceneCache.get(key) ?? createScene(set, posture, frameSize);
  sceneCache.set(key, scene);
  return scene;
}
