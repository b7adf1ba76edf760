import { SPACING } from '@fitness/design-system';
import { formatDate, type IsoDate, type ProgramDay } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ShiftMark, Text } from '../../components';
import { DayDisc } from './DayDisc';
import { describeDay, formatAdherence } from './dayTexts';

function DayColumn({ day, isToday }: { day: ProgramDay; isToday: boolean }): ReactNode {
  return (
    <View accessible role="img" aria-label={describeDay(day, isToday)} style={styles.day}>
      <Text variant="tab" size={13} color={isToday ? 'text' : 'textTertiary'}>
        {formatDate(day.date, 'weekdayInitial')}
      </Text>
      <View style={styles.disc}>
        <DayDisc day={day} isToday={isToday} size={36} />
      </View>
      {day.isOnShift && <ShiftMark />}
    </View>
  );
}

export function WeekStrip({ days, today }: { days: readonly ProgramDay[]; today: IsoDate }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.days}>
        {days.map((day) => (
          <DayColumn key={day.date} day={day} isToday={day.date === today} />
        ))}
      </View>
      <View style={styles.summary}>
        <Text variant="caption" size={13} color="textSecondary">
          <Text variant="captionStrong" size={13}>
            {formatAdherence(days)}
          </Text>{' '}
          this week
        </Text>
        {days.some((day) => day.isOnShift) && (
          <View aria-hidden style={styles.legend}>
            <ShiftMark />
            <Text variant="caption" size={13} color="textSecondary">
              On shift
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingTop: 10, paddingBottom: 9, gap: 6 },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  disc: { marginTop: 3, marginBottom: 5 },
  summary: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 10, gap: SPACING.xs },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
