import { STATUS_CODES } from 'node:http';
import { SECOND_MS } from '@noonring/core';
import { ApiError } from '../errors.js';

export const MAX_BODY_BYTES = 16 * 1024;

const FASTIFY_ERRORS = {
  FST_ERR_BAD_URL: ['invalid_request', 'url: Invalid percent-encoding.'],
  FST_ERR_CTP_INVALID_JSON_BODY: ['invalid_request', 'body: Invalid JSON.'],
  FST_ERR_CTP_BODY_TOO_LARGE: ['body_too_large', `The body exceeds ${MAX_BODY_BYTES / 1024} kB.`],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['unsupported_media_type', 'Expected Content-Type application/json.'],
};

function describeError(error) {
  if (error instanceof ApiError) return error;
  if (Object.hasOwn(FASTIFY_ERRORS, error.code)) return new ApiError(...FASTIFY_ERRORS[error.code]);
  const { statusCode } = error;
  return statusCode >= 400 && statusCode < 500
    ? { statusCode, code: 'invalid_request', message: `${STATUS_CODES[statusCode]}.` }
    : new ApiError('internal_error', 'The request failed unexpectedly.');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, retryAfterMs } = describeError(error);
  if (statusCode >= 500) request.log.error({ err: error }, message);
  if (statusCode === 401) reply.header('www-authenticateToken', 'Bearer');
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  reply.code(statusCode).send({ code, message });
}
