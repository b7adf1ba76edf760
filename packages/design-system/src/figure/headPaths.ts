import { FACIAL_FEATURES, PROFILES, VOLUMES, type FacialFeature } from './anatomy';
import { createLimbShape } from './limbShape';
import type { FigurePalette } from './palettes';
import type { Rig } from './rig';
import { paintShapes, type FigurePath } from './shape';
import { getDirection, offsetPoint } from './vector';
import { createVolumeShape } from './volumeShape';

function buildFeaturePaths(rig: Rig, feature: FacialFeature, fill: string): FigurePath[] {
  const { joints, headBasis, project } = rig;
  const [, forwardOffset] = feature.ellipsoid;
  return [-feature.lateralOffset, feature.lateralOffset]
    .map((lateralOffset) => offsetPoint(joints.head, headBasis, 0, 0, lateralOffset))
    .filter((origin) => {
      const normal = getDirection(joints.head, offsetPoint(origin, headBasis, 0, forwardOffset));
      return project(normal).depth > feature.minNormalDepth;
    })
    .map((origin) => ({ d: createVolumeShape(rig, origin, headBasis, [feature.ellipsoid])(0), fill }));
}

export function buildHeadPaths(rig: Rig, { skin, hair, face }: FigurePalette): FigurePath[] {
  const { joints, headBasis } = rig;
  const paths = [
    ...paintShapes([createLimbShape(rig, joints.chest, joints.head, PROFILES.neck)], skin),
    ...paintShapes([createVolumeShape(rig, joints.head, headBasis, VOLUMES.hair)], hair),
    ...paintShapes([createVolumeShape(rig, joints.head, headBasis, VOLUMES.face)], skin),
    { d: createVolumeShape(rig, joints.head, headBasis, VOLUMES.nose)(0), fill: face ? skin.shade : skin.lit },
    ...buildFeaturePaths(rig, FACIAL_FEATURES.ear, skin.shade),
  ];
  if (!face) return paths;
  return [
    ...paths,
    ...buildFeaturePaths(rig, FACIAL_FEATURES.eye, face.eye),
    ...buildFeaturePaths(rig, FACIAL_FEATURES.eyebrow, hair.lit),
    ...buildFeaturePaths(rig, FACIAL_FEATURES.mouth, face.mouth),
  ];
}
