import { createStore } from 'zustand/vanilla';
import { createAccount } from '../account/createAccount';
import { createSignInManager } from '../account/signInManager';
import { readDeviceSettings, updateDeviceSettings } from '../database/deviceSettings';
import { openLocalStore } from '../database/openLocalStore';
import type { Services } from '../services/Services';
import { createApiClient } from '../sync/api/apiClient';
import type { AppData } from './AppData';
import { attemptSave } from './attemptSave';

/** Opens and, if necessary, repairs local storage, then continues the previous sign-in. It waits for no request. */
export async function openAppData(services: Services): Promise<AppData> {
  const revisionStore = createStore<number>(() => 0);
  const onChange = (): void => revisionStore.setState((revision) => revision + 1);

  const store = openLocalStore(services, { onWrite: onChange, onRebuild: restoreHistory });
  const apiClient = createApiClient(services);
  const signInManager = createSignInManager({ services, store, apiClient, onChange });
  let { appearance } = readDeviceSettings(store.files);

  function restoreHistory(): void {
    void signInManager.getMember()?.memberData.syncNow();
  }

  await signInManager.restoreSignIn();

  return {
    account: createAccount({ store, apiClient, signInManager, clock: services.clock }),
    getMemberData: () => signInManager.getMember()?.memberData ?? null,
    getAppearance: () => appearance,
    setAppearance: (newAppearance) =>
      attemptSave(() => {
        updateDeviceSettings(store.files, { appearance: newAppearance });
        appearance = newAppearance;
        onChange();
      }),
    getRevision: revisionStore.getState,
    subscribe: revisionStore.subscribe,
    close: () => signInManager.getMember()?.close(),
  };
}
