import type { ReactNode } from 'react';
import { Screen, ScreenTitle, StreakBadge } from '../../components';
import { useMemberData, useMemberQuery, useSyncStatus } from '../../data/hooks';
import { HistoryPlaceholder } from '../history/HistoryPlaceholder';
import { AdherenceCard } from './AdherenceCard';
import { EmptyProgressCard } from './EmptyProgressCard';
import { HistoryLinks } from './HistoryLinks';
import { loadProgress, PROGRESS_WEEK_COUNT } from './loadProgress';
import { QualityCard } from './QualityCard';

export function ProgressScreen(): ReactNode {
  const member = useMemberData();
  const progress = useMemberQuery(loadProgress);
  const { lastSyncedAt } = useSyncStatus();
  const hasSessions = progress.lastSessionDate !== null;
  const overline = hasSessions || lastSyncedAt === null ? `Last ${PROGRESS_WEEK_COUNT} weeks` : 'No sessions yet';

  return (
    <Screen onRefresh={member.syncNow}>
      <ScreenTitle
        overline={overline}
        title="Progress"
        trailing={hasSessions && <StreakBadge dayCount={progress.streak} />}
      />
      {hasSessions ? (
        <>
          <AdherenceCard weeks={progress.weeks} />
          <QualityCard trends={progress.qualityTrends} />
        </>
      ) : (
        <HistoryPlaceholder>
          <EmptyProgressCard isRoutineOpen={progress.isRoutineOpen} />
        </HistoryPlaceholder>
      )}
      <HistoryLinks progress={progress} />
    </Screen>
  );
}
