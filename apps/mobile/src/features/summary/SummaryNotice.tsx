import {
  addDays,
  formatCount,
  formatDate,
  sumCounts,
  type EntryReps,
  type IsoDate,
  type Session,
} from '@fitness/programs';
import Flame from 'lucide-react-native/icons/flame';
import Hand from 'lucide-react-native/icons/hand';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Notice } from '../../components';
import type { DayOutlook } from './loadSummary';

/** Returns a list such as "Squat, 4 reps; Front plank, 2 holds". */
function formatRemainingReps(remainingReps: readonly EntryReps[]): string {
  const exercisesByItem = new Map(remainingReps.map(({ item, exercise }) => [item, exercise]));
  const itemTexts = Array.from(exercisesByItem, ([item, exercise]) => {
    const repCount = sumCounts(remainingReps.filter((reps) => reps.item === item).map((reps) => reps.repCount));
    return `${exercise.name}, ${formatCount(repCount, item.holdSeconds ? 'hold' : 'rep')}`;
  });
  return itemTexts.join('; ');
}

function describeNextRoutine(today: IsoDate, nextDueDate: IsoDate | null): string {
  if (nextDueDate === null) return 'Today counts.';
  const dateText = nextDueDate === addDays(today, 1) ? 'tomorrow' : formatDate(nextDueDate, 'weekdayMonthDay');
  return `Today counts. Next routine: ${dateText}.`;
}

export function SummaryNotice({ session, outlook }: { session: Session; outlook: DayOutlook | null }): ReactNode {
  if (session.endReason === 'pain') {
    return (
      <Notice
        tone="danger"
        icon={Hand}
        title="Talk to your clinician"
        description="Check with them before you do these exercises again."
      />
    );
  }
  if (outlook?.kind === 'adherent') {
    const description = describeNextRoutine(session.programDate, outlook.nextDueDate);
    return <Notice tone="accent" icon={Flame} title={`${outlook.streak}-day streak`} description={description} />;
  }
  if (outlook?.kind === 'remaining') {
    const cause = session.endReason === 'userStopped' ? '' : 'Sessions stop at 10 minutes. ';
    return (
      <Notice
        icon={Timer}
        title={`Remaining: ${formatRemainingReps(outlook.remainingReps)}`}
        description={`${cause}You can finish from Home any time today.`}
      />
    );
  }
  return null;
}
