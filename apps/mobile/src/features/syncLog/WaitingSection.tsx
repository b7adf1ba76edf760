import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useReducer, type ReactNode } from 'react';
import { Footnote, IconTile, Row, RowGroup, SectionLabel, SyncStateChip } from '../../components';
import type { OutboxItem } from '../../database/recordTypes';
import { useServices } from '../../services/ServicesContext';
import { getRemainingDelayMs } from '../../sync/backoff';
import { getRecordTitle } from './getRecordTitle';
import { SYNC_ERROR_TEXTS } from './syncErrorTexts';

const COUNTDOWN_INTERVAL_MS = 1000;
const NO_BREAK_SPACE = '\u00a0';

function useEpochMs(): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.setInterval(requestRender, COUNTDOWN_INTERVAL_MS), [clock]);
  return clock.getEpochMs();
}

function getStatusText(item: OutboxItem, epochMs: number): string {
  if (item.lastError === null) return 'Sending…';
  const { cause } = SYNC_ERROR_TEXTS[item.lastError];
  if (item.syncState === 'failed') return cause;
  const seconds = Math.ceil(getRemainingDelayMs(item, epochMs) / 1000);
  if (seconds === 0) return 'Sending…';
  const retryText = seconds < 60 ? `retry in ${seconds} s` : `retry in ${Math.ceil(seconds / 60)} min`;
  return `${cause} · ${retryText.replaceAll(' ', NO_BREAK_SPACE)}`;
}

export function WaitingSection({ outboxItems }: { outboxItems: OutboxItem[] }): ReactNode {
  const epochMs = useEpochMs();
  return (
    <>
      <SectionLabel>Waiting</SectionLabel>
      <RowGroup>
        {outboxItems.map((item) => (
          <Row
            key={item.id}
            title={getRecordTitle(item)}
            subtitle={getStatusText(item, epochMs)}
            leading={<IconTile icon={item.syncState === 'failed' ? CloudAlert : CloudUpload} color="warning" />}
            trailing={<SyncStateChip syncState={item.syncState} hasIcon={false} />}
          />
        ))}
      </RowGroup>
      {outboxItems.some(({ syncState }) => syncState === 'failed') && (
        <Footnote>
          A failed record stays on this phone. Update the app and tap Sync now. If it still fails, tell your clinician.
        </Footnote>
      )}
    </>
  );
}
