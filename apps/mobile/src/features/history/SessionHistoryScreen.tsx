import { SCREEN_GUTTER, SPACING } from '@fitness/design-system';
import { useCallback, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationBar, Screen, ScreenTitle, Text } from '../../components';
import { useMemberQuery } from '../../data/hooks';
import type { MemberData } from '../../data/MemberData';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { SessionHistoryCard } from './SessionHistoryCard';

const PAGE_SIZE = 30;

export function SessionHistoryScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const loadHistory = useCallback(
    (member: MemberData) => ({
      sessions: member.listRecentSessions(limit),
      today: member.getToday(),
      timeZone: member.getDayBoundary().timeZone,
    }),
    [limit],
  );
  const { sessions, today, timeZone } = useMemberQuery(loadHistory);

  return (
    <Screen header={<NavigationBar label="Progress" />} isScrollable={false}>
      <FlatList
        data={sessions}
        renderItem={({ item }) => <SessionHistoryCard session={item} today={today} timeZone={timeZone} />}
        onEndReached={() => setLimit(sessions.length + PAGE_SIZE)}
        ListHeaderComponent={<ScreenTitle title="Session history" />}
        ListEmptyComponent={
          <HistoryPlaceholder>
            <Text color="textSecondary">Each session you finish will be listed here.</Text>
          </HistoryPlaceholder>
        }
        contentContainerStyle={[styles.list, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm, gap: SPACING.sm },
});
