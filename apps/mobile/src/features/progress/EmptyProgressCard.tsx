import { RADII, SPACING } from '@fitness/design-system';
import { router } from 'expo-router';
import MoveDown from 'lucide-react-native/icons/move-down';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyStateCard, Icon, Text } from '../../components';
import { useTheme } from '../../theme';

const OUTLINE_BLOCK_COUNTS = [2, 2, 3, 4, 5, 7];

function ChartOutline(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.chart}>
      <Text variant="bodyStrong" color="accentText" maxScale={1} style={styles.callout}>
        {'Your first one\ngoes here'}
      </Text>
      <View style={styles.column}>
        <Icon icon={MoveDown} size={36} strokeWidth={1.5} color="accentText" />
        <View
          style={[styles.block, styles.firstBlock, { borderColor: colors.accent, backgroundColor: colors.accentTint }]}
        />
      </View>
      {OUTLINE_BLOCK_COUNTS.map((blockCount, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {Array.from({ length: blockCount }, (_, rowIndex) => (
            <View key={rowIndex} style={[styles.block, { borderColor: colors.outline }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function EmptyProgressCard({ isRoutineOpen }: { isRoutineOpen: boolean }): ReactNode {
  return (
    <EmptyStateCard
      illustration={<ChartOutline />}
      title="Complete a session to see progress"
      description="Your weekly adherence and rep quality will build up here."
      action={
        isRoutineOpen && (
          <Button label="Start today’s routine" icon={Play} isIconFilled onPress={() => router.navigate('/session')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, padding: SPACING.xxs, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  callout: { position: 'absolute', left: SPACING.xxs, bottom: 84 },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  block: { alignSelf: 'stretch', height: 24, borderRadius: RADII.tile / 2, borderWidth: 1, borderStyle: 'dashed' },
  firstBlock: { borderWidth: 2, borderStyle: 'solid' },
});
