import type { ErrorCode } from '@fitness/api-contract';
import type { RetryableError, SyncError } from '../SyncError';

export type ApiFailure =
  /** A well-formed 4xx response from our API. */
  { kind: 'refused'; code: ErrorCode } | { kind: 'retryable'; error: RetryableError };

export type ApiResult<Data> = { kind: 'ok'; data: Data } | ApiFailure;

export function getSyncError(failure: ApiFailure): SyncError {
  return failure.kind === 'refused' ? 'rejected' : failure.error;
}
