import { SPACING, STANDING_POSE } from '@fitness/design-system';
import { getExercise, getThumbnailPose } from '@fitness/exercises';
import { formatDate } from '@fitness/programs';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FieldError,
  Figure,
  HeroCard,
  IconTile,
  Row,
  RowGroup,
  ScreenTitle,
  SectionLabel,
  Text,
} from '../../components';
import { useMemberData, useProfile, useSyncStatus } from '../../data/hooks';
import { useIsLargeText } from '../../theme';
import { useLastSyncText } from '../syncLog/useLastSyncText';
import { formatDayWithShift } from './dayTexts';
import { getFirstName } from './getFirstName';
import { HomeNotices } from './HomeNotices';
import type { HomeData } from './loadHome';
import { SyncCard } from './SyncCard';

function FigureGroup(): ReactNode {
  return (
    <View style={styles.figures}>
      <Figure pose={getThumbnailPose(getExercise('hipHinge'))} isSilhouette style={styles.silhouette} />
      <Figure pose={STANDING_POSE} style={styles.standingFigure} />
      <Figure pose={getThumbnailPose(getExercise('squat'))} isSilhouette style={styles.silhouette} />
    </View>
  );
}

function describeProgramStatus({ downloadState, nextProgramDate }: HomeData): string {
  if (nextProgramDate) return `Your program starts on ${formatDate(nextProgramDate, 'long')}`;
  if (downloadState !== 'complete') return 'Your program hasn’t downloaded yet';
  return 'Your program will appear once your department assigns it';
}

function ProgramStatus({ title }: { title: string }): ReactNode {
  const member = useMemberData();
  const { isSyncing, lastError } = useSyncStatus();
  const lastSync = useLastSyncText();
  return (
    <>
      <View style={styles.texts}>
        <Text role="heading" variant="statement">
          {title}
        </Text>
        {lastSync && (
          <Text color="textSecondary">
            Last checked {lastSync.preposition} {lastSync.text}.
          </Text>
        )}
        {lastError && (
          <FieldError
            message={
              lastError === 'offline' ? 'You’re offline. Connect to check again.' : 'We couldn’t reach your department.'
            }
          />
        )}
      </View>
      <Button
        label="Check again"
        variant="secondary"
        icon={RefreshCw}
        isLoading={isSyncing}
        onPress={() => void member.syncNow()}
      />
    </>
  );
}

export function NoProgram({ home }: { home: HomeData }): ReactNode {
  const isLargeText = useIsLargeText();
  const { displayName, shiftSchedule } = useProfile();
  const { pendingCount } = useSyncStatus();
  return (
    <>
      <ScreenTitle
        title={`Welcome, ${getFirstName(displayName)}`}
        overline={formatDayWithShift(home.today, 'weekdayMonthDay')}
      />
      <HomeNotices home={home} />
      <HeroCard
        contentStyle={styles.content}
        footerStyle={styles.footer}
        footer={<ProgramStatus title={describeProgramStatus(home)} />}
      >
        {!isLargeText && <FigureGroup />}
      </HeroCard>
      {pendingCount > 0 && <SyncCard />}
      <SectionLabel>While you wait</SectionLabel>
      <RowGroup>
        <Row
          title={shiftSchedule ? 'Check your shift schedule' : 'Set your shift schedule'}
          leading={<IconTile icon={CalendarDays} />}
          onPress={() => router.navigate('/shift-schedule')}
        />
        <Row
          title="Who sees what"
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => router.navigate('/who-sees-what')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl, paddingBottom: 0, paddingHorizontal: SPACING.xs },
  figures: { height: 208, flexDirection: 'row', alignItems: 'flex-end' },
  silhouette: { flex: 1, height: 134 },
  standingFigure: { width: 104, height: '100%' },
  footer: { padding: 18 },
  texts: { gap: 6 },
});
