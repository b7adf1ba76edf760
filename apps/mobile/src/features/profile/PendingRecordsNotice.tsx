import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Notice } from '../../components';
import { useSyncStatus } from '../../data/hooks';

/** `consequence` completes a sentence that begins "It will" or "They will". */
export function PendingRecordsNotice({ consequence }: { consequence: string }): ReactNode {
  const { pendingCount } = useSyncStatus();
  if (pendingCount === 0) return null;
  return pendingCount === 1 ? (
    <Notice icon={CloudUpload} title="1 record hasn’t synced" description={`It will ${consequence}.`} />
  ) : (
    <Notice
      icon={CloudUpload}
      title={`${pendingCount} records haven’t synced`}
      description={`They will ${consequence}.`}
    />
  );
}
