import { Redirect } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, goBack, NavigationBar, StateScreen } from '../../components';
import { useMemberData, useToday } from '../../data/hooks';
import { useServices } from '../../services/ServicesContext';
import { CallScreen } from './endings/CallScreen';
import { createProgramRun, type ProgramRun } from './runs/programRun';
import { SessionRunner } from './SessionRunner';
import { useSession } from './store/SessionStoreContext';

function SessionEnding({ run }: { run: ProgramRun }): ReactNode {
  const isCall = useSession((state) => state.ending?.stopDetail === 'call');
  return isCall ? <CallScreen programDate={run.programDate} /> : <Redirect href={`/summary/${run.sessionId}`} />;
}

export function SessionScreen(): ReactNode {
  const member = useMemberData();
  const { clock } = useServices();
  const today = useToday();
  const [run] = useState(() => createProgramRun(member, clock));

  useEffect(() => member.holdProgramActivation(), [member]);
  // A session counts for the day on which it starts, so a plan that was never started expires with its day.
  useEffect(() => {
    if (run?.store.getState().phase === 'setup' && run.programDate !== today) goBack();
  }, [run, today]);

  if (run) return <SessionRunner run={run} ending={<SessionEnding run={run} />} />;
  return (
    <StateScreen
      icon={Moon}
      title="Nothing left for today"
      description="No exercises are waiting for you. Home shows what comes next."
      header={<NavigationBar kind="close" />}
      footer={<Button label="Back to Home" variant="secondary" onPress={goBack} />}
    />
  );
}
