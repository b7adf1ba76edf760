import { SPACING } from '@fitness/design-system';
import type { Movement } from '@fitness/exercises';
import { TURN_PHONE_TEXTS } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Text } from '../../../components';
import { useIsLargeText } from '../../../theme';
import { PlacementDiagram } from './PlacementDiagram';
import { TurnPhoneDiagram } from './TurnPhoneDiagram';

const MIN_DIAGRAM_SCREEN_HEIGHT = 720;

interface PlacementCardProps {
  movement: Movement;
  suggestsLandscape: boolean;
}

export function PlacementCard({ movement, suggestsLandscape }: PlacementCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const hasDiagram = useWindowDimensions().height >= MIN_DIAGRAM_SCREEN_HEIGHT && !isLargeText;
  const { title, detail } = movement.placement;

  if (!suggestsLandscape) {
    return (
      <Card style={styles.card}>
        {hasDiagram && <PlacementDiagram movement={movement} />}
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Card>
    );
  }
  return (
    <Card style={[styles.card, styles.row]}>
      {hasDiagram && (
        <View style={styles.turnDiagram}>
          <TurnPhoneDiagram movement={movement} orientation="landscape" />
        </View>
      )}
      <View style={styles.turnTexts}>
        <Text variant="heading" size={24}>
          {TURN_PHONE_TEXTS.landscape}
        </Text>
        <Text variant="caption" color="textSecondary">{`${detail} ${title}.`}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  turnDiagram: { width: 116, height: 116 },
  turnTexts: { flex: 1, gap: SPACING.xxs },
});
