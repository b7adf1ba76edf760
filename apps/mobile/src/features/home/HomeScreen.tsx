import type { ReactNode } from 'react';
import { Screen } from '../../components';
import { useMemberData, useMemberQuery, useSyncStatus } from '../../data/hooks';
import { HomeSkeleton } from './HomeSkeleton';
import { loadHome } from './loadHome';
import { NoProgram } from './NoProgram';
import { ProgramOverview } from './ProgramOverview';

function HomeContent(): ReactNode {
  const home = useMemberQuery(loadHome);
  const { lastSyncedAt, lastError } = useSyncStatus();
  if (home.today.program) return <ProgramOverview home={home} program={home.today.program} />;
  const isFirstSyncPending = lastSyncedAt === null && lastError === null;
  return isFirstSyncPending ? <HomeSkeleton today={home.today.date} /> : <NoProgram home={home} />;
}

export function HomeScreen(): ReactNode {
  const member = useMemberData();
  return (
    <Screen onRefresh={member.syncNow}>
      <HomeContent />
    </Screen>
  );
}
