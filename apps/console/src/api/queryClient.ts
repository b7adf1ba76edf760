import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../components/toasts';
import { api, hasErrorCode } from './api';

export const currentStaffQuery = api.queryOptions('get', '/staff/me');

/** The refetch of `currentStaffQuery` then fails too, which makes `SignInGuard` ask for a sign-in. */
function handleExpiredSignIn(error: unknown): void {
  if (hasErrorCode(error, 'unauthenticated')) void queryClient.invalidateQueries(currentStaffQuery);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (query.queryKey !== currentStaffQuery.queryKey) handleExpiredSignIn(error);
      if (query.state.data !== undefined && !hasErrorCode(error, 'unauthenticated')) {
        showErrorToast({ message: "Couldn't refresh this page. What you see may be out of date." });
      }
    },
  }),
  mutationCache: new MutationCache({
    // A mutation stays pending until the page shows its effect, and no other page can show data from before it.
    onSuccess: async (): Promise<void> => {
      queryClient.removeQueries({ type: 'inactive' });
      await queryClient.invalidateQueries();
    },
    onError: async (error): Promise<void> => {
      handleExpiredSignIn(error);
      if (hasErrorCode(error, 'versionConflict')) await queryClient.invalidateQueries();
    },
  }),
});
