import { SPACING } from '@fitness/design-system';
import { VIEW_LABELS } from '@fitness/exercises';
import { getSuggestedOrientation, SIDE_TEXTS } from '@fitness/programs';
import Eye from 'lucide-react-native/icons/eye';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  Footnote,
  HeroCard,
  LoopingFigure,
  NavigationBar,
  Screen,
  Spacer,
  Text,
} from '../../../components';
import { useIsLargeText } from '../../../theme';
import { MuteButton } from '../MuteButton';
import { useSession, useSessionStore } from '../store/SessionStoreContext';
import { PlacementCard } from './PlacementCard';
import { PrescriptionLine } from './PrescriptionLine';
import { SessionProgress } from './SessionProgress';

export function SetupScreen(): ReactNode {
  const { dispatch } = useSessionStore();
  const isLargeText = useIsLargeText();
  const isLandscape = useSession((state) => state.isLandscape);
  const suggestsLandscape = useSession(getSuggestedOrientation) === 'landscape';
  const { movement, side, item } = useSession((state) => state.currentSet);

  const header = (
    <NavigationBar kind="close" trailing={<MuteButton />}>
      <SessionProgress />
    </NavigationBar>
  );
  const demonstration = (
    <HeroCard
      style={isLargeText ? styles.tallDemonstration : styles.demonstration}
      contentStyle={styles.demonstrationContent}
    >
      <View style={[styles.chips, !isLargeText && styles.overlaidChips]}>
        <Chip icon={Eye} label={VIEW_LABELS[movement.view].setup} />
        {side && <Chip tone="accent" label={SIDE_TEXTS[side]} />}
      </View>
      <LoopingFigure movement={movement} side={side} range={item} />
    </HeroCard>
  );
  const description = (
    <View style={styles.description}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {movement.name}
        </Text>
        <PrescriptionLine />
      </View>
      <Text color="textSecondary">{movement.instructions}</Text>
    </View>
  );
  const privacyNote = (
    <Footnote icon={VideoOff} isCentered>
      Video is never saved or uploaded
    </Footnote>
  );
  const readyButton = <Button label="I’m ready" onPress={() => dispatch({ type: 'continue' })} />;

  if (isLandscape && !isLargeText) {
    return (
      <Screen header={header}>
        <View style={styles.columns}>
          {demonstration}
          <View style={styles.column}>
            {description}
            <Text variant="bodyStrong">{movement.placement.title}</Text>
            <Spacer />
            {privacyNote}
            {readyButton}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={!isLargeText && readyButton}>
      {!isLargeText && demonstration}
      {description}
      {isLargeText && readyButton}
      {isLargeText && demonstration}
      <PlacementCard movement={movement} suggestsLandscape={suggestsLandscape} />
      {privacyNote}
    </Screen>
  );
}

const styles = StyleSheet.create({
  demonstration: { flex: 1, minHeight: 190 },
  demonstrationContent: { paddingTop: SPACING.xl, paddingBottom: 0 },
  tallDemonstration: { height: 320 },
  chips: { alignItems: 'flex-start', gap: SPACING.xs },
  overlaidChips: { position: 'absolute', top: 14, left: 14 },
  description: { gap: SPACING.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  columns: { flexGrow: 1, flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1, gap: SPACING.xs },
});
