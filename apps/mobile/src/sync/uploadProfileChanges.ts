import { MAX_ACTIVATIONS_PER_REQUEST, profileSchema, type Profile, type ProfileUpdate } from '@fitness/api-contract';
import { acknowledgeProfileChanges } from '../database/repositories/profileChanges';
import { getUser } from '../database/repositories/users';
import type { ApiRequest } from './api/apiClient';
import { getSyncError } from './api/ApiResult';
import type { SyncContext } from './SyncContext';
import type { SyncError } from './SyncError';

function createUpdateRequest(body: ProfileUpdate): ApiRequest<Profile> {
  return { responseSchema: profileSchema, callEndpoint: (client, init) => client.PATCH('/me', { ...init, body }) };
}

/** Sends unsynced settings and activations until none remain. */
export async function uploadProfileChanges(context: SyncContext): Promise<SyncError | null> {
  const { userId, store, memberClient } = context;
  const { unsyncedSettings, unsyncedActivations } = store.read((database) => getUser(database, userId));
  const activations = {
    programActivations: unsyncedActivations.programActivations.slice(0, MAX_ACTIVATIONS_PER_REQUEST),
    scheduleActivations: unsyncedActivations.scheduleActivations.slice(0, MAX_ACTIVATIONS_PER_REQUEST),
  };
  const changeCount = Object.keys(unsyncedSettings).length + Object.values(activations).flat().length;
  if (changeCount === 0) return null;

  const result = await memberClient.sendRequest(createUpdateRequest({ ...unsyncedSettings, ...activations }));
  if (result.kind !== 'ok') return getSyncError(result);
  store.writeMember(userId, (transaction) =>
    acknowledgeProfileChanges(transaction, userId, unsyncedSettings, activations),
  );
  return uploadProfileChanges(context);
}

/** This is a separate request, so that a zone name that the server refuses blocks no other change. */
export async function uploadTimeZone({ userId, store, clock, memberClient }: SyncContext): Promise<SyncError | null> {
  const timeZone = clock.getTimeZone();
  if (store.read((database) => getUser(database, userId)).profile.timeZone === timeZone) return null;
  const result = await memberClient.sendRequest(createUpdateRequest({ timeZone }));
  return result.kind === 'retryable' ? result.error : null;
}
