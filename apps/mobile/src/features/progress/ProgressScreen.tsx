import type { ReactNode } from 'react';
import { Screen, ScreenTitle, StreakBadge } from '../../components';
import { useMemberData } from '../../data/hooks';
import { useFocusedQuery } from '../../shell/useFocusedQuery';
import { HistoryPlaceholder } from '../history/HistoryPlaceholder';
import { AdherenceCard } from './AdherenceCard';
import { EmptyProgressCard } from './EmptyProgressCard';
import { HistoryLinks } from './HistoryLinks';
import { loadProgress, PROGRESS_WEEK_COUNT } from './loadProgress';
import { QualityCard } from './QualityCard';

export function ProgressScreen(): ReactNode {
  const member = useMemberData();
  const progress = useFocusedQuery(loadProgress);
  const isDownloaded = progress.downloadState === 'complete';
  const hasSessions = progress.lastSessionDate !== null;
  const overline = hasSessions || !isDownloaded ? `Last ${PROGRESS_WEEK_COUNT} weeks` : 'No sessions yet';

  return (
    <Screen onRefresh={member.syncNow}>
      <ScreenTitle
        overline={overline}
        title="Progress"
        trailing={isDownloaded && hasSessions && <StreakBadge dayCount={progress.streak} />}
      />
      <HistoryPlaceholder>
        {hasSessions ? (
          <>
            <AdherenceCard weeks={progress.weeks} />
            <QualityCard trends={progress.qualityTrends} />
          </>
        ) : (
          <EmptyProgressCard isRoutineOpen={progress.isRoutineOpen} />
        )}
      </HistoryPlaceholder>
      <HistoryLinks progress={progress} />
    </Screen>
  );
}
