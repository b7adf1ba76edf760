import { acknowledgementSchema, profileSchema } from '@fitness/api-contract';
import type { LocalStore } from '../database/LocalStore';
import { updateSyncProgress } from '../database/repositories/syncProgress';
import { findUser } from '../database/repositories/users';
import type { ApiFailure } from '../sync/api/ApiResult';
import type { DeleteAccountResult } from './Account';
import { getRequestFailure } from './requestFailures';
import type { SignInManager } from './signInManager';

/** Erases the server's copy, then the phone's. If the response never arrives, `SignInManager` does the second part. */
export async function deleteAccount(store: LocalStore, signInManager: SignInManager): Promise<DeleteAccountResult> {
  const member = signInManager.getMember();
  if (!member) return { kind: 'failed' };
  const { userId, memberClient } = member;

  function isErased(): boolean {
    return store.read((database) => findUser(database, userId)) === null;
  }

  function markDeletionUnconfirmed(): void {
    store.write((transaction) => updateSyncProgress(transaction, userId, { isDeletionUnconfirmed: true }));
  }

  // The tokens of an account that is already deleted are refused, which erases the local copy.
  function getFailureResult(failure: ApiFailure): DeleteAccountResult {
    return isErased() ? { kind: 'deleted' } : getRequestFailure(failure);
  }

  // Tokens that are refused later indicate a deletion only if the server accepted them just before it.
  const profileResult = await memberClient.sendRequest({
    responseSchema: profileSchema,
    callEndpoint: (client, init) => client.GET('/me', init),
  });
  if (profileResult.kind !== 'ok') return getFailureResult(profileResult);

  markDeletionUnconfirmed();
  const result = await memberClient.sendRequest({
    responseSchema: acknowledgementSchema,
    callEndpoint: (client, init) => client.DELETE('/me', init),
  });
  if (result.kind === 'ok') {
    await signInManager.eraseSignedInMember();
    return { kind: 'deleted' };
  }
  // A sync that completed during the request has cleared the flag.
  if (!isErased()) markDeletionUnconfirmed();
  return getFailureResult(result);
}
