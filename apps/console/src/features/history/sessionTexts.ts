import type { MemberRecord } from '@fitness/api-contract/staff';
import {
  formatTime,
  getSessionOutcome,
  SESSION_OUTCOME_LABELS,
  type Session,
  type SessionOutcome,
} from '@fitness/programs';
import { Check, Hand, Siren, Timer } from 'lucide-react';
import type { StatusChipProps } from '../../components/StatusChip';

const OUTCOME_STYLES: Partial<Record<SessionOutcome, Omit<StatusChipProps, 'label'>>> = {
  completed: { tone: 'accent', icon: Check },
  timeLimit: { tone: 'warning', icon: Timer },
  pain: { tone: 'danger', icon: Hand },
  call: { icon: Siren },
};

export function getEndReasonChip(session: Session): StatusChipProps {
  const outcome = getSessionOutcome(session);
  return { label: SESSION_OUTCOME_LABELS[outcome], ...OUTCOME_STYLES[outcome] };
}

/** Uses the member's time zone, so that the time matches what their phone shows. */
export function formatStartTime({ startedAt }: Session, { account }: MemberRecord): string {
  return formatTime(startedAt, account?.timeZone ?? 'UTC');
}
