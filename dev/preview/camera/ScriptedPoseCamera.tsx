import { buildFigurePaths, FIGURE_PALETTES, type FigurePath } from '@fitness/design-system';
import { LANDMARK_NAMES, type Landmark } from '@fitness/pose-estimation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import type { PoseCameraProps } from '../../../apps/mobile/src/services/camera';
import type { Scene } from '../../../packages/programs/test/scene';
import { createScriptedCamera } from '../../../apps/mobile/test/scriptedPose/scriptedCamera';
import { useScriptedPose } from '../../../apps/mobile/test/scriptedPose/useScriptedPose';
import { Room } from './Room';

export const scriptedCamera = createScriptedCamera();

const pathCache = new WeakMap<Scene, FigurePath[]>();

function getFigurePaths(scene: Scene): FigurePath[] {
  const paths = pathCache.get(scene) ?? buildFigurePaths(scene.pose, FIGURE_PALETTES.natural);
  pathCache.set(scene, paths);
  return paths;
}

function FloorShadow({ landmarks, viewBox }: { landmarks: readonly Landmark[]; viewBox: Scene['viewBox'] }): ReactNode {
  const [left, , width] = viewBox;
  const legXValues = landmarks.slice(LANDMARK_NAMES.indexOf('leftHip')).map(({ x }) => left + x * width);
  const [minX, maxX] = [Math.min(...legXValues), Math.max(...legXValues)];
  return <Ellipse cx={(minX + maxX) / 2} cy={0} rx={(maxX - minX) / 2 + 20} ry={4} fill="black" opacity={0.16} />;
}

/** React batches the scenes of one clock advance, so only the last of them is drawn. */
export function ScriptedPoseCamera(props: PoseCameraProps): ReactNode {
  const [scene, setScene] = useState<Scene | null>(null);
  useScriptedPose(scriptedCamera, props, setScene);
  if (!scene || !props.isActive) return null;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, props.facing === 'front' && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={scene.viewBox.join(' ')}>
        <Room elevationDegrees={scene.pose.view.elevation} />
        {scene.landmarks && (
          <>
            <FloorShadow landmarks={scene.landmarks} viewBox={scene.viewBox} />
            {getFigurePaths(scene).map(({ d, fill }, index) => (
              <Path key={index} d={d} fill={fill} />
            ))}
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
