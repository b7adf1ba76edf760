import type { MemberRecord } from '@fitness/api-contract/staff';
import { formatTime, type EndReason, type Session, type StopDetail } from '@fitness/programs';
import { Check, Hand, Siren, Timer } from 'lucide-react';
import type { StatusChipProps } from '../../components/StatusChip';

const END_REASON_CHIPS: Record<EndReason | StopDetail, StatusChipProps> = {
  completed: { label: 'Completed', tone: 'accent', icon: Check },
  timeLimit: { label: 'Time limit reached', tone: 'warning', icon: Timer },
  pain: { label: 'Stopped for pain', tone: 'danger', icon: Hand },
  userStopped: { label: 'Ended early' },
  call: { label: 'Got a call', icon: Siren },
  interrupted: { label: 'Interrupted' },
};

export function getEndReasonChip({ endReason, stopDetail }: Session): StatusChipProps {
  return END_REASON_CHIPS[endReason === 'userStopped' ? (stopDetail ?? endReason) : endReason];
}

/** Uses the member's time zone, so that the time matches what their phone shows. */
export function formatStartTime({ startedAt }: Session, { account }: MemberRecord): string {
  return formatTime(startedAt, account?.timeZone ?? 'UTC');
}
