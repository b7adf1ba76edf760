import { createContext, use, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

export interface RedeemedInvite {
  code: string;
  departmentName: string;
}

interface RedeemedInviteState {
  invite: RedeemedInvite | null;
  setInvite: (invite: RedeemedInvite) => void;
}

const RedeemedInviteContext = createContext<RedeemedInviteState | null>(null);

/** Holds the invite that the server accepted. It is not a route parameter, because a deep link could forge one. */
export function RedeemedInviteProvider({ children }: PropsWithChildren): ReactNode {
  const [invite, setInvite] = useState<RedeemedInvite | null>(null);
  const state = useMemo(() => ({ invite, setInvite }), [invite]);
  return <RedeemedInviteContext value={state}>{children}</RedeemedInviteContext>;
}

export function useRedeemedInvite(): RedeemedInviteState {
  const state = use(RedeemedInviteContext);
  if (!state) throw new Error('useRedeemedInvite requires a RedeemedInviteProvider');
  return state;
}
