import type { Invite } from '@fitness/api-contract/staff';

/** Whether `invite` gives access now, or will once it is redeemed. */
export function isInviteInForce({ status }: Invite): boolean {
  return status === 'issued' || status === 'redeemed';
}
