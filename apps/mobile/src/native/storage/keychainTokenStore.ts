import { File, Paths } from 'expo-file-system';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Credentials, TokenStore } from '../../services/storage';

const KEYCHAIN_SERVICE = 'credentials';

const tokenStore: TokenStore = {
  async loadCredentials() {
    try {
      const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return entry ? (JSON.parse(entry.password) as Credentials) : null;
    } catch (error) {
      // Android can lose the Keystore key, and then every read fails. Signing in again replaces the entry.
      console.warn('The stored credentials are unreadable', error);
      return null;
    }
  },
  async saveCredentials(credentials) {
    const result = await setGenericPassword(credentials.userId, JSON.stringify(credentials), {
      service: KEYCHAIN_SERVICE,
      // A token refresh can finish after the phone locks. The entry is never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the entry for service ${KEYCHAIN_SERVICE}`);
  },
  async clearCredentials() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};

/** iOS keeps keychain entries after an uninstall, but not files, so a missing marker file means stale credentials. */
export async function createKeychainTokenStore(): Promise<TokenStore> {
  const installationMarker = new File(Paths.document, 'installed');
  if (!installationMarker.exists) {
    await tokenStore.clearCredentials();
    installationMarker.create();
  }
  return tokenStore;
}
