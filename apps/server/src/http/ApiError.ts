import { ERROR_MESSAGES, isErrorCode, type ErrorCode } from '@fitness/api-contract';

/** A refusal, which the error handler sends as `{code, message}`. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly headers: Record<string, string> = {};

  constructor(statusCode: number, code: ErrorCode);
  constructor(statusCode: number, code: string, message: string);
  constructor(statusCode: number, code: string, message?: string) {
    super(message ?? (isErrorCode(code) ? ERROR_MESSAGES[code] : code));
    this.statusCode = statusCode;
    this.code = code;
  }
}
