import type { Unsubscribe } from '../../src/services/subscription';

/** A boolean device state, initially true, such as "is connected" or "is in the foreground". */
export interface FakeSignal {
  getValue(): boolean;
  setValue(value: boolean): void;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export function createFakeSignal(): FakeSignal {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
