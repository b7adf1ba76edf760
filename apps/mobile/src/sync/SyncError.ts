/** `invalidResponse` is any response that is not our API's, such as a captive portal's page. */
export type RetryableError = 'offline' | 'timeout' | 'invalidResponse' | 'rateLimited' | 'serverError';

/** `rejected` is a permanent 4xx response; `storageError` is a failed local write. */
export type SyncError = RetryableError | 'rejected' | 'storageError';
