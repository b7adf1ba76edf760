import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactNode } from 'react';
import { Notice } from '../../components';
import type { RepairSummary } from './loadRepairSummary';

/** Returns no sentence when `count` is 0. */
function createSentences(count: number, singularEnding: string, pluralEnding: string): string[] {
  if (count === 0) return [];
  return [count === 1 ? `One ${singularEnding}.` : `${count} ${pluralEnding}.`];
}

export function RepairNotice({ sentCount, waitingCount, lostCount }: RepairSummary): ReactNode {
  const sentences = [
    ...createSentences(sentCount, 'record was recovered and sent', 'records were recovered and sent'),
    ...createSentences(
      waitingCount,
      'recovered record is waiting to be sent',
      'recovered records are waiting to be sent',
    ),
    ...createSentences(lostCount, 'record could not be read', 'records could not be read'),
    ...(lostCount === 0 ? ['Nothing was lost.'] : []),
  ];
  return <Notice icon={DatabaseBackup} title="Storage was repaired" description={sentences.join(' ')} />;
}
