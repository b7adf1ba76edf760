import { countVerifiedReps } from '@fitness/programs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useSession } from '../../store/SessionStoreContext';
import { CounterLayout } from './CounterLayout';
import { RepCount } from './RepCount';
import { StatusLine } from './StatusLine';

const FONT_SIZE = 30;

const TALLIES = {
  exercise: { verifiedText: 'verified', rejectedText: 'rejected', width: 154 },
  assessment: { verifiedText: 'measured', rejectedText: 'not used', width: 164 },
};

export function RepCounter(): ReactNode {
  const { movement, reps } = useSession((state) => state.currentSet);
  const isRejectionShown = useSession((state) => state.rejection !== null);
  const { verifiedText, rejectedText, width } = TALLIES[movement.kind];
  const verifiedCount = countVerifiedReps(reps);
  const tally = (
    <>
      <StatusLine
        icon={CircleCheck}
        text={`${verifiedCount} ${verifiedText}`}
        size={FONT_SIZE}
        color="text"
        iconColor="accent"
      />
      <StatusLine
        icon={CircleX}
        text={`${reps.length - verifiedCount} ${rejectedText}`}
        size={FONT_SIZE}
        color={isRejectionShown ? 'warning' : 'textSecondary'}
      />
    </>
  );
  return <CounterLayout renderHeadline={(box) => <RepCount box={box} />} detail={tally} detailWidth={width} />;
}
