import type { Movement } from '@fitness/exercises';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { createDemonstration, type DemonstrationOptions } from './demonstration';
import { FigureCanvas, FigurePaths } from './FigureCanvas';
import { FRAME_INTERVAL_MS, getLoopPosition } from './loopTimeline';

/** Returns the time since mount, updated once per frame. It stays 0 with reduced motion. */
function useLoopElapsedMs(): number {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const startMs = clock.getMonotonicMs();
    return clock.setInterval(() => setElapsedMs(clock.getMonotonicMs() - startMs), FRAME_INTERVAL_MS);
  }, [clock, isMotionReduced]);

  return elapsedMs;
}

interface LoopingFigureProps extends DemonstrationOptions {
  movement: Movement;
  /** Without it, each stage is shown in turn. */
  stageIndex?: number;
  style?: StyleProp<ViewStyle>;
}

/** Repeats `movement` over a silhouette of its start pose. With reduced motion it holds the target pose. */
export function LoopingFigure({ movement, side, range, stageIndex, style }: LoopingFigureProps): ReactNode {
  const demonstration = useMemo(() => createDemonstration(movement, { side, range }), [movement, side, range]);
  const { cycleIndex, progress } = getLoopPosition(useLoopElapsedMs());
  return (
    <FigureCanvas viewBox={demonstration.viewBox} style={style}>
      <FigurePaths paths={demonstration.startSilhouette} />
      <FigurePaths paths={demonstration.getFramePaths(stageIndex ?? cycleIndex % movement.stageCount, progress)} />
    </FigureCanvas>
  );
}
