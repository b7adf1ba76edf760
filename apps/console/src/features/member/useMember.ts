import type { MemberRecord } from '@fitness/api-contract/staff';
import { useOutletContext } from 'react-router';

/** Returns the record that `MemberPage` has loaded, in one of its tabs. */
export function useMember(): MemberRecord {
  return useOutletContext<MemberRecord>();
}
