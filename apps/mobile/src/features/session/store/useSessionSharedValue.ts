import type { SessionState } from '@fitness/programs';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { useSessionStore } from './SessionStoreContext';

/** Mirrors a value that changes on every frame to the UI thread, without a render. `selectValue` must be stable. */
export function useSessionSharedValue<Value>(selectValue: (state: SessionState) => Value): SharedValue<Value> {
  const store = useSessionStore();
  const sharedValue = useSharedValue(selectValue(store.getState()));
  useEffect(() => {
    sharedValue.set(selectValue(store.getState()));
    return store.subscribe((state, previous) => {
      const value = selectValue(state);
      // Each write causes a redraw, and a timer tick changes the state without a new frame.
      if (!shallow(value, selectValue(previous))) sharedValue.set(value);
    });
  }, [selectValue, sharedValue, store]);
  return sharedValue;
}
