import type { Program } from '@fitness/programs';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { Footnote, Row, RowGroup, ScreenTitle, StreakBadge } from '../../components';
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
import { WeekList } from './WeekList';
import { WeekStrip } from './WeekStrip';

export function ProgramOverview({ home, program }: { home: HomeData; program: Program }): ReactNode {
  const isLargeText = useIsLargeText();
  const [selectedItem, setSelectedItem] = useState<RoutineItem | null>(null);
  const { today, weekDays, streak, agenda } = home;
  const { routine } = agenda;

  const exercises = routine && (
    <>
      <ExerciseList
        items={routine.items}
        isResumable={agenda.kind === 'due' && agenda.progress.kind === 'unfinished'}
        onSelect={setSelectedItem}
      />
      {routine.hasRemainder && (
        <Footnote icon={Timer}>Sessions stop at 10 minutes. What doesn’t fit waits here for another session.</Footnote>
      )}
    </>
  );

  return (
    <>
      <ScreenTitle
        title="Today"
        overline={formatDayWithShift(today, 'weekdayMonthDay')}
        trailing={!isLargeText && <StreakBadge dayCount={streak} />}
      />
      <HomeNotices home={home} />
      {isLargeText ? (
        <>
          <AgendaCard home={home} />
          <RowGroup>
            <Row icon={Flame} iconColor="accentText" title={`${streak}-day streak`} />
          </RowGroup>
          <SyncCard />
          <WeekList days={weekDays} today={today.date} />
          {exercises}
        </>
      ) : (
        <>
          <WeekStrip days={weekDays} today={today.date} />
          <AgendaCard home={home} />
          {exercises}
          <SyncCard />
        </>
      )}
      {selectedItem ? (
        <ExerciseSheet routineItem={selectedItem} program={program} onClose={() => setSelectedItem(null)} />
      ) : (
        <ProgramUpdateSheet program={program} />
      )}
    </>
  );
}
