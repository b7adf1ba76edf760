import { SPACING } from '@fitness/design-system';
import type { Side } from '@fitness/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Text } from '../../components';
import { useIsLargeText } from '../../theme';
import { formatChange } from '../history/formatChange';
import { RangeSector } from './RangeSector';
import { formatDegrees, SIDE_LABELS } from './rangeValues';

interface RangeCardProps {
  side: Side | null;
  degrees: number;
  /** Null when this result is the baseline. */
  baselineDegrees: number | null;
  maxDegrees: number;
}

function BaselineLegend({ baselineDegrees }: Pick<RangeCardProps, 'baselineDegrees'>): ReactNode {
  if (baselineDegrees === null)
    return (
      <Text variant="caption" color="textSecondary">
        This is your baseline
      </Text>
    );
  return (
    <View style={styles.legend}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        – –
      </Text>
      <Text variant="caption" color="textSecondary">
        Baseline
      </Text>
      <Text variant="captionStrong">{formatDegrees(baselineDegrees)}</Text>
    </View>
  );
}

export function RangeCard({ side, degrees, baselineDegrees, maxDegrees }: RangeCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card accessible style={[styles.card, { flexBasis: isLargeText ? '100%' : '40%' }]}>
      {side && (
        <Text variant="overline" color="textTertiary">
          {SIDE_LABELS[side]}
        </Text>
      )}
      <View style={styles.value}>
        <Text variant="metric64" size={56}>
          {formatDegrees(degrees)}
        </Text>
        {baselineDegrees !== null && (
          <Chip
            label={`${formatChange(degrees - baselineDegrees)}°`}
            tone={degrees > baselineDegrees ? 'accent' : 'neutral'}
          />
        )}
      </View>
      <RangeSector
        degrees={degrees}
        baselineDegrees={baselineDegrees}
        maxDegrees={maxDegrees}
        isCounterclockwise={side === 'left'}
      />
      <BaselineLegend baselineDegrees={baselineDegrees} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xxs },
  value: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', gap: 6 },
});
