const STATUS_CODES = {
  invalid_request: 400,
  wrong_code: 400,
  code_expired: 400,
  invalid_id_token: 400,
  provider_not_configured: 400,
  unauthorized: 401,
  not_found: 404,
  city_not_found: 404,
  profile_not_found: 404,
  sunscreen_limit_reached: 409,
  trial_already_used: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  weather_unavailable: 502,
  database_unavailable: 503,
  mail_unavailable: 503,
  provider_unavailable: 503,
};

/** An error that is sent to the client as `{ code, message }`. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, message, { cause, retryAfterMs } = {}) {
    super(message, { cause });
    this.code = code;
    this.statusCode = STATUS_CODES[code];
    this.retryAfterMs = retryAfterMs;
  }
}

export function createUnauthorizedError() {
  return new ApiError('unauthorized', 'The bearer token is missing, invalid, expired or revoked.');
}

/** An error that the operator can correct. Its message is one line that says how. */
export class CommandError extends Error {
  name = 'CommandError';
}

export function exitWithError(error) {
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
}
