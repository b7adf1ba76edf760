import { type } from 'arktype';

/** The default `message` of each error code, in words that can be shown to a user. */
export const ERROR_MESSAGES = {
  invalidRequest: 'The request is not valid.',
  bodyTooLarge: 'The request is too large.',
  requestTimeout: 'The request took too long to arrive.',
  notFound: 'That was not found.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  serviceUnavailable: 'The server is unavailable right now. Try again in a moment.',
  internalError: 'Something went wrong on the server.',

  inviteNotFound: "We don't recognize that code.",
  inviteUsed: 'That code has been used.',
  inviteExpired: 'That code has expired.',
  inviteRevoked: 'Your department has ended access for this invite code.',
  emailTaken: 'That email already has an account.',
  accountMismatch: "This code is for an existing account. Enter that account's email and password.",
  invalidCredentials: "That email and password don't match.",
  invalidEmailedCode: 'That code is wrong or has expired.',
  accountDisabled: 'Your department has turned off this account.',
  unauthenticated: 'Sign in to continue.',
  invalidRefreshToken: 'Sign in again to continue.',

  programNotFound: 'No program has been assigned yet.',
  alreadyExists: 'The server already has this record.',
  checksumMismatch: 'The checksum does not match the assessment.',
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** `code` is not narrowed to `ErrorCode`: staff routes and newer servers have further codes. */
export const errorBodySchema = type({ code: 'string', message: 'string' });
export type ErrorBody = typeof errorBodySchema.infer;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.keys(ERROR_MESSAGES).includes(code);
}
