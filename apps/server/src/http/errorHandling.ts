import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ERROR_MESSAGES, MAX_BODY_BYTES } from '@fitness/api-contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/postgresErrors';
import { ApiError } from './ApiError';

// Some of Fastify's own messages quote the request.
const MESSAGES_BY_FASTIFY_CODE: Record<string, string> = {
  FST_ERR_BAD_URL: 'url must be correctly percent-encoded',
  FST_ERR_CTP_EMPTY_JSON_BODY: 'body must not be empty',
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: 'body must be UTF-8 text of the length that Content-Length states',
  FST_ERR_CTP_INVALID_JSON_BODY: 'body must be valid JSON',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Content-Type must be application/json',
};

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError(
      413,
      'bodyTooLarge',
      `body must be at most ${request.routeOptions.bodyLimit ?? MAX_BODY_BYTES} bytes`,
    );
  }
  if (statusCode < 500) {
    return new ApiError(
      statusCode,
      'invalidRequest',
      MESSAGES_BY_FASTIFY_CODE[error.code] ?? ERROR_MESSAGES.invalidRequest,
    );
  }
  return isDatabaseUnavailable(error) ? new ApiError(503, 'serviceUnavailable') : new ApiError(500, 'internalError');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, headers, code, message } = convertToApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  reply.code(statusCode).headers(headers).send({ code, message });
}

/** Answers a request that Node could not parse as HTTP, for which Fastify has no reply object. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const statusCode = error.code === 'ERR_HTTP_REQUEST_TIMEOUT' ? 408 : 400;
    const code = statusCode === 408 ? 'requestTimeout' : 'invalidRequest';
    const body = JSON.stringify({ code, message: ERROR_MESSAGES[code] });
    const headers = `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close`;
    socket.write(`HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\n${headers}\r\n\r\n${body}`);
  }
  socket.destroy();
}
