import { isEverySetComplete } from '@fitness/programs';
import { Redirect } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { Button, goBack, NavigationBar, StateScreen } from '../../components';
import { useMemberData } from '../../data/hooks';
import { useServices } from '../../services/ServicesContext';
import { createAssessmentRun } from './runs/assessmentRun';
import { SessionRunner } from './SessionRunner';
import { useSession } from './store/SessionStoreContext';

const NAVIGATION_PROPS = {
  header: <NavigationBar kind="close" />,
  footer: <Button label="Go back" variant="secondary" onPress={goBack} />,
};

function AssessmentEnding({ assessmentId }: { assessmentId: string }): ReactNode {
  const isComplete = useSession(isEverySetComplete);
  const isCall = useSession((state) => state.ending?.stopDetail === 'call');
  if (isComplete) return <Redirect href={`/assessment-result/${assessmentId}`} />;
  return (
    <StateScreen
      icon={isCall ? Siren : Ruler}
      iconColor={isCall ? 'accent' : 'text'}
      title={isCall ? 'Stay safe.' : 'Re-check not finished'}
      description="A result needs every attempt, so none was stored. The re-check stays open for when you have time."
      {...NAVIGATION_PROPS}
    />
  );
}

export function AssessmentRunScreen({ taskId }: { taskId: string }): ReactNode {
  const member = useMemberData();
  const { clock } = useServices();
  const [run] = useState(() => createAssessmentRun(member, clock, taskId));

  if (run) return <SessionRunner run={run} ending={<AssessmentEnding assessmentId={run.assessmentId} />} />;
  return (
    <StateScreen
      icon={Ruler}
      title="This re-check isn’t open"
      description="It is already done, your clinician withdrew it, or it needs a newer version of the app."
      {...NAVIGATION_PROPS}
    />
  );
}
