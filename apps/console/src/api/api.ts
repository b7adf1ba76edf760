import { errorBodySchema, type ErrorBody, type paths } from '@fitness/api-contract';
import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

const UNREACHABLE_BODY: ErrorBody = {
  code: 'unreachable',
  message: "The server can't be reached. Check your connection and try again.",
};

class ApiError extends Error {
  readonly code: string;

  constructor({ code, message }: ErrorBody) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

const fetchClient = createFetchClient<paths>();

fetchClient.use({
  async onResponse({ response }) {
    if (response.ok) return;
    // A proxy's error page is not an error body.
    const body: unknown = await response.json().catch(() => null);
    throw new ApiError(errorBodySchema.allows(body) ? body : UNREACHABLE_BODY);
  },
  onError: () => new ApiError(UNREACHABLE_BODY),
});

/** Typed query and mutation hooks. Every failure has a `code`, and a `message` that can be shown. */
export const api = createQueryHooks(fetchClient);
