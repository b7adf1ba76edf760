import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import type { Display } from '../services/device';

const KEEP_AWAKE_TAG = 'session';
// On Android, ALL follows the sensor even with auto-rotate off. An iPhone without a Home button rejects it.
const ROTATING_LOCK = Platform.OS === 'ios' ? OrientationLock.DEFAULT : OrientationLock.ALL;

function setLandscapeAllowed(isAllowed: boolean): void {
  lockAsync(isAllowed ? ROTATING_LOCK : OrientationLock.PORTRAIT_UP).catch(console.warn);
}

function setKeepAwake(isKeptAwake: boolean): void {
  const applySetting = isKeptAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
  applySetting(KEEP_AWAKE_TAG).catch(console.warn);
}

/** The display starts locked to portrait. */
export function createDisplay(): Display {
  setLandscapeAllowed(false);
  return { setLandscapeAllowed, setKeepAwake };
}
