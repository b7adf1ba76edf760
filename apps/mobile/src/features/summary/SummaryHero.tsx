import { SPACING } from '@fitness/design-system';
import { formatDate, formatDuration, type Session } from '@fitness/programs';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, Icon, ProgressRing, StatRow, Text } from '../../components';
import { useIsLargeText } from '../../theme';
import { EndReasonChip } from './EndReasonChip';
import { calculateResultTotals } from './resultTotals';

export function SummaryHero({ session }: { session: Session }): ReactNode {
  const isLargeText = useIsLargeText();
  const totals = calculateResultTotals(session.results);
  const { repsVerified, repsPrescribed, verifiedFraction, qualityPercent } = totals;
  const stats = [
    { value: formatDuration(session.durationSeconds), label: 'Duration' },
    { value: totals.repsRejected, label: 'Rejected' },
    { value: qualityPercent === null ? '–' : `${qualityPercent}%`, label: 'Rep quality' },
  ];
  return (
    <HeroCard
      stripeHeight={12}
      isHighlighted={session.endReason === 'completed'}
      footer={<StatRow stats={stats} />}
      contentStyle={styles.content}
      footerStyle={styles.footer}
    >
      <View style={styles.header}>
        <Text variant="overline" color="textTertiary">
          {formatDate(session.programDate, 'weekdayMonthDay')}
        </Text>
        <EndReasonChip session={session} />
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {session.endReason === 'completed' ? 'Session complete' : 'Session saved'}
          </Text>
          <View accessible role="img" aria-label={`${repsVerified} of ${repsPrescribed} reps verified`}>
            <View style={styles.count}>
              <Text variant={repsPrescribed < 100 ? 'metric96' : 'metric76'} color="accent">
                {repsVerified}
              </Text>
              <Text variant="counterUnit" size={40} color="textTertiary">{`/${repsPrescribed}`}</Text>
            </View>
            <Text variant="caption" color="textSecondary">
              verified of prescribed
            </Text>
          </View>
        </View>
        {!isLargeText && (
          <ProgressRing fraction={verifiedFraction} size={104} strokeWidth={11}>
            {verifiedFraction === 1 ? (
              <Icon icon={Check} size={48} strokeWidth={2.5} color="accent" />
            ) : (
              <Text variant="metric30" maxScale={1}>{`${Math.round(verifiedFraction * 100)}%`}</Text>
            )}
          </ProgressRing>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 14, gap: 6 },
  footer: { paddingHorizontal: 18 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  body: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 2, marginVertical: -SPACING.xxs },
});
