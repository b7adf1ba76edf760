import type { ColorToken } from '@fitness/design-system';
import { getThumbnailPose } from '@fitness/exercises';
import { formatCount, formatDuration, formatTime, type Session } from '@fitness/programs';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hand from 'lucide-react-native/icons/hand';
import Play from 'lucide-react-native/icons/play';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityCard, Button, Figure, Icon, ProgressRing } from '../../components';
import type { Routine, RoutineProgress } from './routine';

interface StopOverline {
  overline: string;
  overlineIcon: LucideIcon;
  overlineColor: ColorToken;
}

function getStopOverline({ endReason, stopDetail, endedAt }: Session, timeZone: string): StopOverline {
  const time = formatTime(endedAt, timeZone);
  if (stopDetail === 'call') return { overline: `Call at ${time}`, overlineIcon: Siren, overlineColor: 'warning' };
  if (stopDetail === 'interrupted')
    return { overline: `Paused at ${time}`, overlineIcon: CirclePause, overlineColor: 'warning' };
  if (endReason === 'pain') return { overline: 'Stopped for pain', overlineIcon: Hand, overlineColor: 'danger' };
  return { overline: 'Left for today', overlineIcon: Timer, overlineColor: 'warning' };
}

function DoneRing(): ReactNode {
  return (
    <View style={styles.ring}>
      <ProgressRing fraction={1} size={140} strokeWidth={13}>
        <Icon icon={Check} size={68} strokeWidth={2.4} color="accentText" />
      </ProgressRing>
    </View>
  );
}

function StartButton({ label, hasPainAdvice }: { label: string; hasPainAdvice: boolean }): ReactNode {
  return (
    <Button
      label={label}
      variant={hasPainAdvice ? 'secondary' : 'primary'}
      icon={Play}
      isIconFilled
      onPress={() => router.navigate('/session')}
    />
  );
}

interface RoutineCardProps {
  routine: Routine;
  progress: RoutineProgress;
  hasPainAdvice: boolean;
  timeZone: string;
}

export function RoutineCard({ routine, progress, hasPainAdvice, timeZone }: RoutineCardProps): ReactNode {
  const figure = routine.nextExercise && <Figure pose={getThumbnailPose(routine.nextExercise)} />;
  switch (progress.kind) {
    case 'notStarted':
      return (
        <ActivityCard
          overline="Today’s routine"
          title={routine.title}
          value={routine.minutes}
          unit="min"
          caption={formatCount(routine.items.length, 'exercise')}
          illustration={figure}
          footer={<StartButton label="Start" hasPainAdvice={hasPainAdvice} />}
        />
      );
    case 'unfinished':
      return (
        <ActivityCard
          {...getStopOverline(progress.lastSession, timeZone)}
          title={progress.repsVerified > 0 ? 'Your reps are saved' : routine.title}
          value={routine.minutes}
          unit={routine.hasRemainder ? 'min' : 'min left'}
          caption={`${routine.items.filter(({ isDone }) => isDone).length} of ${routine.items.length} done`}
          illustration={figure}
          footer={<StartButton label="Resume" hasPainAdvice={hasPainAdvice} />}
        />
      );
    case 'done':
      return (
        <ActivityCard
          overline={routine.title}
          title="Done for today"
          value={progress.repsVerified}
          unit={progress.repsVerified === 1 ? 'rep' : 'reps'}
          caption={`verified in ${formatDuration(progress.durationSeconds)}`}
          illustration={<DoneRing />}
          footer={
            <Button
              label="View summary"
              variant="secondary"
              onPress={() => router.navigate(`/summary/${progress.lastSession.id}`)}
            />
          }
        />
      );
  }
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'flex-end', marginTop: 14, marginRight: 14 },
});
