import type { SessionState } from '@fitness/programs';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSessionStore } from './SessionStoreContext';

/** Mirrors a value that changes on every frame to the UI thread, without a render. `selectValue` must be stable. */
export function useSessionSharedValue<Value>(selectValue: (state: SessionState) => Value): SharedValue<Value> {
  const store = useSessionStore();
  const sharedValue = useSharedValue(selectValue(store.getState()));
  useEffect(() => store.subscribe((state) => sharedValue.set(selectValue(state))), [selectValue, sharedValue, store]);
  return sharedValue;
}
