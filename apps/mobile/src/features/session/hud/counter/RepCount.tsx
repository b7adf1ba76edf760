import type { ColorToken } from '@fitness/design-system';
import type { ViewSize } from '@fitness/pose-estimation';
import { countStageReps, getPromptedStageIndex } from '@fitness/programs';
import type { ReactNode } from 'react';
import { useSession } from '../../store/SessionStoreContext';
import { selectTrackingTone, type TrackingTone } from '../hudSelectors';
import { LargeCount } from './LargeCount';

export const COUNT_COLORS: Record<TrackingTone, ColorToken> = {
  counting: 'accent',
  fault: 'text',
  hint: 'textSecondary',
  idle: 'textSecondary',
};

/** The verified reps of the prompted stage against its prescription. */
export function RepCount({ box }: { box: ViewSize }): ReactNode {
  const set = useSession((state) => state.currentSet);
  const tone = useSession(selectTrackingTone);
  const stageIndex = getPromptedStageIndex(set);
  const verifiedCount = countStageReps(set.reps, stageIndex);
  const prescribedCount = set.prescribedCounts[stageIndex];
  return (
    <LargeCount
      value={verifiedCount}
      unit={`/${prescribedCount}`}
      label={`${verifiedCount} of ${prescribedCount} reps`}
      color={COUNT_COLORS[tone]}
      box={box}
      isPulsing={tone !== 'hint'}
    />
  );
}
