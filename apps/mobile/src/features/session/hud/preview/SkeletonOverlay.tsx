import type { ViewSize } from '@fitness/pose-estimation';
import type { SessionState } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import { useTheme } from '../../../../theme';
import { useSession } from '../../store/SessionStoreContext';
import { useSessionSharedValue } from '../../store/useSessionSharedValue';
import { selectTrackingTone } from '../hudSelectors';
import { buildSkeletonPaths, type SkeletonPaths, type SkeletonPose } from './skeletonPaths';

const FAR_SIDE_OPACITY = 0.45;
const CASING_OPACITY = 0.4;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function selectSkeletonPose({ frame, status }: SessionState): SkeletonPose | null {
  if (!frame) return null;
  const { hint, nearSide, trackedLandmarks } = status;
  return hint ? { frame, nearSide: null, trackedLandmarks: null } : { frame, nearSide, trackedLandmarks };
}

interface LayerProps extends PathProps {
  paths: DerivedValue<SkeletonPaths>;
  name: keyof SkeletonPaths;
}

function Layer({ paths, name, ...pathProps }: LayerProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}

export function SkeletonOverlay({ view, isMirrored }: { view: ViewSize; isMirrored: boolean }): ReactNode {
  const { colors } = useTheme();
  const tone = useSession(selectTrackingTone);
  const pose = useSessionSharedValue(selectSkeletonPose);
  const paths = useDerivedValue(() => buildSkeletonPaths(pose.get(), view, isMirrored));

  const boneColor = tone === 'hint' ? colors.warningFill : colors.text;
  const trackedColor = tone === 'fault' ? colors.warningFill : colors.accent;
  const casing = { stroke: colors.background, strokeOpacity: CASING_OPACITY };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={view.width} height={view.height}>
        <G fill="none" strokeLinecap="round">
          <Layer paths={paths} name="farBones" stroke={boneColor} strokeOpacity={FAR_SIDE_OPACITY} strokeWidth={3} />
          <Layer paths={paths} name="farJoints" fill={boneColor} fillOpacity={FAR_SIDE_OPACITY} />
          <Layer paths={paths} name="nearBones" {...casing} strokeWidth={5.5} />
          <Layer paths={paths} name="nearBones" stroke={boneColor} strokeWidth={3} />
          <Layer paths={paths} name="nearJoints" {...casing} fill={boneColor} />
          <Layer
            paths={paths}
            name="ring"
            stroke={trackedColor}
            strokeWidth={2}
            fill={trackedColor}
            fillOpacity={0.16}
          />
          <Layer paths={paths} name="trackedBones" {...casing} strokeWidth={9} />
          <Layer paths={paths} name="trackedBones" stroke={trackedColor} strokeWidth={6} />
          <Layer paths={paths} name="trackedJoints" stroke={trackedColor} strokeWidth={3.5} fill={colors.background} />
        </G>
      </Svg>
    </View>
  );
}
