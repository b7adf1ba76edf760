import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Outlet } from 'react-router';
import { hasErrorCode } from '../../api/api';
import { CurrentStaffContext } from '../../api/CurrentStaffContext';
import { currentStaffQuery } from '../../api/queryClient';
import { LoadError } from '../../components/LoadError';
import { PageHiddenContext } from '../../components/PageHiddenContext';
import { StandaloneLayout } from '../../layout/StandaloneLayout';
import { SignInPage } from './SignInPage';

/** Shows the sign-in form at the requested address. If a sign-in expires, the page is hidden and keeps its input. */
export function SignInGuard(): ReactNode {
  const staffQuery = useQuery(currentStaffQuery);
  const { data: staff, error, isFetching } = staffQuery;

  // A refetch can clear `error`, so only a settled result changes isSignedOut.
  const [isSignedOut, setIsSignedOut] = useState(false);
  if (!isSignedOut && hasErrorCode(error, 'unauthenticated')) setIsSignedOut(true);
  if (isSignedOut && staffQuery.isSuccess && !isFetching) setIsSignedOut(false);

  // The hidden page and the cache belong to the first person who signed in. A reload discards both.
  const [firstStaffId, setFirstStaffId] = useState(staff?.id);
  if (staff && !firstStaffId) setFirstStaffId(staff.id);
  const hasStaffChanged = firstStaffId !== undefined && staff?.id !== firstStaffId;
  useEffect(() => {
    if (hasStaffChanged) window.location.reload();
  }, [hasStaffChanged]);

  if (hasStaffChanged) return null;
  return (
    <>
      {isSignedOut && <SignInPage expiredEmail={staff?.email} />}
      {!isSignedOut && !staff && error && (
        <StandaloneLayout title="Console">
          <LoadError query={staffQuery} subject="the console" />
        </StandaloneLayout>
      )}
      {staff && (
        <div hidden={isSignedOut}>
          <CurrentStaffContext value={staff}>
            <PageHiddenContext value={isSignedOut}>
              <Outlet />
            </PageHiddenContext>
          </CurrentStaffContext>
        </div>
      )}
    </>
  );
}
