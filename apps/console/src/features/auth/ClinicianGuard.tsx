import type { ReactNode } from 'react';
import { Navigate, Outlet } from 'react-router';
import { useCurrentStaff } from '../../api/CurrentStaffContext';

export function ClinicianGuard(): ReactNode {
  return useCurrentStaff().role === 'clinician' ? <Outlet /> : <Navigate to="/report" replace />;
}
