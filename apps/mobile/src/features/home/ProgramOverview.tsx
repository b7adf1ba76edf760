import type { Program } from '@fitness/programs';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { Footnote, ScreenTitle, StreakBadge } from '../../components';
import { useIsLargeText } from '../../theme';
import { AgendaCard } from './AgendaCard';
import { formatDayWithShift } from './dayTexts';
import { ExerciseList } from './ExerciseList';
import { ExerciseSheet } from './ExerciseSheet';
import { HomeNotices } from './HomeNotices';
import type { HomeData } from './loadHome';
import { ProgramUpdateSheet } from './ProgramUpdateSheet';
import type { RoutineItem } from './routineItems';
import { SyncCard } from './SyncCard';
import { WeekSummary } from './WeekSummary';

export function ProgramOverview({ home, program }: { home: HomeData; program: Program }): ReactNode {
  const isLargeText = useIsLargeText();
  const [selectedItem, setSelectedItem] = useState<RoutineItem | null>(null);
  const { downloadState, today, streak, agenda } = home;
  const { routine } = agenda;

  return (
    <>
      <ScreenTitle
        title="Today"
        overline={formatDayWithShift(today, 'weekdayMonthDay')}
        trailing={!isLargeText && downloadState === 'complete' && <StreakBadge dayCount={streak} />}
      />
      <HomeNotices home={home} />
      {!isLargeText && <WeekSummary home={home} />}
      <AgendaCard home={home} />
      {routine && (
        <ExerciseList
          items={routine.items}
          isResumable={agenda.kind === 'due' && agenda.progress.kind === 'unfinished'}
          onSelect={setSelectedItem}
        />
      )}
      {routine?.hasRemainder && (
        <Footnote icon={Timer}>Sessions stop at 10 minutes. What doesn’t fit waits here for another session.</Footnote>
      )}
      <SyncCard />
      {isLargeText && <WeekSummary home={home} />}
      {selectedItem ? (
        <ExerciseSheet routineItem={selectedItem} program={program} onClose={() => setSelectedItem(null)} />
      ) : (
        <ProgramUpdateSheet program={program} />
      )}
    </>
  );
}
