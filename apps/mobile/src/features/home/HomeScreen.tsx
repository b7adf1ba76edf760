import type { ReactNode } from 'react';
import { Screen } from '../../components';
import { useMemberData } from '../../data/hooks';
import { useFocusedQuery } from '../../shell/useFocusedQuery';
import { HomeSkeleton } from './HomeSkeleton';
import { loadHome } from './loadHome';
import { NoProgram } from './NoProgram';
import { ProgramOverview } from './ProgramOverview';

function HomeContent(): ReactNode {
  const home = useFocusedQuery(loadHome);
  if (home.today.program) return <ProgramOverview home={home} program={home.today.program} />;
  return home.downloadState === 'pending' ? <HomeSkeleton today={home.today.date} /> : <NoProgram home={home} />;
}

export function HomeScreen(): ReactNode {
  const member = useMemberData();
  return (
    <Screen onRefresh={member.syncNow}>
      <HomeContent />
    </Screen>
  );
}
