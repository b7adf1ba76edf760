import type { SignInResponse } from '@fitness/api-contract';
import { attemptSave } from '../data/attemptSave';
import type { MemberData } from '../data/MemberData';
import { openMemberData } from '../data/openMemberData';
import { readDeviceSettings, updateDeviceSettings } from '../database/deviceSettings';
import { listUserFileNames } from '../database/journal';
import type { LocalStore } from '../database/LocalStore';
import { getSyncProgress, updateSyncProgress } from '../database/repositories/syncProgress';
import { findUser, storeServerProfile } from '../database/repositories/users';
import type { Services } from '../services/Services';
import type { Credentials } from '../services/storage';
import type { ApiClient } from '../sync/api/apiClient';
import { createMemberClient, type MemberClient } from '../sync/api/memberClient';
import { startReconciliation } from '../sync/reconciliation';
import type { SignOutReason } from './Account';

interface SignedInMember {
  userId: string;
  memberClient: MemberClient;
  memberData: MemberData;
  close: () => void;
}

/** Owns who is signed in on this phone. */
export interface SignInManager {
  getMember: () => SignedInMember | null;
  getSignOutReason: () => SignOutReason | null;
  /** Continues the sign-in of the previous launch, if there is one. */
  restoreSignIn: () => Promise<void>;
  startSignIn: (response: SignInResponse) => Promise<void>;
  endSignIn: (reason: SignOutReason | null) => Promise<void>;
  /** Signs out and erases the member's local data. */
  eraseSignedInMember: () => Promise<void>;
}

interface SignInManagerOptions {
  services: Services;
  store: LocalStore;
  apiClient: ApiClient;
  onChange: () => void;
}

export function createSignInManager({ services, store, apiClient, onChange }: SignInManagerOptions): SignInManager {
  const { tokenStore, clock } = services;
  let member: SignedInMember | null = null;
  let { signOutReason } = readDeviceSettings(store.files);

  async function endSignIn(reason: SignOutReason | null): Promise<void> {
    member?.close();
    member = null;
    signOutReason = reason;
    // Either the device setting or the cleared keychain is enough for the next launch to start signed out.
    attemptSave(() => updateDeviceSettings(store.files, { isSignedOut: true, signOutReason }));
    onChange();
    await Promise.allSettled([tokenStore.clearCredentials()]);
  }

  async function eraseSignedInMember(): Promise<void> {
    try {
      if (member) store.eraseMember(member.userId);
    } finally {
      // The vacuum can fail on a full disk after the rows are gone, and no screen can render without them.
      await endSignIn(null);
    }
  }

  async function handleAccessEnded(userId: string, reason: SignOutReason): Promise<void> {
    // When the response to DELETE /me was lost, the refused refresh token is the only sign that it succeeded.
    const { isDeletionUnconfirmed } = store.read((database) => getSyncProgress(database, userId));
    if (reason === 'signInExpired' && isDeletionUnconfirmed) await eraseSignedInMember();
    else await endSignIn(reason);
  }

  function openMember(credentials: Credentials): void {
    const { userId } = credentials;
    const onAccessEnded = (reason: SignOutReason): Promise<void> => handleAccessEnded(userId, reason);
    const memberClient = createMemberClient({ apiClient, tokenStore, credentials, onAccessEnded });
    member?.close();
    member = { userId, memberClient, ...openMemberData({ userId, store, clock, memberClient }, services, onChange) };
    onChange();
  }

  async function restoreSignIn(): Promise<void> {
    // Android can invalidate a keystore entry, after which only a new sign-in helps.
    const credentials = await tokenStore.loadCredentials().catch(() => null);
    if (!credentials) return;
    if (readDeviceSettings(store.files).isSignedOut) return endSignIn(signOutReason);
    if (store.read((database) => findUser(database, credentials.userId))) return openMember(credentials);

    // Either both copies of the profile were destroyed, or iOS kept the keychain item across a reinstall.
    const isReinstall = listUserFileNames(store.files, credentials.userId).length === 0;
    return endSignIn(isReinstall ? null : 'signInExpired');
  }

  async function startSignIn({ token, refreshToken, profile }: SignInResponse): Promise<void> {
    const credentials = { userId: profile.authUid, token, refreshToken };
    store.writeMember(credentials.userId, (transaction) => {
      storeServerProfile(transaction, profile);
      // Restoring the server from a backup ends every sign-in, so this one may follow a restore.
      startReconciliation(transaction, credentials.userId);
      updateSyncProgress(transaction, credentials.userId, { isDeletionUnconfirmed: false });
    });
    await tokenStore.saveCredentials(credentials);
    updateDeviceSettings(store.files, { isSignedOut: false, signOutReason: null });
    openMember(credentials);
  }

  return {
    getMember: () => member,
    getSignOutReason: () => signOutReason,
    restoreSignIn,
    startSignIn,
    endSignIn,
    eraseSignedInMember,
  };
}
