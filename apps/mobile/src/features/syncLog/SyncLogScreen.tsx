import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Fragment, type ReactNode } from 'react';
import {
  Button,
  NavigationBar,
  RowGroup,
  Screen,
  ScreenTitle,
  SectionLabel,
  StateMessage,
  Text,
} from '../../components';
import { useMemberData, useMemberQuery } from '../../data/hooks';
import { EntryRow } from './EntryRow';
import { loadSyncLog } from './loadSyncLog';
import { RepairNotice } from './RepairNotice';
import { SyncFailureNotice } from './SyncFailureNotice';
import { useManualSync } from './useManualSync';
import { WaitingSection } from './WaitingSection';

export function SyncLogScreen(): ReactNode {
  const { syncNow } = useMemberData();
  const { repair, outboxItems, sections } = useMemberQuery(loadSyncLog);
  const { lastSyncLabel, isSyncing, error, startSync } = useManualSync();

  return (
    <Screen
      header={<NavigationBar label="Profile" />}
      onRefresh={syncNow}
      footer={
        <>
          {error && <SyncFailureNotice error={error} />}
          <Button label="Sync now" icon={RefreshCw} isLoading={isSyncing} onPress={startSync} />
        </>
      }
    >
      <ScreenTitle
        title="Sync log"
        trailing={
          <Text variant="caption" color="textSecondary">
            {lastSyncLabel}
          </Text>
        }
      />
      {repair && <RepairNotice {...repair} />}
      {outboxItems.length > 0 && <WaitingSection outboxItems={outboxItems} />}
      {sections.map(({ title, entries }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <RowGroup>
            {entries.map((entry) => (
              <EntryRow key={entry.recordId} entry={entry} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {outboxItems.length === 0 && sections.length === 0 && (
        <StateMessage
          icon={CloudCheck}
          title="Nothing to send"
          description="Sessions, re-checks and pain reports are saved on this phone first. Each one shows up here when it’s sent to your department."
        />
      )}
    </Screen>
  );
}
