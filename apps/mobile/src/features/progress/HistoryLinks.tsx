import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { IconTile, Row, RowGroup } from '../../components';
import { formatHistoryDate } from '../history/formatHistoryDate';
import type { ProgressData } from './loadProgress';

export function HistoryLinks({
  progress: { today, lastSessionDate, lastAssessment },
}: {
  progress: ProgressData;
}): ReactNode {
  if (!lastSessionDate && !lastAssessment) return null;
  return (
    <RowGroup>
      {lastSessionDate !== null && (
        <Row
          leading={<IconTile icon={ListChecks} />}
          title="Session history"
          subtitle={`Last session · ${formatHistoryDate(lastSessionDate, today)}`}
          onPress={() => router.navigate('/session-history')}
        />
      )}
      {lastAssessment && (
        <Row
          leading={<IconTile icon={Ruler} />}
          title="Assessment history"
          subtitle={`${lastAssessment.type.name} · ${formatHistoryDate(lastAssessment.date, today)}`}
          onPress={() => router.navigate('/assessments')}
        />
      )}
    </RowGroup>
  );
}
