import type { EndReason, Session, StopDetail } from '@fitness/programs';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import Siren from 'lucide-react-native/icons/siren';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Chip, type Tone } from '../../components';

const CHIPS: Record<EndReason | StopDetail, { label: string; tone: Tone; icon: LucideIcon }> = {
  completed: { label: 'Completed', tone: 'accent', icon: Check },
  timeLimit: { label: 'Time limit reached', tone: 'warning', icon: Timer },
  pain: { label: 'Stopped for pain', tone: 'danger', icon: Hand },
  userStopped: { label: 'Ended early', tone: 'neutral', icon: Square },
  call: { label: 'Got a call', tone: 'neutral', icon: Siren },
  interrupted: { label: 'Interrupted', tone: 'neutral', icon: Pause },
};

export function EndReasonChip({ session }: { session: Pick<Session, 'endReason' | 'stopDetail'> }): ReactNode {
  return <Chip {...CHIPS[session.stopDetail ?? session.endReason]} />;
}
