export type RetryableError =
  | 'offline'
  | 'timeout'
  /** A response that is not our API's, such as a captive portal's page. */
  | 'invalidResponse'
  | 'rateLimited'
  | 'serverError'
  /** A failed write on the phone. */
  | 'storageError'
  | 'signedOut';

/** `rejected` is a permanent 4xx response. */
export type SyncError = RetryableError | 'rejected';

/** Whether further requests would fail in the same way, whatever their content. */
export function isServerUnreachable(error: SyncError | null): boolean {
  return error === 'offline' || error === 'timeout' || error === 'signedOut';
}
