import { RADII, SPACING, THEME_COLORS } from '@fitness/design-system';
import { isCameraNeeded } from '@fitness/programs';
import Eye from 'lucide-react-native/icons/eye';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, HeroSurface, Stripe, Text, useAnnouncement } from '../../../../components';
import { CheckpointFailedContext } from '../../runs/CheckpointFailedContext';
import { useSession, useSessionStore } from '../../store/SessionStoreContext';
import { DemonstrationPanel } from './DemonstrationPanel';
import { useIsPanelCompact } from './useIsPanelCompact';

export function PausePanel(): ReactNode {
  const { dispatch } = useSessionStore();
  const isCompact = useIsPanelCompact();
  const isAssessment = useSession((state) => state.currentSet.movement.kind === 'assessment');
  const statusText = useSession(isCameraNeeded) ? 'Step into view to carry on.' : 'The clock is stopped.';
  const saveText = use(CheckpointFailedContext) ? 'Free some space to save your reps.' : 'Your reps are saved.';
  const hasBothSides = useSession((state) => state.currentSet.item?.side === 'each');
  const [isDemonstrating, setIsDemonstrating] = useState(false);
  useAnnouncement('Paused');

  if (isDemonstrating) return <DemonstrationPanel onClose={() => setIsDemonstrating(false)} />;
  const buttonProps = { variant: 'secondary', isCompact, style: styles.button } as const;
  return (
    <HeroSurface style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.message, !isCompact && styles.spacedMessage]}>
          <Text role="heading" variant="display" size={isCompact ? 44 : 80}>
            Paused
          </Text>
          {!isCompact && <Stripe height={12} style={styles.stripe} />}
          <Text variant={isCompact ? 'caption' : 'body'} maxScale={1.5} align="center">
            {isAssessment ? statusText : `${statusText}\n${saveText}`}
          </Text>
        </View>
        <Button {...buttonProps} icon={Eye} label="Show me how" onPress={() => setIsDemonstrating(true)} />
        {!isAssessment && (
          <Button
            {...buttonProps}
            icon={SkipForward}
            label={hasBothSides ? 'Skip this side' : 'Skip exercise'}
            onPress={() => dispatch({ type: 'skipExercise' })}
          />
        )}
        <Button
          {...buttonProps}
          icon={Square}
          label={isAssessment ? 'End re-check' : 'End session'}
          onPress={() => dispatch({ type: 'stop', cause: 'member' })}
        />
      </ScrollView>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: RADII.card },
  content: { flexGrow: 1, padding: SPACING.sm, gap: SPACING.xs },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  spacedMessage: { gap: SPACING.sm },
  stripe: { width: 120, marginTop: -SPACING.xxs },
  button: { backgroundColor: THEME_COLORS.dark.divider },
});
