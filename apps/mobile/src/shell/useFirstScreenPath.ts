import type { AccountState } from '../account/Account';
import { useAccountState } from '../data/hooks';

const FIRST_SCREEN_PATHS: Record<AccountState['kind'], string> = {
  signedOut: '/welcome',
  safetyNoticeDue: '/safety-notice',
  ready: '/',
};

/** Returns a path that the route guards allow. The router ignores navigation to a guarded path. */
export function useFirstScreenPath(): string {
  return FIRST_SCREEN_PATHS[useAccountState().kind];
}
