import { SPACING } from '@fitness/design-system';
import type { IsoDate, ProgramDay } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup, Text } from '../../components';
import { DayDisc } from './DayDisc';
import { describeDay, formatAdherence, formatDayWithShift } from './dayTexts';

/** Replaces `WeekStrip` with large text. */
export function WeekList({ days, today }: { days: readonly ProgramDay[]; today: IsoDate }): ReactNode {
  return (
    <RowGroup>
      <Row title={`${formatAdherence(days)} this week`} />
      {days.map((day) => {
        const isToday = day.date === today;
        return (
          <View key={day.date} accessible role="img" aria-label={describeDay(day, isToday)} style={styles.row}>
            <Text variant={isToday ? 'bodyStrong' : 'body'} style={styles.label}>
              {formatDayWithShift(day, 'weekday')}
            </Text>
            <DayDisc day={day} isToday={isToday} size={48} />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
