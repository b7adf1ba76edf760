import type { CurrentStaff } from '@fitness/api-contract/staff';
import { createContext, use } from 'react';

export const CurrentStaffContext = createContext<CurrentStaff | null>(null);

export function useCurrentStaff(): CurrentStaff {
  const staff = use(CurrentStaffContext);
  if (!staff) throw new Error('useCurrentStaff requires a CurrentStaffContext provider');
  return staff;
}
