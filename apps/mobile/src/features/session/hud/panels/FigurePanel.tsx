import { RADII, SPACING } from '@fitness/design-system';
import { getDemonstrationPose } from '@fitness/exercises';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeroCard, LoopingFigure } from '../../../../components';
import { useIsLargeText } from '../../../../theme';
import { useSession } from '../../store/SessionStoreContext';
import { useIsPanelCompact } from './useIsPanelCompact';

interface FigurePanelProps extends PropsWithChildren {
  action: ReactNode;
  isHighlighted?: boolean;
  /** Whether the text fits a narrow column, which leaves a standing figure the panel's full height. */
  hasShortText?: boolean;
}

/** Text and the demonstration of the current set, above one action. A short panel puts them side by side. */
export function FigurePanel({ action, isHighlighted, hasShortText, children }: FigurePanelProps): ReactNode {
  const { movement, side, item } = useSession((state) => state.currentSet);
  const isLargeText = useIsLargeText();
  const isCompact = useIsPanelCompact();
  const isSideBySide = !isLargeText && (isCompact || (hasShortText && !movement.landscapeOk));
  // The figure's hips and legs can extend below the text, but a wall would be drawn behind it.
  const hasProp = Boolean(getDemonstrationPose(movement, { progress: 0 }).prop);
  const columnStyle = hasShortText ? [styles.narrowColumn, !hasProp && styles.overlappedColumn] : styles.wideColumn;
  return (
    <HeroCard footer={action} isHighlighted={isHighlighted} style={styles.card} contentStyle={styles.surface}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isSideBySide && styles.row]}
      >
        <View style={[styles.texts, isSideBySide && columnStyle]}>{children}</View>
        <LoopingFigure movement={movement} side={side} range={item} style={styles.figure} />
      </ScrollView>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: RADII.card },
  surface: { padding: 0 },
  content: { flexGrow: 1, padding: SPACING.md, paddingBottom: 0, gap: SPACING.xs },
  row: { flexDirection: 'row', paddingRight: SPACING.xxs, gap: 0 },
  narrowColumn: { width: 172 },
  overlappedColumn: { marginRight: -60, zIndex: 1 },
  wideColumn: { flex: 1.7 },
  texts: { gap: 2 },
  figure: { flex: 1, minHeight: 80 },
});
