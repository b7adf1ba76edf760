import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../../components';
import { useIsLargeText } from '../../theme';
import type { HomeData } from './loadHome';
import { WeekList } from './WeekList';
import { WeekStrip } from './WeekStrip';

export function WeekSummary({ home: { downloadState, today, weekDays, streak } }: { home: HomeData }): ReactNode {
  const isLargeText = useIsLargeText();

  // A day whose sessions are not downloaded yet would show as missed.
  if (downloadState !== 'complete') {
    return (
      <RowGroup>
        <Row icon={CloudDownload} title="Your week and streak" subtitle="They appear once your history downloads" />
      </RowGroup>
    );
  }
  if (!isLargeText) return <WeekStrip days={weekDays} today={today.date} />;
  return (
    <>
      <RowGroup>
        <Row icon={Flame} iconColor="accentText" title={`${streak}-day streak`} />
      </RowGroup>
      <WeekList days={weekDays} today={today.date} />
    </>
  );
}
