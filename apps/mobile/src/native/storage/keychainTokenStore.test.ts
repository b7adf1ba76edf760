import { beforeEach, expect, it, vi } from 'vitest';
import { createKeychainTokenStore } from './keychainTokenStore';

const CREDENTIALS = { userId: 'user-1', token: 'token-1', refreshToken: 'refresh-1' };

const device = vi.hoisted(() => ({ keychainEntry: false, hasMarkerFile: false }));

vi.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    exists = device.hasMarkerFile;

    create() {
      device.hasMarkerFile = true;
    }
  },
}));

vi.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => device.keychainEntry,
  setGenericPassword: async (username, password) => (device.keychainEntry = { username, password }),
  resetGenericPassword: async () => (device.keychainEntry = false),
}));

beforeEach(async () => {
  const tokenStore = await createKeychainTokenStore();
  await tokenStore.saveCredentials(CREDENTIALS);
});

it('keeps the credentials across a relaunch', async () => {
  const tokenStore = await createKeychainTokenStore();

  expect(await tokenStore.loadCredentials()).toEqual(CREDENTIALS);
});

it('clears the credentials that outlive an uninstall', async () => {
  device.hasMarkerFile = false;

  const tokenStore = await createKeychainTokenStore();

  expect(await tokenStore.loadCredentials()).toBeNull();
});
