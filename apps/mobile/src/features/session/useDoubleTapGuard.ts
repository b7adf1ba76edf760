import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs `action` unless the component has only just mounted. The session's screens replace each
 * other without a transition, so the second tap of a double tap lands on whichever button is now under the finger.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const { clock } = useServices();
  const [mountedAtMs] = useState(() => clock.getMonotonicMs());
  return (action) => {
    if (clock.getMonotonicMs() - mountedAtMs >= DOUBLE_TAP_INTERVAL_MS) action();
  };
}
