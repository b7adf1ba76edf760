import { getExercise, isExerciseId } from '@fitness/exercises';
import { formatCount, type Program } from '@fitness/programs';
import { useIsFocused } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, Chip, DividedList, ExerciseThumbnail, IconTile, Row, Sheet, type Tone } from '../../components';
import { useMemberData, useMemberQuery } from '../../data/hooks';
import type { MemberData } from '../../data/MemberData';
import { listProgramChanges, type ProgramChange } from './programChanges';

const CHIPS: Record<ProgramChange['kind'], { label: string; tone: Tone }> = {
  added: { label: 'New', tone: 'accent' },
  changed: { label: 'Changed', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'neutral' },
};

function ChangeRow({ change: { kind, item, description } }: { change: ProgramChange }): ReactNode {
  const exercise = isExerciseId(item.exerciseId) ? getExercise(item.exerciseId) : null;
  return (
    <Row
      title={exercise?.name ?? 'Needs an app update'}
      subtitle={description}
      leading={exercise ? <ExerciseThumbnail movement={exercise} /> : <IconTile icon={Download} />}
      trailing={<Chip {...CHIPS[kind]} />}
    />
  );
}

function findLastSeenProgram(member: MemberData): Program | null {
  const { lastSeenProgramVersion } = member.getLocalPreferences();
  return lastSeenProgramVersion === null ? null : member.findProgram(lastSeenProgramVersion);
}

function describeUpdate(prescribedBy: string, changeCount: number): string {
  // Lowercases capitalized words and keeps abbreviations such as "DPT".
  const role = prescribedBy.replace(/\b[A-Z][a-z]/g, (letters) => letters.toLowerCase());
  if (changeCount === 0) return `Your ${role} reviewed it. Your sets, reps and days are the same.`;
  return `Your ${role} made ${formatCount(changeCount, 'change')}.`;
}

/** Lists, once, what differs between `program` and the version that the member last saw on this phone. */
export function ProgramUpdateSheet({ program }: { program: Program }): ReactNode {
  const member = useMemberData();
  const lastSeenProgram = useMemberQuery(findLastSeenProgram);
  const isFocused = useIsFocused();
  // Lets the sheet close even if the preference cannot be saved.
  const [dismissedVersion, setDismissedVersion] = useState<number | null>(null);
  const { version } = program;
  const isFirstProgram = lastSeenProgram === null;

  useEffect(() => {
    if (isFirstProgram) member.updateLocalPreferences({ lastSeenProgramVersion: version });
  }, [isFirstProgram, member, version]);

  function dismissSheet(): void {
    setDismissedVersion(version);
    member.updateLocalPreferences({ lastSeenProgramVersion: version });
  }

  if (isFirstProgram || lastSeenProgram.version >= version) return null;
  const changes = listProgramChanges(lastSeenProgram.items, program.items);
  return (
    <Sheet
      isVisible={isFocused && dismissedVersion !== version}
      onClose={dismissSheet}
      overline={`Program version ${version}`}
      title={'Your program\nwas updated'}
      description={describeUpdate(program.prescribedBy, changes.length)}
      footer={<Button label="Got it" onPress={dismissSheet} />}
    >
      <DividedList>
        {changes.map((change) => (
          <ChangeRow key={`${change.kind}:${change.item.id}`} change={change} />
        ))}
      </DividedList>
    </Sheet>
  );
}
