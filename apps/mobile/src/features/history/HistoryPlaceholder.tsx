import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button, StateMessage } from '../../components';
import { useMemberData, useMemberQuery, useSyncStatus } from '../../data/hooks';
import { getDownloadState } from './downloadState';
import { HistorySkeleton } from './HistorySkeleton';

function DownloadFailure(): ReactNode {
  const member = useMemberData();
  const { isSyncing } = useSyncStatus();
  return (
    <>
      <StateMessage
        icon={CloudOff}
        iconColor="warning"
        title="Your history hasn’t downloaded yet"
        description="It will appear once this phone can reach your department’s server."
      />
      <Button
        label="Try again"
        variant="secondary"
        icon={RefreshCw}
        isLoading={isSyncing}
        onPress={() => void member.syncNow()}
      />
    </>
  );
}

/** Replaces `children` until the first download is complete, since they would present a partial history as whole. */
export function HistoryPlaceholder({ children }: PropsWithChildren): ReactNode {
  switch (useMemberQuery(getDownloadState)) {
    case 'complete':
      return children;
    case 'failed':
      return <DownloadFailure />;
    case 'pending':
      return <HistorySkeleton />;
  }
}
