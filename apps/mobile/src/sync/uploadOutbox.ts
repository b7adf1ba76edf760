import { assessmentIdsSchema, uploadReceiptSchema } from '@fitness/api-contract';
import { getIsoDateTime } from '../database/getIsoDateTime';
import { deleteJournalRecord } from '../database/journal';
import type { OutboxItem, SyncOutcome, TaggedRecord } from '../database/recordTypes';
import { deleteOutboxItem, listOutboxItems, updateOutboxItem } from '../database/repositories/outbox';
import { getRecord } from '../database/repositories/records';
import { appendSyncLogEntry } from '../database/repositories/syncLog';
import type { Clock } from '../services/Clock';
import type { ApiRequest } from './api/apiClient';
import { getSyncError } from './api/ApiResult';
import { getRemainingDelayMs, getRetryDelayMs } from './backoff';
import type { SyncContext } from './SyncContext';
import { isServerUnreachable, type SyncError } from './SyncError';

type UploadResult = { kind: 'accepted'; outcome: SyncOutcome } | { kind: 'failed'; error: SyncError };

const ALREADY_ON_SERVER: UploadResult = { kind: 'accepted', outcome: 'alreadyOnServer' };

function createUploadRequest({ kind, record }: TaggedRecord): ApiRequest<{ id: string }> {
  return {
    responseSchema: uploadReceiptSchema,
    callEndpoint(client, init) {
      switch (kind) {
        case 'session':
          return client.POST('/sessions', { ...init, body: record });
        case 'assessment':
          return client.POST('/assessments', { ...init, body: record });
        case 'painReport':
          return client.POST('/pain-reports', { ...init, body: record });
      }
    },
  };
}

async function uploadRecord({ store, memberClient }: SyncContext, item: OutboxItem): Promise<UploadResult> {
  if (item.isRecovered && item.kind === 'assessment') {
    const idsResult = await memberClient.sendRequest({
      responseSchema: assessmentIdsSchema,
      callEndpoint: (client, init) => client.GET('/assessments/ids', init),
    });
    if (idsResult.kind !== 'ok') return { kind: 'failed', error: getSyncError(idsResult) };
    if (idsResult.data.ids.includes(item.recordId)) return ALREADY_ON_SERVER;
  }

  const taggedRecord = store.read((database) => getRecord(database, item));
  const result = await memberClient.sendRequest(createUploadRequest(taggedRecord));
  if (result.kind === 'refused' && result.code === 'alreadyExists') return ALREADY_ON_SERVER;
  if (result.kind !== 'ok') return { kind: 'failed', error: getSyncError(result) };
  if (result.data.id !== item.recordId) return { kind: 'failed', error: 'invalidResponse' };
  return { kind: 'accepted', outcome: item.isRecovered ? 'recovered' : 'sent' };
}

function acknowledgeItem({ store, clock }: SyncContext, item: OutboxItem, outcome: SyncOutcome): void {
  const { userId, kind, recordId, subject } = item;
  store.write((transaction) => {
    if (!deleteOutboxItem(transaction, item.id)) return;
    appendSyncLogEntry(transaction, { userId, kind, recordId, subject, outcome, loggedAt: getIsoDateTime(clock) });
    deleteJournalRecord(store.files, item, 'record');
  });
}

/** An attempt before `nextTryAt`, such as "Sync now", does not postpone the scheduled one. */
function advanceBackoff(item: OutboxItem, clock: Clock): OutboxItem {
  if (getRemainingDelayMs(item, clock.getEpochMs()) > 0) return item;
  const attempts = item.attempts + 1;
  return { ...item, attempts, nextTryAt: getIsoDateTime(clock, getRetryDelayMs(attempts)) };
}

function recordFailure({ store, clock }: SyncContext, items: OutboxItem[], error: SyncError): void {
  store.write((transaction) => {
    for (const item of items) {
      const syncState = error === 'rejected' ? 'failed' : 'pending';
      updateOutboxItem(transaction, { ...advanceBackoff(item, clock), syncState, lastError: error });
    }
  });
}

/** Uploads the items that are due, or all of them if `isForced`, oldest first. Returns the last retryable error. */
export async function uploadOutbox(context: SyncContext, isForced: boolean): Promise<SyncError | null> {
  const { userId, store, clock } = context;
  // An attempt without a connection put no load on the server, so any later sync may repeat it.
  const isDue = (item: OutboxItem): boolean =>
    item.syncState === 'pending' &&
    (item.lastError === 'offline' || getRemainingDelayMs(item, clock.getEpochMs()) === 0);
  const items = store.read((database) => listOutboxItems(database, userId)).filter((item) => isForced || isDue(item));

  let lastError: SyncError | null = null;
  for (const [index, item] of items.entries()) {
    const result = await uploadRecord(context, item);
    if (result.kind === 'accepted') {
      acknowledgeItem(context, item, result.outcome);
    } else if (result.error === 'signedOut') {
      return result.error;
    } else if (isServerUnreachable(result.error)) {
      recordFailure(context, items.slice(index), result.error);
      return result.error;
    } else {
      recordFailure(context, [item], result.error);
      if (result.error !== 'rejected') lastError = result.error;
    }
  }
  return lastError;
}
