import { SPACING } from '@fitness/design-system';
import { createSessionPlan, roundUpToMinutes, sumCounts, type IsoDate } from '@fitness/programs';
import Siren from 'lucide-react-native/icons/siren';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Card, Emblem, goBack, Screen, StatRow, Text, useAnnouncement } from '../../../components';
import { useMemberQuery, useToday } from '../../../data/hooks';
import type { MemberData } from '../../../data/MemberData';
import { useIsLargeText } from '../../../theme';
import { listRoutineItems } from '../../home/routineItems';
import { loadProgramDay } from '../runs/loadProgramDay';

const EMBLEM_HEIGHT_FRACTION = 0.33;
const TITLE_FONT_SIZE = 72;

function describeNextStep(isToday: boolean, minutesLeft: number): string {
  if (!isToday) return 'A new day has begun. Home shows what’s next.';
  return minutesLeft > 0 ? 'Pick it up again any time today.' : 'You’re done for today.';
}

export function CallScreen({ programDate }: { programDate: IsoDate }): ReactNode {
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const { entries } = useMemberQuery(
    useCallback((member: MemberData) => loadProgramDay(member, programDate), [programDate]),
  );
  const isToday = useToday() === programDate;
  useAnnouncement('Saved. Stay safe.');

  const items = listRoutineItems(entries);
  const minutesLeft = roundUpToMinutes(createSessionPlan(entries).estimatedSeconds);
  const stats = [
    { value: sumCounts(items.map((item) => item.repsVerified)), label: 'reps verified' },
    { value: `${items.filter((item) => item.isDone).length} of ${items.length}`, label: 'exercises' },
    { value: `${minutesLeft} min`, label: 'left' },
  ];
  return (
    <Screen footer={<Button label="Back to Home" variant="secondary" onPress={goBack} />}>
      <View style={styles.content}>
        {!isLargeText && <Emblem icon={Siren} color="accent" height={height * EMBLEM_HEIGHT_FRACTION} />}
        <View style={styles.message}>
          <Text role="heading" variant="display" size={TITLE_FONT_SIZE} align="center">
            {'Saved.\n'}
            <Text variant="display" size={TITLE_FONT_SIZE} color="accent">
              Stay safe.
            </Text>
          </Text>
          <Text color="textSecondary" align="center">
            {describeNextStep(isToday, minutesLeft)}
          </Text>
        </View>
        <Card>
          <StatRow stats={stats} isCentered />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  message: { gap: SPACING.xs },
});
