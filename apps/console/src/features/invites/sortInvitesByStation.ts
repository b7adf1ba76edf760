import type { Invite } from '@fitness/api-contract/staff';
import { formatStationAndShift } from '../../formatting/members';

const NATURAL_ORDER = new Intl.Collator('en', { numeric: true });

/** Sorts by station, shift and name, so that each crew's cards print together. */
export function sortInvitesByStation(invites: readonly Invite[]): Invite[] {
  return invites.toSorted(
    ({ member: first }, { member: second }) =>
      NATURAL_ORDER.compare(formatStationAndShift(first), formatStationAndShift(second)) ||
      NATURAL_ORDER.compare(first.name, second.name),
  );
}
