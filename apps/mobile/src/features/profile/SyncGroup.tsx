import { SPACING } from '@fitness/design-system';
import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Row, RowGroup } from '../../components';
import { useMemberQuery, useSyncStatus } from '../../data/hooks';
import { loadRepairSummary } from '../syncLog/loadRepairSummary';
import { SyncFailureNotice } from '../syncLog/SyncFailureNotice';
import { useManualSync } from '../syncLog/useManualSync';

function getProblemLabel(lostCount: number, failedCount: number): string | null {
  if (lostCount > 0) return `${lostCount} lost`;
  return failedCount > 0 ? `${failedCount} failed` : null;
}

export function SyncGroup(): ReactNode {
  const { pendingCount, failedCount, lastSyncedAt } = useSyncStatus();
  const repair = useMemberQuery(loadRepairSummary);
  const { lastSyncLabel, isSyncing, error, startSync } = useManualSync();
  const problemLabel = getProblemLabel(repair?.lostCount ?? 0, failedCount);
  const status =
    pendingCount > 0
      ? ({ icon: CloudUpload, iconColor: 'warning', title: `${pendingCount} pending` } as const)
      : { icon: CloudCheck, title: lastSyncedAt === null ? 'Nothing to send' : 'All synced' };

  return (
    <RowGroup>
      <View>
        <Row
          {...status}
          subtitle={isSyncing ? 'Syncing…' : lastSyncLabel}
          trailing={
            <Button label="Sync now" variant="secondary" isCompact isDisabled={isSyncing} onPress={startSync} />
          }
        />
        {error && (
          <View style={styles.failure}>
            <SyncFailureNotice error={error} />
          </View>
        )}
      </View>
      <Row
        icon={RotateCcwClock}
        title="Sync log"
        trailing={problemLabel !== null && <Chip label={problemLabel} tone="warning" />}
        onPress={() => router.navigate('/sync-log')}
      />
      <Row icon={ShieldCheck} title="Who sees what" onPress={() => router.navigate('/who-sees-what')} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  failure: { marginBottom: SPACING.sm },
});
