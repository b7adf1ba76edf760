import type { SignOutReason } from '../account/Account';
import type { FileStore } from '../services/storage';
import { readChecksummedFile, writeChecksummedFile } from './checksummedFiles';

export type Appearance = 'system' | 'light' | 'dark';

/** Settings that apply while nobody is signed in. They are kept outside SQLite, so they survive a rebuild. */
interface DeviceSettings {
  appearance: Appearance;
  /** Overrides credentials that the keychain failed to delete. */
  isSignedOut: boolean;
  signOutReason: SignOutReason | null;
}

const FILE_NAME = 'device.settings';
const DEFAULT_SETTINGS: DeviceSettings = { appearance: 'system', isSignedOut: false, signOutReason: null };

export function readDeviceSettings(files: FileStore): DeviceSettings {
  return (readChecksummedFile(files, FILE_NAME) as DeviceSettings | null) ?? DEFAULT_SETTINGS;
}

export function updateDeviceSettings(files: FileStore, changes: Partial<DeviceSettings>): void {
  writeChecksummedFile(files, FILE_NAME, { ...readDeviceSettings(files), ...changes });
}
