import { errorBodySchema, type ErrorBody, type paths } from '@fitness/api-contract';
import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

const UNREACHABLE_BODY: ErrorBody = {
  code: 'unreachable',
  message: "The server can't be reached. Check your connection and try again.",
};

// A form shows this message only after the next sign-in, when the server's "Sign in to continue" no longer applies.
const EXPIRED_SIGN_IN_BODY: ErrorBody = {
  code: 'unauthenticated',
  message: "That didn't go through, because your sign-in had ended. Try it again.",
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

export const fetchClient = createFetchClient<paths>();

fetchClient.use({
  async onResponse({ response }) {
    if (response.ok) return;
    // A proxy's error page is not an error body.
    const body: unknown = await response.json().catch(() => null);
    if (!errorBodySchema.allows(body)) throw new ApiError(UNREACHABLE_BODY);
    throw new ApiError(body.code === EXPIRED_SIGN_IN_BODY.code ? EXPIRED_SIGN_IN_BODY : body);
  },
  onError: () => new ApiError(UNREACHABLE_BODY),
});

/** Typed query and mutation hooks. Every failure has a `code`, and a `message` that can be shown. */
export const api = createQueryHooks(fetchClient);
