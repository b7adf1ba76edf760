import { formatDate } from '@fitness/programs';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useCallback, type ReactNode } from 'react';
import { Button, Footnote, goBack, NavigationBar, Screen, ScreenTitle, SyncStateChip } from '../../components';
import { useMemberQuery } from '../../data/hooks';
import type { MemberData } from '../../data/MemberData';
import { loadAssessmentResult } from './loadAssessmentResult';
import { RangeSection } from './RangeSection';

export function AssessmentResultScreen(): ReactNode {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  const result = useMemberQuery(
    useCallback((member: MemberData) => loadAssessmentResult(member, assessmentId), [assessmentId]),
  );
  if (!result) return <Redirect href="/assessments" />;

  const { type, date, syncState } = result.record;
  return (
    <Screen
      header={<NavigationBar label="Assessment result" />}
      footer={<Button label="Done" onPress={() => goBack('/assessments')} />}
    >
      <ScreenTitle
        overline={formatDate(date, 'weekdayMonthDay')}
        title={type.name}
        trailing={<SyncStateChip syncState={syncState} />}
      />
      {type.rangeIds.map((rangeId) => (
        <RangeSection key={rangeId} result={result} rangeId={rangeId} />
      ))}
      <Footnote icon={Info}>
        Camera angles are estimates, not a diagnosis. Ask your clinician what they mean for you.
      </Footnote>
    </Screen>
  );
}
