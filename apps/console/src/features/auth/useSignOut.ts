import { api } from '../../api/api';
import { showErrorToast } from '../../components/toasts';

/** A page load discards every member record that is in memory. */
function reloadConsole(): void {
  window.location.assign(import.meta.env.BASE_URL);
}

export function useSignOut(): () => void {
  const signOut = api.useMutation('post', '/staff/auth/signout', { onSuccess: reloadConsole, onError: showErrorToast });
  return () => signOut.mutate({});
}
