import {
  createSessionState,
  reduceSession,
  type SessionEvent,
  type SessionSet,
  type SessionState,
  type SessionTime,
} from '@fitness/programs';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../../services/Clock';

export interface SessionStore extends Omit<StoreApi<SessionState>, 'setState'> {
  dispatch: (event: SessionEvent) => void;
}

/** Holds the session reducer's state outside React, so that a frame by itself causes no render. */
export function createSessionStore(sets: readonly SessionSet[], clock: Clock): SessionStore {
  const getTime = (): SessionTime => ({ monotonicMs: clock.getMonotonicMs(), epochMs: clock.getEpochMs() });
  const { setState, ...store } = createStore(() => createSessionState(sets, getTime()));
  return { ...store, dispatch: (event) => setState((state) => reduceSession(state, event, getTime()), true) };
}
