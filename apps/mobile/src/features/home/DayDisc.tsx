import { RADII } from '@fitness/design-system';
import { formatDate, sumCounts, type ProgramDay } from '@fitness/programs';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckBadge, Icon, ProgressRing, Text } from '../../components';
import { useTheme } from '../../theme';

interface DayDiscProps {
  day: ProgramDay;
  isToday: boolean;
  size: number;
}

/** Each entry has the same weight, because one hold is as much work as many reps. */
function calculateDoneFraction({ entries }: ProgramDay): number {
  return sumCounts(entries.map((entry) => entry.repsVerified / entry.repsPrescribed / entries.length));
}

function DayGlyph({ day, isToday, size }: DayDiscProps): ReactNode {
  if (day.status === 'nothingDue' || day.status === 'excused') {
    return (
      <Icon icon={day.status === 'excused' ? Minus : Moon} size={size / 2} color={isToday ? 'text' : 'textTertiary'} />
    );
  }
  return (
    <Text variant="heading" size={size / 2} maxScale={1} color={isToday ? 'text' : 'textSecondary'}>
      {formatDate(day.date, 'day')}
    </Text>
  );
}

export function DayDisc({ day, isToday, size }: DayDiscProps): ReactNode {
  const { colors } = useTheme();
  if (day.status === 'adherent') return <CheckBadge size={size} />;

  const glyph = <DayGlyph day={day} isToday={isToday} size={size} />;
  const doneFraction = calculateDoneFraction(day);
  if (doneFraction > 0) {
    return (
      <ProgressRing
        fraction={doneFraction}
        size={size}
        strokeWidth={3.5}
        color={isToday ? 'accentText' : 'textTertiary'}
      >
        {glyph}
      </ProgressRing>
    );
  }
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        day.status === 'open' && !isToday && { backgroundColor: colors.surfaceRaised },
        day.status === 'missed' && { borderWidth: 1.5, borderColor: colors.outline },
        isToday && { borderWidth: 2, borderColor: colors.accentText },
      ]}
    >
      {glyph}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
