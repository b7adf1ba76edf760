import { RESTING_POSE, SPACING } from '@fitness/design-system';
import { countDaysBetween, DAYS_PER_WEEK, formatDate, type IsoDate, type ProgramDay } from '@fitness/programs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure, HeroCard, Icon, IconTile, Row, Spacer, Text } from '../../components';
import { useIsLargeText } from '../../theme';
import type { Routine } from './routine';

function formatFutureDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 1) return 'tomorrow';
  return formatDate(date, dayCount < DAYS_PER_WEEK ? 'longWeekday' : 'monthDay');
}

function formatNextDay({ date, isOnShift }: ProgramDay, today: IsoDate): string {
  const text = `Next: ${formatFutureDate(date, today)}`;
  if (isOnShift === null) return text;
  return `${text}, ${isOnShift ? 'on shift' : 'off shift'}`;
}

export function RestDayCard({ nextRoutine, today }: { nextRoutine: Routine | null; today: IsoDate }): ReactNode {
  const isLargeText = useIsLargeText();
  const nextRow = (
    <Row
      leading={!isLargeText && <IconTile icon={CalendarDays} />}
      title={nextRoutine ? formatNextDay(nextRoutine.day, today) : 'Nothing else is scheduled'}
      subtitle={
        nextRoutine ? `${nextRoutine.title} · ${nextRoutine.minutes} min` : 'Ask your clinician what comes next'
      }
    />
  );
  return (
    <HeroCard footer={nextRow} contentStyle={styles.content} footerStyle={styles.footer}>
      {!isLargeText && (
        <>
          <Figure pose={RESTING_POSE} style={styles.figure} />
          <View style={styles.moon}>
            <Icon icon={Moon} size={40} strokeWidth={1.4} color="textSecondary" />
          </View>
        </>
      )}
      <Text variant="overline" color="accentText">
        Nothing due
      </Text>
      <Text role="heading" variant="display" size={64} style={styles.title}>
        {isLargeText ? 'Rest day' : 'Rest\nday'}
      </Text>
      <Spacer />
      <Text variant="caption" color="textSecondary" style={!isLargeText && styles.caption}>
        Rest days never break your streak.
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 215, paddingBottom: 10 },
  footer: { paddingHorizontal: 18 },
  figure: { position: 'absolute', left: 146, right: SPACING.xxs, bottom: 0, height: 124 },
  moon: { position: 'absolute', top: 22, right: SPACING.xl },
  title: { lineHeight: 60, marginVertical: SPACING.xxs },
  caption: { width: 126 },
});
