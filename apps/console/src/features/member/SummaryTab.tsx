import type { MemberRecord } from '@fitness/api-contract/staff';
import { formatCount } from '@fitness/programs';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { HeroCard } from '../../components/HeroCard';
import { Metric } from '../../components/Metric';
import { formatRelativeDate } from '../../formatting/dates';
import { formatPercent } from '../../formatting/numbers';
import { AdherenceCalendar } from '../history/AdherenceCalendar';
import { PainReportsPanel } from '../history/PainReportsPanel';
import { CurrentProgramPanel } from '../programs/CurrentProgramPanel';
import { SetupSteps } from './SetupSteps';
import { useMember } from './useMember';

function MemberMetrics({ member }: { member: MemberRecord }): ReactNode {
  const { adherence, meanQuality, streak, lastSessionDate, today } = member;
  return (
    <HeroCard px="lg" py="md">
      <SimpleGrid cols={{ base: 2, sm: 4 }}>
        <Metric label="Adherence, 4 weeks" value={formatPercent(adherence)} />
        <Metric label="Rep quality, 4 weeks" value={formatPercent(meanQuality)} />
        <Metric label="Streak" value={formatCount(streak, 'day')} />
        <Metric
          label="Last session"
          value={lastSessionDate ? formatRelativeDate(lastSessionDate, today) : 'None yet'}
        />
      </SimpleGrid>
    </HeroCard>
  );
}

export function SummaryTab(): ReactNode {
  const member = useMember();
  const isSetUp = member.account !== null && member.program !== null;
  const hasUnreviewedPain = member.status === 'painStop';

  return (
    <>
      {member.isActive && !isSetUp && <SetupSteps member={member} />}
      {member.account ? (
        <>
          {hasUnreviewedPain && <PainReportsPanel memberId={member.id} />}
          <MemberMetrics member={member} />
          <AdherenceCalendar member={member} />
          <SimpleGrid cols={{ base: 1, md: hasUnreviewedPain ? 1 : 2 }}>
            <CurrentProgramPanel member={member} />
            {!hasUnreviewedPain && <PainReportsPanel memberId={member.id} />}
          </SimpleGrid>
        </>
      ) : (
        <CurrentProgramPanel member={member} />
      )}
    </>
  );
}
