import type { FigurePath } from '@fitness/design-system';
import type { Movement } from '@fitness/exercises';
import { useEffect, useMemo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useServices } from '../../services/ServicesContext';
import { createDemonstration, MAX_FRAME_PATH_COUNT, type DemonstrationOptions } from './demonstration';
import { FigureCanvas, FigurePaths } from './FigureCanvas';
import { FRAME_INTERVAL_MS, getLoopPosition } from './loopTimeline';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function FramePath({ framePaths, index }: { framePaths: SharedValue<FigurePath[]>; index: number }): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    const path = framePaths.get()[index];
    return { d: path?.d ?? 'M0 0', fill: path?.fill ?? 'transparent' };
  });
  return <AnimatedPath animatedProps={animatedProps} />;
}

interface LoopingFigureProps extends DemonstrationOptions {
  movement: Movement;
  /** Without it, each stage is shown in turn. */
  stageIndex?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * Repeats `movement` over a silhouette of its start pose. With reduced motion it holds the target pose.
 * Frames pass through a shared value, so the animation causes no render.
 */
export function LoopingFigure({ movement, side, range, stageIndex, style }: LoopingFigureProps): ReactNode {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const demonstration = useMemo(() => createDemonstration(movement, { side, range }), [movement, side, range]);
  const framePaths = useSharedValue(demonstration.getFramePaths(stageIndex ?? 0, 1));

  useEffect(() => {
    const startMs = clock.getMonotonicMs();

    function showCurrentFrame(): void {
      const { cycleIndex, progress } = getLoopPosition(clock.getMonotonicMs() - startMs);
      framePaths.set(demonstration.getFramePaths(stageIndex ?? cycleIndex % movement.stageCount, progress));
    }

    showCurrentFrame();
    return isMotionReduced ? undefined : clock.setInterval(showCurrentFrame, FRAME_INTERVAL_MS);
  }, [clock, demonstration, framePaths, isMotionReduced, movement, stageIndex]);

  return (
    <FigureCanvas viewBox={demonstration.viewBox} style={style}>
      <FigurePaths paths={demonstration.startSilhouette} />
      {Array.from({ length: MAX_FRAME_PATH_COUNT }, (_, index) => (
        <FramePath key={index} framePaths={framePaths} index={index} />
      ))}
    </FigureCanvas>
  );
}
