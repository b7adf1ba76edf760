import { isLandscapeAllowed, type SessionState } from '@fitness/programs';
import type { Services } from '../../../services/Services';
import type { Unsubscribe } from '../../../services/subscription';
import type { SessionStore } from './sessionStore';

const TICK_INTERVAL_MS = 250;

function isRunning({ phase, ending }: SessionState): boolean {
  return phase !== 'setup' && ending === null;
}

/** Keeps a device setting equal to `isEnabled(state)`, and turns it off on unsubscribe. */
function bindSetting(
  store: SessionStore,
  isEnabled: (state: SessionState) => boolean,
  setEnabled: (value: boolean) => void,
): Unsubscribe {
  setEnabled(isEnabled(store.getState()));
  const unsubscribe = store.subscribe((state, previous) => {
    if (isEnabled(state) !== isEnabled(previous)) setEnabled(isEnabled(state));
  });
  return () => {
    unsubscribe();
    setEnabled(false);
  };
}

/** Feeds the session the clock and the app lifecycle, and applies its keep-awake and orientation needs. */
export function connectDevice(store: SessionStore, { clock, appLifecycle, display }: Services): Unsubscribe {
  const subscriptions = [
    clock.setInterval(() => store.dispatch({ type: 'tick' }), TICK_INTERVAL_MS),
    appLifecycle.subscribe((isForeground) =>
      store.dispatch(isForeground ? { type: 'foreground' } : { type: 'pause', cause: 'background' }),
    ),
    bindSetting(store, isRunning, (value) => display.setKeepAwake(value)),
    bindSetting(store, isLandscapeAllowed, (value) => display.setLandscapeAllowed(value)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
