import type { SyncError } from '../../sync/SyncError';

/** `cause` is short enough for a row's subtitle. */
export const SYNC_ERROR_TEXTS: Record<SyncError, { cause: string; advice: string }> = {
  offline: { cause: 'No signal', advice: 'Sync continues when you reconnect.' },
  timeout: { cause: 'Weak signal', advice: 'The app keeps trying by itself.' },
  invalidResponse: { cause: 'Wi-Fi blocked', advice: 'Sign in to the Wi-Fi, or switch to mobile data.' },
  rateLimited: { cause: 'Server busy', advice: 'The app keeps trying by itself.' },
  serverError: { cause: 'Server error', advice: 'The app keeps trying by itself.' },
  storageError: { cause: 'Storage problem', advice: 'Free up some space, then sync again.' },
  signedOut: { cause: 'Signed out', advice: 'Sync continues when you sign in.' },
  rejected: { cause: 'Refused by the server', advice: 'Update the app, then sync again.' },
};
