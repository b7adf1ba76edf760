import type { SessionState } from '@fitness/programs';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SessionStore } from './sessionStore';

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('useSessionStore requires a SessionStoreContext provider');
  return store;
}

/** Renders the calling component again only when the result of `selectValue` differs in a shallow comparison. */
export function useSession<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useSessionStore(), useShallow(selectValue));
}
