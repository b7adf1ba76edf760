import {
  formatDuration,
  getPromptedStageIndex,
  getSessionSecondsLeft,
  SIDE_TEXTS,
  type SessionState,
} from '@fitness/programs';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, useAnnouncement } from '../../../components';
import { FONT_FAMILIES } from '../../../theme';
import { CheckpointFailedContext } from '../runs/CheckpointFailedContext';
import { useSession } from '../store/SessionStoreContext';
import { fitLineFontSize } from './textFit';
import { useHudLayout } from './useHudLayout';

const FONT_SIZE = 26;
const CHECKPOINT_FAILED_TEXT = 'Reps not saved yet';

function selectProgressText({ phase, currentSet }: SessionState): string {
  const { movement, side, setIndex, setCount } = currentSet;
  if (phase === 'rest' || phase === 'turnPhone') return setIndex > 0 ? `Set ${setIndex} done` : 'Up next';
  const setText = movement.kind === 'assessment' ? 'Re-check' : `Set ${setIndex + 1} of ${setCount}`;
  const stageText = `Stage ${getPromptedStageIndex(currentSet) + 1} of ${movement.stageCount}`;
  const stepText = movement.stageCount > 1 ? stageText : setText;
  if (!side) return stepText;
  return setCount > 1 || movement.stageCount > 1 ? `${SIDE_TEXTS[side]} · ${stepText}` : SIDE_TEXTS[side];
}

export function HudTitle(): ReactNode {
  const { isLandscape, title } = useHudLayout();
  const name = useSession((state) => state.currentSet.movement.name);
  const progressText = useSession(selectProgressText);
  const secondsLeft = useSession(getSessionSecondsLeft);
  const warningText = use(CheckpointFailedContext) ? CHECKPOINT_FAILED_TEXT : null;
  useAnnouncement(warningText);
  const align = isLandscape ? 'left' : 'center';
  const separator = isLandscape ? '\n' : ' · ';
  return (
    <>
      <Text
        role="heading"
        variant="heading"
        size={fitLineFontSize(name, title.width, FONT_SIZE)}
        maxScale={1}
        align={align}
      >
        {name}
      </Text>
      <Text
        variant="caption"
        maxScale={1.15}
        color={warningText ? 'warning' : 'textSecondary'}
        align={align}
        numberOfLines={isLandscape ? 2 : 1}
        adjustsFontSizeToFit
        style={styles.progress}
      >
        {`${warningText ?? progressText}${separator}${formatDuration(secondsLeft)} left`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { fontFamily: FONT_FAMILIES.medium, fontVariant: ['tabular-nums'] },
});
