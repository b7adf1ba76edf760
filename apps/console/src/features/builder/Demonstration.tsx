import type { PrescribedItem } from '@fitness/api-contract/staff';
import { computeViewBox, type FigurePose } from '@fitness/design-system';
import { getDemonstrationPose, type Exercise } from '@fitness/exercises';
import { useInterval, useReducedMotion } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { Figure } from '../../components/Figure';

const FRAME_MS = 40;
const MOVE_MS = 1200;
const PAUSE_MS = 400;
const LOOP_MS = 2 * (MOVE_MS + PAUSE_MS);

/** Returns 0 at both ends of a loop and 1 in its middle, with a pause at each and easing between them. */
function getProgress(elapsedMs: number): number {
  const msFromEnds = LOOP_MS / 2 - Math.abs((elapsedMs % LOOP_MS) - LOOP_MS / 2);
  const fraction = Math.min(Math.max((msFromEnds - PAUSE_MS / 2) / MOVE_MS, 0), 1);
  return (1 - Math.cos(fraction * Math.PI)) / 2;
}

/** Loops through the stages of `exercise`, with the side and personal range of `item`. */
export function Demonstration({ exercise, item }: { exercise: Exercise; item?: PrescribedItem }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [elapsedMs, setElapsedMs] = useState(LOOP_MS / 2);
  useInterval(() => setElapsedMs((previousMs) => (isMotionReduced ? LOOP_MS / 2 : previousMs + FRAME_MS)), FRAME_MS, {
    autoInvoke: true,
  });

  const side = item?.side === 'each' ? undefined : item?.side;
  const getPose = (stageIndex: number, progress: number): FigurePose =>
    getDemonstrationPose(exercise, { stageIndex, progress, side, range: item });
  const keyPoses = exercise.stages.flatMap((_, stageIndex) =>
    [0, 0.5, 1].map((progress) => getPose(stageIndex, progress)),
  );
  const stageIndex = Math.floor(elapsedMs / LOOP_MS) % exercise.stageCount;

  return <Figure pose={getPose(stageIndex, getProgress(elapsedMs))} viewBox={computeViewBox(keyPoses)} />;
}
