import { SPACING } from '@fitness/design-system';
import type { Exercise } from '@fitness/exercises';
import { formatCount } from '@fitness/programs';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Text } from '../../components';
import { useIsLargeText, useTheme } from '../../theme';
import { formatChange } from '../history/formatChange';
import { Chart } from './Chart';
import { ExercisePicker } from './ExercisePicker';
import { createQualityOption } from './qualityChart';
import type { QualityTrend } from './qualityTrends';

const CHART_HEIGHT = 112;

function QualityChart({ trend: { exercise, points, latestPercent } }: { trend: QualityTrend }): ReactNode {
  const { colors } = useTheme();
  const createOption = useCallback(() => createQualityOption(points, colors), [points, colors]);
  const percents = points.map(({ percent }) => percent);
  const extent = `lowest ${Math.min(...percents)}%, highest ${Math.max(...percents)}%, latest ${latestPercent}%`;
  const summary = `${exercise.name} quality on ${formatCount(points.length, 'day')}: ${extent}.`;
  return <Chart createOption={createOption} height={CHART_HEIGHT} summary={summary} />;
}

function ChangeChip({ change }: { change: number | null }): ReactNode {
  if (change === null || change === 0) return null;
  const label = `${formatChange(change)} ${Math.abs(change) === 1 ? 'pt' : 'pts'}`;
  return change > 0 ? (
    <Chip label={label} tone="accent" icon={TrendingUp} />
  ) : (
    <Chip label={label} icon={TrendingDown} />
  );
}

export function QualityCard({ trends }: { trends: readonly QualityTrend[] }): ReactNode {
  const isLargeText = useIsLargeText();
  const [selectedExercise, setSelectedExercise] = useState<Exercise | null>(null);
  const trend = trends.find(({ exercise }) => exercise === selectedExercise) ?? trends[0];

  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.inlineHeader]}>
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            Rep quality
          </Text>
          {trend && (
            <View accessible style={styles.latest}>
              <Text variant="metric48">{`${trend.latestPercent}%`}</Text>
              <ChangeChip change={trend.change} />
            </View>
          )}
        </View>
        {trend && (
          <ExercisePicker
            exercises={trends.map(({ exercise }) => exercise)}
            value={trend.exercise}
            onChange={setSelectedExercise}
          />
        )}
      </View>
      {trend && <QualityChart trend={trend} />}
      <Text variant="caption" color="textSecondary">
        {trend
          ? 'How closely your verified reps matched the target.'
          : 'This chart starts with your next verified rep.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs },
  header: { alignItems: 'flex-start', gap: SPACING.xs },
  inlineHeader: { flexDirection: 'row', justifyContent: 'space-between' },
  titles: { gap: SPACING.xxs },
  latest: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
});
