import type { MemberStatus } from '@fitness/api-contract/staff';
import { CalendarClock, CircleX, Clock, Hand, Ruler, Ticket } from 'lucide-react';
import type { StatusChipProps } from '../../components/StatusChip';

export const MEMBER_STATUS_CHIPS: Record<MemberStatus, StatusChipProps> = {
  painStop: { label: 'Pain stop', tone: 'danger', icon: Hand },
  inactive: { label: 'Inactive', tone: 'warning', icon: Clock },
  rejectedReps: { label: 'Rejected reps', tone: 'warning', icon: CircleX },
  newAssessment: { label: 'New result', tone: 'accent', icon: Ruler },
  overdueAssessment: { label: 'Overdue', tone: 'warning', icon: CalendarClock },
  expiringInvite: { label: 'Code expiring', tone: 'warning', icon: Ticket },
  deactivated: { label: 'Deactivated' },
  revoked: { label: 'Access revoked' },
  noProgram: { label: 'No program' },
  notInvited: { label: 'Needs a code' },
  invited: { label: 'Invited' },
  onTrack: { label: 'On track' },
};
