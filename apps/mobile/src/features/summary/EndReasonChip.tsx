import { getSessionOutcome, SESSION_OUTCOME_LABELS, type Session, type SessionOutcome } from '@fitness/programs';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import Siren from 'lucide-react-native/icons/siren';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Chip, type Tone } from '../../components';

const CHIP_STYLES: Record<SessionOutcome, { tone: Tone; icon: LucideIcon }> = {
  completed: { tone: 'accent', icon: Check },
  timeLimit: { tone: 'warning', icon: Timer },
  pain: { tone: 'danger', icon: Hand },
  userStopped: { tone: 'neutral', icon: Square },
  call: { tone: 'neutral', icon: Siren },
  interrupted: { tone: 'neutral', icon: Pause },
};

export function EndReasonChip({ session }: { session: Pick<Session, 'endReason' | 'stopDetail'> }): ReactNode {
  const outcome = getSessionOutcome(session);
  return <Chip label={SESSION_OUTCOME_LABELS[outcome]} {...CHIP_STYLES[outcome]} />;
}
