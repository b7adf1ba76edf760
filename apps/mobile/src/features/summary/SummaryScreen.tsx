import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useCallback, type ReactNode } from 'react';
import { Button, goBack, NavigationBar, RowGroup, Screen, StateScreen } from '../../components';
import { useMemberQuery } from '../../data/hooks';
import type { MemberData } from '../../data/MemberData';
import { ItemResultRow } from './ItemResultRow';
import { loadSummary } from './loadSummary';
import { SummaryHero } from './SummaryHero';
import { SummaryNotice } from './SummaryNotice';

export function SummaryScreen({ sessionId }: { sessionId: string }): ReactNode {
  const summary = useMemberQuery(useCallback((member: MemberData) => loadSummary(member, sessionId), [sessionId]));
  if (!summary) {
    return (
      <StateScreen
        icon={FileQuestionMark}
        title="Session not found"
        description="This phone has no such session. If you trained on another phone, it appears after the next sync."
        header={<NavigationBar kind="close" />}
        footer={<Button label="Go back" variant="secondary" onPress={goBack} />}
      />
    );
  }
  return (
    <Screen footer={<Button label="Done" onPress={goBack} />}>
      <SummaryHero session={summary.session} />
      <RowGroup>
        {summary.itemResults.map((result, index) => (
          <ItemResultRow key={index} result={result} />
        ))}
      </RowGroup>
      <SummaryNotice session={summary.session} outlook={summary.outlook} />
    </Screen>
  );
}
