import { SPACING } from '@fitness/design-system';
import { RANGE_LABELS, type RangeId } from '@fitness/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components';
import { useToday } from '../../data/hooks';
import type { AssessmentResult } from './loadAssessmentResult';
import { RangeCard } from './RangeCard';
import { RangeTable } from './RangeTable';
import { findDegrees, listMeasuredSides } from './rangeValues';

const SCALE_STEP_DEGREES = 30;
const MIN_SCALE_DEGREES = 60;

/** The scale follows the member's own values, so that it implies no norm. */
function getScaleDegrees({ record, baseline }: AssessmentResult, rangeId: RangeId): number {
  const metrics = [...record.metrics, ...(baseline?.metrics ?? [])].filter((metric) => metric.rangeId === rangeId);
  const maxDegrees = Math.max(MIN_SCALE_DEGREES, ...metrics.map(({ degrees }) => degrees));
  return Math.ceil(maxDegrees / SCALE_STEP_DEGREES) * SCALE_STEP_DEGREES;
}

export function RangeSection({ result, rangeId }: { result: AssessmentResult; rangeId: RangeId }): ReactNode {
  const today = useToday();
  const { record, baseline } = result;
  return (
    <>
      <SectionLabel>{RANGE_LABELS[rangeId]}</SectionLabel>
      <View style={styles.cards}>
        {listMeasuredSides(record.type).map((side) => {
          const degrees = findDegrees(record, rangeId, side);
          if (degrees === null) return null;
          return (
            <RangeCard
              key={side ?? 'both'}
              side={side}
              degrees={degrees}
              baselineDegrees={baseline && findDegrees(baseline, rangeId, side)}
              maxDegrees={getScaleDegrees(result, rangeId)}
            />
          );
        })}
      </View>
      {baseline && <RangeTable result={result} rangeId={rangeId} today={today} />}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
