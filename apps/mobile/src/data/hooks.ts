import type { Profile } from '@fitness/api-contract';
import type { IsoDate } from '@fitness/programs';
import { use, useMemo, useState, useSyncExternalStore } from 'react';
import type { Account, AccountState } from '../account/Account';
import type { Appearance } from '../database/deviceSettings';
import type { LocalPreferences } from '../database/localPreferences';
import type { AppData } from './AppData';
import { AppDataContext } from './AppDataContext';
import type { MemberData, SyncStatus } from './MemberData';

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (!appData) throw new Error('useAppData requires an AppDataProvider');
  return appData;
}

/** Returns a function that calls `readValue` once per revision, and keeps the last value while `isFrozen`. */
function cacheByRevision<Value>(appData: AppData, readValue: () => Value, isFrozen?: () => boolean): () => Value {
  let cache: { revision: number; value: Value } | null = null;
  return () => {
    const revision = appData.getRevision();
    if (!cache || (cache.revision !== revision && !isFrozen?.())) cache = { revision, value: readValue() };
    return cache.value;
  };
}

function useRevision(appData: AppData): void {
  useSyncExternalStore(appData.subscribe, appData.getRevision);
}

export function useAccount(): Account {
  return useAppData().account;
}

export function useAccountState(): AccountState {
  const appData = useAppData();
  const getState = useMemo(() => cacheByRevision(appData, appData.account.getState), [appData]);
  useRevision(appData);
  return getState();
}

export function useAppearance(): Appearance {
  const { subscribe, getAppearance } = useAppData();
  return useSyncExternalStore(subscribe, getAppearance);
}

/** Returns the member who was signed in when the component mounted. It does not subscribe to changes. */
export function useMemberData(): MemberData {
  const [memberData] = useState(useAppData().getMemberData);
  if (!memberData) throw new Error('useMemberData requires a signed-in member');
  return memberData;
}

/**
 * Returns the result of `readValue`, which runs again after each write, sync and day boundary, and whenever its
 * identity changes. Between sign-out and unmounting, the last result is kept.
 */
export function useMemberQuery<Value>(readValue: (memberData: MemberData) => Value): Value {
  const appData = useAppData();
  const memberData = useMemberData();
  const getValue = useMemo(() => {
    const isSignedOut = (): boolean => appData.getMemberData() !== memberData;
    return cacheByRevision(appData, () => readValue(memberData), isSignedOut);
  }, [appData, memberData, readValue]);
  useRevision(appData);
  return getValue();
}

export function useProfile(): Profile {
  return useMemberQuery(useMemberData().getProfile);
}

export function useLocalPreferences(): LocalPreferences {
  return useMemberQuery(useMemberData().getLocalPreferences);
}

export function useToday(): IsoDate {
  return useMemberQuery(useMemberData().getToday);
}

export function useSyncStatus(): SyncStatus {
  return useMemberQuery(useMemberData().getSyncStatus);
}
