import { SPACING } from '@fitness/design-system';
import { formatDuration, formatTime, sumCounts, type IsoDate } from '@fitness/programs';
import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ProgressRing, Row, RowGroup, SyncStateChip, Text } from '../../components';
import type { StoredSession } from '../../database/recordTypes';
import { EndReasonChip } from '../summary/EndReasonChip';
import { formatHistoryDate } from './formatHistoryDate';

interface SessionHistoryCardProps {
  session: StoredSession;
  today: IsoDate;
  timeZone: string;
}

export function SessionHistoryCard({ session, today, timeZone }: SessionHistoryCardProps): ReactNode {
  const repsVerified = sumCounts(session.results.map((result) => result.repsVerified));
  const repsPrescribed = sumCounts(session.results.map((result) => result.repsPrescribed));
  return (
    <RowGroup style={styles.card}>
      <Row
        leading={
          <ProgressRing fraction={repsVerified / Math.max(repsPrescribed, 1)} size={52} strokeWidth={5}>
            <Text variant="section" maxScale={1} aria-hidden>
              {repsVerified}
            </Text>
          </ProgressRing>
        }
        title={`${formatHistoryDate(session.programDate, today)} · ${formatTime(session.startedAt, timeZone)}`}
        subtitle={`${repsVerified} of ${repsPrescribed} reps in ${formatDuration(session.durationSeconds)}`}
        onPress={() => router.navigate(`/summary/${session.id}`)}
      >
        <View style={styles.chips}>
          <EndReasonChip session={session} />
          {session.syncState !== 'synced' && <SyncStateChip syncState={session.syncState} />}
        </View>
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
