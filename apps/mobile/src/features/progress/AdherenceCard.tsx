import { SPACING } from '@fitness/design-system';
import { sumCounts, type WeeklyAdherence } from '@fitness/programs';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components';
import { useTheme } from '../../theme';
import { createAdherenceOption, getAdherenceChartHeight, summarizeAdherence } from './adherenceChart';
import { Chart } from './Chart';

export function AdherenceCard({ weeks }: { weeks: readonly WeeklyAdherence[] }): ReactNode {
  const { colors } = useTheme();
  const createOption = useCallback((width: number) => createAdherenceOption(weeks, colors, width), [weeks, colors]);
  const adherentDayCount = sumCounts(weeks.map((week) => week.adherentDayCount));
  const dueDayCount = adherentDayCount + sumCounts(weeks.map((week) => week.missedDayCount));

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section">
        Weekly adherence
      </Text>
      <View accessible style={styles.total}>
        <Text variant="metric48">{adherentDayCount}</Text>
        <Text variant="metric30" color="textTertiary">{`/ ${dueDayCount}`}</Text>
        <Text variant="caption" color="textSecondary">
          sessions due so far
        </Text>
      </View>
      <Chart createOption={createOption} height={getAdherenceChartHeight(weeks)} summary={summarizeAdherence(weeks)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs, paddingBottom: SPACING.sm },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
