import type { InviteStatus } from '@fitness/api-contract/staff';
import { Check, Clock } from 'lucide-react';
import type { StatusChipProps } from '../../components/StatusChip';

export const INVITE_STATUS_CHIPS: Record<InviteStatus, StatusChipProps> = {
  issued: { label: 'Open', tone: 'warning', icon: Clock },
  redeemed: { label: 'Used', tone: 'accent', icon: Check },
  expired: { label: 'Expired' },
  revoked: { label: 'Revoked' },
};

/** Splits `code` into the two groups that the app's code field shows. */
export function formatInviteCode(code: string): string {
  const groupLength = code.length / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

/** Returns the deep link that opens the app with `code` filled in. */
export function createInviteLink(code: string): string {
  return `firefighterfitness://welcome?code=${code}`;
}
