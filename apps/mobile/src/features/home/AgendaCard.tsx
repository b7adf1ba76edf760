import { STANDING_POSE } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { CornerGuides, EmptyStateCard, Figure } from '../../components';
import type { HomeData } from './loadHome';
import { RestDayCard } from './RestDayCard';
import { RoutineCard } from './RoutineCard';

export function AgendaCard({ home: { agenda, today, hasPainAdvice, timeZone } }: { home: HomeData }): ReactNode {
  switch (agenda.kind) {
    case 'due':
      return (
        <RoutineCard
          routine={agenda.routine}
          progress={agenda.progress}
          hasPainAdvice={hasPainAdvice}
          timeZone={timeZone}
        />
      );
    case 'restDay':
      return <RestDayCard nextRoutine={agenda.routine} today={today.date} />;
    case 'unsupported':
      return (
        <EmptyStateCard
          illustration={
            <>
              <Figure pose={STANDING_POSE} />
              <CornerGuides color="warning" />
            </>
          }
          title="Update the app"
          description="This version can’t count today’s exercises. Install the latest one from your app store."
        />
      );
  }
}
