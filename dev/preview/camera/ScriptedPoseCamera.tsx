import { buildFigurePaths, computeViewBox, FIGURE_PALETTES, type FigurePath } from '@fitness/design-system';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import type { PoseCameraProps } from '../../../apps/mobile/src/services/camera';
import type { Scene } from '../../../apps/mobile/test/scriptedPose/scene';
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

/** React batches the scenes of one clock advance, so only the last of them is drawn. */
export function ScriptedPoseCamera(props: PoseCameraProps): ReactNode {
  const [scene, setScene] = useState<Scene | null>(null);
  useScriptedPose(scriptedCamera, props, setScene);
  if (!scene || !props.isActive) return null;

  const [bodyLeft, , bodyWidth] = computeViewBox([scene.pose], 0);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, props.facing === 'front' && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={scene.viewBox.join(' ')}>
        <Room elevationDegrees={scene.pose.view.elevation} />
        {scene.landmarks && (
          <>
            <Ellipse cx={bodyLeft + bodyWidth / 2} cy={0} rx={bodyWidth / 2 + 14} ry={4} fill="black" opacity={0.16} />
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
