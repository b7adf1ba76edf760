import type { Invite, SkippedMember } from '@fitness/api-contract/staff';
import { createContext, use, useState, type ReactNode } from 'react';
import { InviteCardsDialog } from './InviteCardsDialog';

interface InviteCards {
  invites: Invite[];
  skipped?: SkippedMember[];
}

const ShowInviteCardsContext = createContext<((cards: InviteCards) => void) | null>(null);

/** Owns the dialog, because issuing a code usually unmounts the button or row that issued it. */
export function InviteCardsProvider({ children }: { children: ReactNode }): ReactNode {
  const [cards, setCards] = useState<InviteCards | null>(null);
  return (
    <ShowInviteCardsContext value={setCards}>
      {children}
      {cards && <InviteCardsDialog {...cards} onClose={() => setCards(null)} />}
    </ShowInviteCardsContext>
  );
}

export function useShowInviteCards(): (cards: InviteCards) => void {
  const showInviteCards = use(ShowInviteCardsContext);
  if (!showInviteCards) throw new Error('useShowInviteCards requires an InviteCardsProvider');
  return showInviteCards;
}
