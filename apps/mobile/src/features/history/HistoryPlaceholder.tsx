import { RADII } from '@fitness/design-system';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button, Notice, Skeleton, SkeletonGroup } from '../../components';
import { useMemberData, useSyncStatus } from '../../data/hooks';

/** Shows the empty state in `children` only after the first download, since the server may hold history until then. */
export function HistoryPlaceholder({ children }: PropsWithChildren): ReactNode {
  const member = useMemberData();
  const { lastSyncedAt, lastError, isSyncing } = useSyncStatus();
  if (lastSyncedAt !== null) return children;

  if (lastError === null) {
    return (
      <SkeletonGroup label="Loading your history">
        <Skeleton height={252} radius={RADII.card} />
        <Skeleton height={252} radius={RADII.card} />
        <Skeleton height={56} radius={RADII.card} />
      </SkeletonGroup>
    );
  }

  return (
    <>
      <Notice
        icon={WifiOff}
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
