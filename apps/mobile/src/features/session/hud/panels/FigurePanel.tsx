import { RADII, SPACING } from '@fitness/design-system';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeroCard, LoopingFigure } from '../../../../components';
import { useIsLargeText } from '../../../../theme';
import { useSession } from '../../store/SessionStoreContext';
import { useIsPanelCompact } from './useIsPanelCompact';

interface FigurePanelProps extends PropsWithChildren {
  action: ReactNode;
  isHighlighted?: boolean;
}

/** Text and the demonstration of the current set, above one action. A short panel puts them side by side. */
export function FigurePanel({ action, isHighlighted, children }: FigurePanelProps): ReactNode {
  const { movement, side, item } = useSession((state) => state.currentSet);
  const isLargeText = useIsLargeText();
  const isSideBySide = useIsPanelCompact() && !isLargeText;
  return (
    <HeroCard footer={action} isHighlighted={isHighlighted} style={styles.card} contentStyle={styles.surface}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isSideBySide && styles.row]}
      >
        <View style={[styles.texts, isSideBySide && styles.column]}>{children}</View>
        <LoopingFigure movement={movement} side={side} range={item} style={styles.figure} />
      </ScrollView>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: RADII.card },
  surface: { padding: 0 },
  content: { flexGrow: 1, padding: SPACING.md, paddingBottom: 0, gap: SPACING.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1.9 },
  texts: { gap: 2 },
  figure: { flex: 1, minHeight: 80 },
});
