import { SPACING } from '@fitness/design-system';
import { getExercise, getThumbnailPose } from '@fitness/exercises';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CornerGuides, EmptyStateCard, Figure, IconTile, Row, RowGroup } from '../../components';

const TITLE = 'No re-checks right\u00A0now';
const DESCRIPTION = 'When your department asks for a movement re-check, it will show up here.';

/** `isCompact` leaves room for the history below the card. */
export function NoTasksCard({ isCompact }: { isCompact: boolean }): ReactNode {
  if (isCompact) {
    return (
      <RowGroup style={styles.compactCard}>
        <Row leading={<IconTile icon={ClipboardCheck} color="accentText" />} title={TITLE} subtitle={DESCRIPTION} />
      </RowGroup>
    );
  }

  return (
    <EmptyStateCard
      title={TITLE}
      description={DESCRIPTION}
      illustration={
        <>
          <Figure pose={getThumbnailPose(getExercise('ninety90'))} isCentered style={styles.figure} />
          <CornerGuides color="outline" inset={SPACING.sm} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  compactCard: { paddingVertical: SPACING.xs },
  figure: { flex: 1, margin: SPACING.lg },
});
