import { formatCount } from '@fitness/programs';
import Download from 'lucide-react-native/icons/download';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { Notice } from '../../components';
import type { HomeData } from './loadHome';

export function HomeNotices({ home: { hasPainAdvice, unknownExerciseCount, agenda } }: { home: HomeData }): ReactNode {
  return (
    <>
      {hasPainAdvice && (
        <Notice
          tone="danger"
          icon={Hand}
          title="Check with your clinician first"
          description="You stopped for pain. Talk to them before you do these exercises again. Skipping today won’t break your streak."
        />
      )}
      {unknownExerciseCount > 0 && agenda.kind === 'due' && (
        <Notice
          icon={Download}
          title="Update the app"
          description={`Today’s routine has ${formatCount(unknownExerciseCount, 'exercise')} that this version can’t count. You can still do the rest.`}
        />
      )}
    </>
  );
}
