import { MIN_TARGET_SIZE, RADII, SPACING } from '@fitness/design-system';
import { formatCount } from '@fitness/programs';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Pressable, Text, useAnnouncement } from '../../components';
import { useSyncStatus } from '../../data/hooks';
import { useIsLargeText } from '../../theme';
import { SYNC_ERROR_TEXTS } from '../syncLog/syncErrorTexts';
import { useLastSyncText } from '../syncLog/useLastSyncText';
import { useManualSync } from '../syncLog/useManualSync';

function PendingStatus({ pendingCount }: { pendingCount: number }): ReactNode {
  const { isSyncing, error, startSync } = useManualSync();
  const failureMessage = error && `${SYNC_ERROR_TEXTS[error].cause}. Saved on this phone.`;
  useAnnouncement(failureMessage);

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Icon icon={CloudUpload} size={20} color="warning" isScalable />
        <View style={styles.label}>
          <Text variant="bodyStrong" size={15}>
            {formatCount(pendingCount, 'pending sync')}
          </Text>
          {failureMessage !== null && (
            <Text variant="caption" size={13} color="textSecondary">
              {failureMessage}
            </Text>
          )}
        </View>
      </View>
      <Pressable aria-busy={isSyncing} disabled={isSyncing} onPress={startSync} style={styles.action}>
        <Text variant="bodyStrong" size={15} color={isSyncing ? 'textSecondary' : 'accentText'}>
          {isSyncing ? 'Syncing…' : 'Sync now'}
        </Text>
      </Pressable>
    </View>
  );
}

function SyncedStatus(): ReactNode {
  const lastSync = useLastSyncText();
  return (
    <View accessible style={styles.row}>
      <View style={styles.status}>
        <Icon icon={lastSync ? CloudCheck : CloudDownload} size={20} color="textSecondary" isScalable />
        <Text size={15} style={styles.label}>
          {lastSync ? 'Everything is synced' : 'No sync yet'}
        </Text>
      </View>
      {lastSync && (
        <View style={styles.action}>
          <Text variant="caption" color="textSecondary">
            {lastSync.text}
          </Text>
        </View>
      )}
    </View>
  );
}

export function SyncCard(): ReactNode {
  const { pendingCount } = useSyncStatus();
  const isLargeText = useIsLargeText();
  return (
    <Card style={isLargeText ? styles.largeCard : styles.card}>
      {pendingCount > 0 ? <PendingStatus pendingCount={pendingCount} /> : <SyncedStatus />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 14, borderRadius: RADII.notice },
  largeCard: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  status: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  label: { flexShrink: 1 },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
