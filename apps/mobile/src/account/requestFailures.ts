import type { ErrorCode } from '@fitness/api-contract';
import type { ApiFailure } from '../sync/api/ApiResult';
import type { RequestFailure } from './Account';

export function getRequestFailure(failure: ApiFailure): RequestFailure {
  if (failure.kind === 'refused') return { kind: 'failed' };
  switch (failure.error) {
    case 'offline':
    case 'timeout':
    case 'invalidResponse':
      return { kind: 'offline' };
    case 'rateLimited':
      return { kind: 'rateLimited' };
    case 'serverError':
    case 'storageError':
    case 'signedOut':
      return { kind: 'failed' };
  }
}

/** Returns the result that `refusals` lists for the failure's error code, or else a general failure. */
export function mapFailure<Result>(
  failure: ApiFailure,
  refusals: Partial<Record<ErrorCode, Result>>,
): Result | RequestFailure {
  const refusal = failure.kind === 'refused' ? refusals[failure.code] : undefined;
  return refusal ?? getRequestFailure(failure);
}
